import { Button } from '@windoor/web-ui/button';
import { cn } from '@windoor/web-ui/cn';
import { Notice } from '@windoor/web-ui/notice';
import type { ComponentProps, KeyboardEvent } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

/** The Enter that confirms a pinyin candidate must not submit. */
function ignoreComposingEnter(event: KeyboardEvent) {
  if (event.key === 'Enter' && event.nativeEvent.isComposing) event.preventDefault();
}

interface FormProps extends Omit<ComponentProps<'form'>, 'onSubmit'> {
  onSubmit: () => Promise<unknown>;
}

export function Form({ onSubmit, className, ...props }: FormProps) {
  return (
    <form
      noValidate
      className={cn('flex flex-col gap-4', className)}
      onKeyDown={ignoreComposingEnter}
      onSubmit={(event) => {
        event.preventDefault();
        void onSubmit();
      }}
      {...props}
    />
  );
}

interface SubmitProps<Values extends FieldValues, Output> extends ComponentProps<typeof Button> {
  control: Control<Values, unknown, Output>;
}

/** The submit button, after any failure that belongs to no single field. */
export function Submit<Values extends FieldValues, Output>({
  control,
  ...props
}: SubmitProps<Values, Output>) {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {errors.root?.message && <Notice tone="red">{errors.root.message}</Notice>}
      <Button type="submit" busy={isSubmitting} {...props} />
    </>
  );
}
