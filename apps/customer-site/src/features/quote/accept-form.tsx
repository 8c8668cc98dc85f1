'use client';

import { Button } from '@windoor/web-ui/button';
import { Field } from '@windoor/web-ui/field';
import { Input } from '@windoor/web-ui/input';
import { Notice } from '@windoor/web-ui/notice';
import { useEffect } from 'react';
import { useFormAction } from '../../lib/use-form-action';
import { acceptQuote } from './accept-quote';

interface AcceptFormProps {
  token: string;
  total: string;
  words: Record<'name' | 'hint' | 'total' | 'accept' | 'unreachable', string>;
}

/** The form makes no box of its own, so that its bar sticks for the length of the whole page. */
export function AcceptForm({ token, total, words }: AcceptFormProps) {
  const { formProps, state, busy, unreachable } = useFormAction(acceptQuote, {});
  const error = unreachable ? words.unreachable : (state.error ?? state.nameError);
  // The answer appears at the top of the page, and this form goes.
  useEffect(() => () => window.scrollTo({ top: 0 }), []);
  return (
    <form {...formProps} className="contents">
      <input type="hidden" name="token" value={token} />
      <Field label={words.name} hint={words.hint} error={state.nameError}>
        {(control) => (
          <Input {...control} name="name" autoComplete="name" defaultValue={state.name} />
        )}
      </Field>
      <div className="bg-surface sticky bottom-0 -mx-4 -mb-10 space-y-3 border-t px-4 pt-3 pb-[max(0.75rem,env(safe-area-inset-bottom))]">
        {error && <Notice tone="red">{error}</Notice>}
        <div className="flex items-center justify-between gap-4">
          <p className="text-muted text-xs">
            {words.total}
            <strong className="text-accent block text-xl tabular-nums">{total}</strong>
          </p>
          <Button type="submit" size="lg" busy={busy} className="min-w-36">
            {words.accept}
          </Button>
        </div>
      </div>
    </form>
  );
}
