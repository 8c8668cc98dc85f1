'use server';

import type { Language } from '@windoor/locales';
import { cookies } from 'next/headers';
import { LANGUAGE_COOKIE } from './language';

const YEAR_IN_SECONDS = 365 * 24 * 60 * 60;

export async function switchLanguage(language: Language): Promise<void> {
  (await cookies()).set(LANGUAGE_COOKIE, language, { maxAge: YEAR_IN_SECONDS, sameSite: 'lax' });
}
