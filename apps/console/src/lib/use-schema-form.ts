import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError } from '@windoor/client';
import { wordedBy } from '@windoor/contract';
import { useEffect } from 'react';
import {
  type UseFormReturn,
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';
import { explainError, refresh } from './api';
import { useT } from './i18n';
import { useLeaveGuard } from './leave-guard';

/** A form checked by the contract's own schema. With `guard`, leaving it changed asks first. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  { guard = false } = {},
) {
  const t = useT();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, wordedBy(t.explain)),
    defaultValues,
  });
  useLeaveGuard(guard && form.formState.isDirty);

  function showFailure(error: unknown) {
    const refused = error instanceof ApiError ? (error.problem.errors ?? []) : [];
    const shown = refused.filter(({ path }) => get(form.getValues(), path) !== undefined);
    for (const { path, message } of shown) {
      form.setError(path as Path<Input>, { message }, { shouldFocus: true });
    }
    if (shown.length === 0) form.setError('root', { message: explainError(error, t) });
  }

  /** Makes the handler for <Form>. A refusal shows beside its field, and what was typed stays. */
  const submit = (save: (values: Output) => Promise<unknown>) =>
    form.handleSubmit(async (values) => {
      try {
        await save(values);
        void refresh();
      } catch (error) {
        showFailure(error);
      }
    });

  return { ...form, submit };
}

/** Shows what someone else saves, for as long as nothing has been typed here. */
export function useLatestValues<Input extends FieldValues, Output>(
  { reset, formState: { isDirty } }: UseFormReturn<Input, unknown, Output>,
  latest: NoInfer<Input>,
): void {
  useEffect(() => {
    if (!isDirty) reset(latest);
  }, [isDirty, reset, latest]);
}
