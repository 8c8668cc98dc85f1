'use server';

import { acceptanceInput, wordedBy } from '@windoor/contract';
import { refresh } from 'next/cache';
import { ask } from '../../lib/api';
import { typedIn } from '../../lib/form';
import { getTranslator } from '../../lib/language';

export interface AcceptState {
  name?: string;
  nameError?: string;
  error?: string;
}

export async function acceptQuote(_previous: AcceptState, form: FormData): Promise<AcceptState> {
  const t = await getTranslator();
  const name = typedIn(form, 'name');
  const { error } = acceptanceInput.safeParse({ name }, wordedBy(t.explain));
  if (error) return { name, nameError: error.issues[0]?.message };

  const params = { token: typedIn(form, 'token') };
  const { failure } = await ask((api) => api.acceptPublicQuote({ params, body: { name } }));
  // A refusal may mean that the quote changed meanwhile, and the page then says how.
  if (failure?.code !== 'unreachable') refresh();
  return { name, error: failure?.message };
}
