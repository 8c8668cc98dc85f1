import { BOM_FORMULAS, BOM_UNITS, type BomItem } from '@windoor/domain';
import { v4 as uuid } from 'uuid';
import { SelectField, TextField } from '@/components/fields';
import { useT } from '@/lib/i18n';
import { ListCard } from './list-card';
import type { SeriesControl } from './series-form';

const newItem = (): BomItem => ({
  id: uuid(),
  material: '',
  unit: 'm',
  formula: 'perimeter',
  factor: '1',
  wastePct: '0',
});

export function BomCard({ control }: { control: SeriesControl }) {
  const t = useT();
  const formulas = BOM_FORMULAS.map((value) => ({ value, label: t(`terms.bomFormula.${value}`) }));
  const units = BOM_UNITS.map((value) => ({ value, label: t(`terms.bomUnit.${value}`) }));
  return (
    <ListCard
      control={control}
      name="bomItems"
      title={t('catalogue.bom')}
      description={t('catalogue.bomHint')}
      addLabel={t('catalogue.addMaterial')}
      newRow={newItem}
    >
      {(index, hideLabel) => (
        <>
          <TextField
            {...{ control, hideLabel }}
            name={`bomItems.${index}.material`}
            label={t('catalogue.material')}
            className="min-w-32 flex-1"
          />
          <SelectField
            {...{ control, hideLabel }}
            name={`bomItems.${index}.formula`}
            label={t('catalogue.formula')}
            options={formulas}
            className="w-40 shrink-0"
          />
          {(['factor', 'wastePct'] as const).map((rate) => (
            <TextField
              key={rate}
              {...{ control, hideLabel }}
              name={`bomItems.${index}.${rate}`}
              label={t(`catalogue.${rate}`)}
              inputMode="decimal"
              className="w-20 shrink-0"
            />
          ))}
          <SelectField
            {...{ control, hideLabel }}
            name={`bomItems.${index}.unit`}
            label={t('catalogue.unit')}
            options={units}
            className="w-23 shrink-0"
          />
        </>
      )}
    </ListCard>
  );
}
