import { type ReactNode, useId } from 'react';
import { cn } from './cn';

export interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

export interface FieldProps {
  label: string;
  /** For a field in a table, whose column already names it. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** A label and a message around a control: `<Field label>{(control) => <Input {...control} />}</Field>`. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: (control: ControlProps) => ReactNode }) {
  const id = useId();
  const messageId = (error ?? hint) ? `${id}-message` : undefined;
  return (
    <div className={cn('relative flex min-w-0 flex-col gap-1.5', className)}>
      <label htmlFor={id} className={hideLabel ? 'sr-only' : 'text-sm font-medium'}>
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': messageId })}
      <FieldError id={messageId} message={error} />
      {hint && !error && (
        <p id={messageId} className="text-muted text-xs">
          {hint}
        </p>
      )}
    </div>
  );
}

export function FieldError({ id, message }: { id?: string; message?: string }) {
  if (!message) return null;
  return (
    <p id={id} role="alert" className="text-red text-left text-sm">
      {message}
    </p>
  );
}
