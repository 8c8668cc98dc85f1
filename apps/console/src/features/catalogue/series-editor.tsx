import { Card, CardBody, CardHeader } from '@windoor/web-ui/card';
import { useRouter } from 'next/navigation';
import { toast } from 'sonner';
import { CheckboxField, TextField } from '@/components/fields';
import { Form, Submit } from '@/components/form';
import { api } from '@/lib/api';
import { useT } from '@/lib/i18n';
import { useLatestValues, useSchemaForm } from '@/lib/use-schema-form';
import { BomCard } from './bom-card';
import { ColoursCard } from './colours-card';
import { OpeningsCard } from './openings-card';
import { OptionsCard } from './options-card';
import { SampleCard } from './sample-card';
import { type SeriesControl, seriesForm, type SeriesValues } from './series-form';

function BasicsCard({ control }: { control: SeriesControl }) {
  const t = useT();
  return (
    <Card>
      <CardHeader
        title={t('catalogue.basics')}
        action={<CheckboxField control={control} name="active" label={t('catalogue.onSale')} />}
      />
      <CardBody className="grid gap-4 sm:grid-cols-3">
        <TextField control={control} name="name" label={t('catalogue.name')} />
        <TextField
          control={control}
          name="unitPricePerM2"
          label={t('catalogue.unitPrice')}
          inputMode="decimal"
        />
        <TextField
          control={control}
          name="minBillableM2"
          label={t('catalogue.minArea')}
          inputMode="decimal"
        />
        {(['fittingGapMm', 'maxSashWidthMm', 'maxSashHeightMm'] as const).map((name) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={t(`catalogue.${name}`)}
            placeholder={t('catalogue.none')}
            inputMode="numeric"
          />
        ))}
      </CardBody>
    </Card>
  );
}

export function SeriesEditor({ id, values }: { id: string; values: SeriesValues }) {
  const t = useT();
  const router = useRouter();
  const form = useSchemaForm(seriesForm, values, { guard: true });
  const { control } = form;
  useLatestValues(form, values);

  const save = form.submit(async (body) => {
    await api.saveSeries({ params: { id }, body });
    toast.success(t('common.saved'));
    router.push('/series');
  });

  return (
    <Form onSubmit={save} className="grid items-start gap-6 xl:grid-cols-[minmax(0,1fr)_18rem]">
      <div className="flex min-w-0 flex-col gap-6">
        <BasicsCard control={control} />
        <ColoursCard control={control} />
        <OpeningsCard control={control} />
        <OptionsCard control={control} />
        <BomCard control={control} />
      </div>
      <div className="flex flex-col gap-4 xl:sticky xl:top-22">
        <SampleCard control={control} />
        <Submit control={control}>{t('common.save')}</Submit>
      </div>
    </Form>
  );
}
