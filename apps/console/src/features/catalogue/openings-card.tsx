import { type Opening, OPENINGS } from '@windoor/domain';
import { Card, CardBody, CardHeader } from '@windoor/web-ui/card';
import { Checkbox } from '@windoor/web-ui/checkbox';
import { FieldError } from '@windoor/web-ui/field';
import { useController } from 'react-hook-form';
import { TextField } from '@/components/fields';
import { useT } from '@/lib/i18n';
import type { SeriesControl } from './series-form';

export function OpeningsCard({ control }: { control: SeriesControl }) {
  const t = useT();
  const { field, fieldState } = useController({ control, name: 'openings' });
  const isOffered = (opening: Opening) => field.value.includes(opening);
  const toggle = (toggled: Opening) =>
    field.onChange(OPENINGS.filter((opening) => isOffered(opening) !== (opening === toggled)));

  return (
    <Card>
      <CardHeader title={t('catalogue.openings')} description={t('catalogue.openingsHint')} />
      <CardBody className="grid gap-x-10 gap-y-3 sm:grid-cols-2">
        {OPENINGS.map((opening, index) => (
          <div key={opening} className="flex items-start gap-3">
            <Checkbox
              ref={index === 0 ? field.ref : undefined}
              label={t(`terms.opening.${opening}`)}
              checked={isOffered(opening)}
              onChange={() => toggle(opening)}
              className="flex-1"
            />
            <TextField
              control={control}
              name={`openingSurcharges.${opening}`}
              label={t('catalogue.surcharge', { opening: t(`terms.opening.${opening}`) })}
              hideLabel
              inputMode="decimal"
              className="w-28"
            />
          </div>
        ))}
        <FieldError message={fieldState.error?.message} />
      </CardBody>
    </Card>
  );
}
