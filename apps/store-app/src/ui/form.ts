import { zodResolver } from '@hookform/resolvers/zod';
import { wordedBy } from '@windoor/contract';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';
import { explain, fieldErrorsOf } from '@/data/errors';
import { useT } from '@/i18n';
import { useLeaveGuard } from './leave-guard';
import { toast } from './toast';

/** A form on a contract schema. With `guard`, leaving the screen asks before it loses typed text. */
export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  { guard = false } = {},
) {
  const t = useT();
  const form = useForm<Values, unknown, Parsed>({
    defaultValues,
    resolver: zodResolver(schema, wordedBy(t.explain)),
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const leave = useLeaveGuard(guard && isDirty && !isSubmitting && !isSubmitSuccessful);

  function show(error: unknown) {
    const own = fieldErrorsOf(error, t).filter(
      ({ path }) => get(form.getValues(), path) !== undefined,
    );
    for (const { path, message } of own) form.setError(path as FieldPath<Values>, { message });
    if (own.length > 0) return;
    const message = explain(error, t);
    form.setError('root', { message });
    toast.error(message);
  }

  /** Makes a press handler that saves valid values, and shows a refusal beside its field. */
  const submit = (save: (values: Parsed) => unknown) => () =>
    form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        show(error);
      }
    })();

  return { ...form, submit, leave };
}
