import { OPTION_BASES, OPTION_GROUPS } from '@windoor/domain';
import { v4 as uuid } from 'uuid';
import { SelectField, TextField } from '@/components/fields';
import { useT } from '@/lib/i18n';
import { ListCard } from './list-card';
import type { SeriesControl } from './series-form';

export function OptionsCard({ control }: { control: SeriesControl }) {
  const t = useT();
  const groups = OPTION_GROUPS.map((value) => ({ value, label: t(`terms.optionGroup.${value}`) }));
  const bases = OPTION_BASES.map((value) => ({ value, label: t(`terms.basis.${value}`) }));
  return (
    <ListCard
      control={control}
      name="options"
      title={t('catalogue.options')}
      description={t('catalogue.optionsHint')}
      addLabel={t('catalogue.addOption')}
      newRow={() => ({ id: uuid(), name: '', group: 'glass', basis: 'per_m2', price: '' })}
    >
      {(index, hideLabel) => (
        <>
          <TextField
            {...{ control, hideLabel }}
            name={`options.${index}.name`}
            label={t('catalogue.optionName')}
            className="min-w-36 flex-1"
          />
          <SelectField
            {...{ control, hideLabel }}
            name={`options.${index}.group`}
            label={t('catalogue.optionGroup')}
            options={groups}
            className="w-30 shrink-0"
          />
          <TextField
            {...{ control, hideLabel }}
            name={`options.${index}.price`}
            label={t('catalogue.optionPrice')}
            inputMode="decimal"
            className="w-24 shrink-0"
          />
          <SelectField
            {...{ control, hideLabel }}
            name={`options.${index}.basis`}
            label={t('catalogue.optionBasis')}
            options={bases}
            className="w-32 shrink-0"
          />
        </>
      )}
    </ListCard>
  );
}
