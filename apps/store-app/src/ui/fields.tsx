import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Chips, type Choice } from './chips';
import { DateInput, type DateInputProps, FieldFrame, Input, type InputProps } from './input';

interface Bound<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange'>;

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...input
}: Bound<Values, Parsed> & Unbound<InputProps>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Input error={error?.message} {...input} ref={ref} value={value ?? ''} onChange={onChange} />
  );
}

export function DateField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...input
}: Bound<Values, Parsed> & Unbound<DateInputProps>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      {...input}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

interface ChoiceProps {
  label: string;
  options: readonly Choice<string | null>[];
}

export function ChoiceField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  options,
}: Bound<Values, Parsed> & ChoiceProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Chips wrap options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
