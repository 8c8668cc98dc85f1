'use client';

import { Button } from '@windoor/web-ui/button';
import { Checkbox } from '@windoor/web-ui/checkbox';
import { EmptyState } from '@windoor/web-ui/empty-state';
import { Field, FieldError } from '@windoor/web-ui/field';
import { Input, Textarea } from '@windoor/web-ui/input';
import { Notice } from '@windoor/web-ui/notice';
import { CircleCheck } from 'lucide-react';
import { useFormAction } from '../../lib/use-form-action';
import { sendEnquiry } from './send-enquiry';

const INPUTS = [
  { name: 'name', type: 'text', autoComplete: 'name' },
  { name: 'phone', type: 'tel', autoComplete: 'tel' },
  { name: 'address', type: 'text', autoComplete: 'street-address' },
] as const;

type Word =
  'name' | 'phone' | 'address' | 'wish' | 'consent' | 'send' | 'sent' | 'next' | 'unreachable';

interface EnquiryFormProps {
  slug: string;
  /** Translated on the server, so that the browser loads no dictionary. */
  words: Record<Word, string>;
}

export function EnquiryForm({ slug, words }: EnquiryFormProps) {
  const { formProps, state, busy, unreachable } = useFormAction(sendEnquiry, {});
  const { typed, fieldErrors } = state;
  const error = unreachable ? words.unreachable : state.error;

  if (state.sent) {
    return (
      <div role="status" ref={(thanks) => thanks?.scrollIntoView({ block: 'nearest' })}>
        <EmptyState icon={CircleCheck} title={words.sent} description={words.next} />
      </div>
    );
  }
  return (
    <form {...formProps} className="flex flex-col gap-4 p-5">
      <input type="hidden" name="slug" value={slug} />
      {INPUTS.map((input) => (
        <Field key={input.name} label={words[input.name]} error={fieldErrors?.[input.name]?.[0]}>
          {(control) => <Input {...control} {...input} defaultValue={typed?.[input.name]} />}
        </Field>
      ))}
      <Field label={words.wish} error={fieldErrors?.wish?.[0]}>
        {(control) => <Textarea {...control} name="wish" rows={2} defaultValue={typed?.wish} />}
      </Field>
      <div>
        <Checkbox
          name="consent"
          label={words.consent}
          defaultChecked={typed?.consent}
          aria-describedby="consent-error"
        />
        <FieldError id="consent-error" message={fieldErrors?.consent?.[0]} />
      </div>
      {error && <Notice tone="red">{error}</Notice>}
      <Button type="submit" size="lg" busy={busy}>
        {words.send}
      </Button>
    </form>
  );
}
