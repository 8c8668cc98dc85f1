import { neutrals } from '@windoor/presets/tokens';
import { Field } from '@windoor/web-ui/field';
import { Input } from '@windoor/web-ui/input';
import { Controller } from 'react-hook-form';
import { TextField } from '@/components/fields';
import { useT } from '@/lib/i18n';
import { ListCard } from './list-card';
import type { SeriesControl } from './series-form';

/** A colour picker cannot be empty, so it shows this until a paint is chosen. */
const NO_PAINT = neutrals.light.border;

export function ColoursCard({ control }: { control: SeriesControl }) {
  const t = useT();
  return (
    <ListCard
      control={control}
      name="colours"
      title={t('catalogue.colours')}
      description={t('catalogue.coloursHint')}
      addLabel={t('catalogue.addColour')}
      newRow={() => ({ name: '', paint: '' })}
    >
      {(index, hideLabel) => (
        <>
          <TextField
            control={control}
            name={`colours.${index}.name`}
            label={t('catalogue.colourName')}
            hideLabel={hideLabel}
            className="flex-1"
          />
          <Controller
            control={control}
            name={`colours.${index}.paint`}
            render={({ field }) => (
              <Field label={t('catalogue.paint')} hideLabel={hideLabel} className="w-24">
                {(ids) => (
                  <Input
                    type="color"
                    className="cursor-pointer p-1"
                    {...ids}
                    {...field}
                    value={field.value || NO_PAINT}
                  />
                )}
              </Field>
            )}
          />
        </>
      )}
    </ListCard>
  );
}
