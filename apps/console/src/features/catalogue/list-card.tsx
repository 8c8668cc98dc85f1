import { Button } from '@windoor/web-ui/button';
import { Card, CardBody, CardHeader } from '@windoor/web-ui/card';
import { FieldError } from '@windoor/web-ui/field';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useT } from '@/lib/i18n';
import type { SeriesControl, SeriesValues } from './series-form';

type ListName = 'colours' | 'options' | 'bomItems';

interface ListCardProps {
  control: SeriesControl;
  name: ListName;
  title: string;
  description: string;
  addLabel: string;
  newRow: () => SeriesValues[ListName][number];
  /** The fields of one row. Only the first row needs to show its labels. */
  children: (index: number, hideLabel: boolean) => ReactNode;
}

export function ListCard({ control, name, addLabel, newRow, children, ...heading }: ListCardProps) {
  const t = useT();
  const { fields, append, remove } = useFieldArray({ control, name });
  const error = useFormState({ control, name }).errors[name];
  return (
    <Card aria-label={heading.title}>
      <CardHeader {...heading} />
      <CardBody className="flex flex-col gap-3 overflow-x-auto">
        {fields.map((field, index) => (
          <div key={field.id} className="flex items-start gap-2">
            {children(index, index > 0)}
            <Button
              variant="ghost"
              size="icon"
              className={index === 0 ? 'mt-6.5' : undefined}
              aria-label={t('catalogue.removeRow', { row: index + 1 })}
              onClick={() => remove(index)}
            >
              <Trash2 aria-hidden />
            </Button>
          </div>
        ))}
        <FieldError message={error?.root?.message ?? error?.message} />
        <Button variant="secondary" className="self-start" onClick={() => append(newRow())}>
          <Plus aria-hidden />
          {addLabel}
        </Button>
      </CardBody>
    </Card>
  );
}
