import { Checkbox } from '@windoor/web-ui/checkbox';
import { Field, type FieldProps } from '@windoor/web-ui/field';
import { Input, Select, Textarea } from '@windoor/web-ui/input';
import type { ComponentProps } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

interface Bound<Values extends FieldValues, Output> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

type InputHints = Pick<
  ComponentProps<'input'>,
  'type' | 'inputMode' | 'autoComplete' | 'autoFocus' | 'placeholder' | 'min' | 'form'
>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hideLabel,
  hint,
  className,
  multiline = false,
  ...input
}: Bound<Values, Output> & InputHints & { multiline?: boolean }) {
  const { field, fieldState } = useController({ control, name });
  const Box = multiline ? Textarea : Input;
  return (
    <Field {...{ label, hideLabel, hint, className }} error={fieldState.error?.message}>
      {(ids) => <Box autoComplete="off" {...ids} {...input} {...field} />}
    </Field>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: Bound<Values, Output> & { options: readonly { value: string; label: string }[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...frame} error={fieldState.error?.message}>
      {(ids) => (
        <Select {...ids} {...field}>
          {options.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </Select>
      )}
    </Field>
  );
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Bound<Values, Output>) {
  const { value, ...field } = useController({ control, name }).field;
  return <Checkbox label={label} checked={value} {...field} />;
}
