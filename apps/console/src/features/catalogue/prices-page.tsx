'use client';

import { seriesInput, type SeriesRecord } from '@windoor/contract';
import { OPENINGS } from '@windoor/domain';
import { Button } from '@windoor/web-ui/button';
import { FieldError } from '@windoor/web-ui/field';
import { Td, Th } from '@windoor/web-ui/table';
import { useId, useMemo } from 'react';
import type { Path } from 'react-hook-form';
import { toast } from 'sonner';
import type { z } from 'zod';
import { TextField } from '@/components/fields';
import { Form } from '@/components/form';
import { Page } from '@/components/page';
import { api, refresh } from '@/lib/api';
import { useT } from '@/lib/i18n';
import { useLatestValues, useSchemaForm } from '@/lib/use-schema-form';
import { everySurcharge } from './series-form';
import { SeriesTable } from './series-table';

const pricesForm = seriesInput.pick({
  unitPricePerM2: true,
  minBillableM2: true,
  openingSurcharges: true,
  baseRevision: true,
});
type Prices = z.input<typeof pricesForm>;

const pricesOf = (series: SeriesRecord): Prices => ({
  unitPricePerM2: series.unitPricePerM2,
  minBillableM2: series.minBillableM2,
  openingSurcharges: everySurcharge(series.openingSurcharges),
  baseRevision: series.revision,
});

function PriceRow({ series }: { series: SeriesRecord }) {
  const t = useT();
  const formId = useId();
  const saved = useMemo(() => pricesOf(series), [series]);
  const form = useSchemaForm(pricesForm, saved, { guard: true });
  const { isDirty, isSubmitting, errors } = form.formState;
  useLatestValues(form, saved);

  const save = form.submit(async (prices) => {
    const { id, name, colours, active } = series;
    const body = { name, colours, active, ...prices };
    const updated = await api.saveSeries({ params: { id }, body });
    await refresh();
    form.reset(pricesOf(updated));
    toast.success(t('common.saved'));
  });

  const cell = (name: Path<Prices>, column: string, offered = true) => (
    <Td key={name} className="px-1 align-top">
      {offered && (
        <TextField
          control={form.control}
          name={name}
          form={formId}
          label={`${series.name}: ${column}`}
          hideLabel
          inputMode="decimal"
          className="min-w-20 [&_input]:px-2 [&_input]:text-right"
        />
      )}
    </Td>
  );

  return (
    <tr>
      <Td className="w-44 min-w-40">
        <p className="font-semibold">{series.name}</p>
        {!series.active && <p className="text-muted text-xs">{t('catalogue.retired')}</p>}
        <Form id={formId} onSubmit={save} className="gap-2">
          <FieldError message={errors.root?.message} />
          {isDirty && (
            <div className="mt-2 flex flex-wrap gap-1">
              <Button type="submit" busy={isSubmitting}>
                {t('common.save')}
              </Button>
              <Button variant="ghost" onClick={() => form.reset(saved)}>
                {t('common.cancel')}
              </Button>
            </div>
          )}
        </Form>
      </Td>
      {cell('unitPricePerM2', t('catalogue.unitPrice'))}
      {cell('minBillableM2', t('catalogue.minArea'))}
      {OPENINGS.map((opening) =>
        cell(
          `openingSurcharges.${opening}`,
          t(`terms.opening.${opening}`),
          series.openings.includes(opening),
        ),
      )}
    </tr>
  );
}

export function PricesPage() {
  const t = useT();
  const columns = [
    t('catalogue.unitPrice'),
    t('catalogue.minArea'),
    ...OPENINGS.map((opening) => t(`terms.opening.${opening}`)),
  ];
  return (
    <Page title={t('shell.nav.prices')} description={t('catalogue.pricesDescription')}>
      <SeriesTable Row={PriceRow}>
        <Th>{t('catalogue.name')}</Th>
        {columns.map((column) => (
          <Th key={column} numeric className="whitespace-normal">
            {column}
          </Th>
        ))}
      </SeriesTable>
    </Page>
  );
}
