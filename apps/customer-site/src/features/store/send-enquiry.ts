'use server';

import { enquiryInput, wordedBy } from '@windoor/contract';
import { z } from 'zod';
import { ask } from '../../lib/api';
import { typedIn } from '../../lib/form';
import { getTranslator } from '../../lib/language';

type Enquiry = z.input<typeof enquiryInput>;

export interface EnquiryState {
  sent?: boolean;
  /** Handed back with a refusal, so that nothing typed is lost. */
  typed?: Enquiry;
  fieldErrors?: Partial<Record<keyof Enquiry, string[]>>;
  error?: string;
}

export async function sendEnquiry(_previous: EnquiryState, form: FormData): Promise<EnquiryState> {
  const t = await getTranslator();
  const typed = {
    name: typedIn(form, 'name'),
    phone: typedIn(form, 'phone'),
    address: typedIn(form, 'address'),
    wish: typedIn(form, 'wish'),
    consent: form.has('consent'),
  };
  const { error } = enquiryInput.safeParse(typed, wordedBy(t.explain));
  if (error) return { typed, fieldErrors: z.flattenError(error).fieldErrors };

  const params = { slug: typedIn(form, 'slug') };
  const { failure } = await ask((api) => api.sendEnquiry({ params, body: typed }));
  return failure ? { typed, error: failure.message } : { sent: true };
}
