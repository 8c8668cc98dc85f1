import { languageOf } from '@windoor/locales';
import { type SiteTranslate, siteTranslators } from '@windoor/locales/site';
import Negotiator from 'negotiator';
import { cookies, headers } from 'next/headers';

export const LANGUAGE_COOKIE = 'windoor-language';

/** Speaks the language that the visitor chose with the switch, or else their browser's. */
export async function getTranslator(): Promise<SiteTranslate> {
  const chosen = (await cookies()).get(LANGUAGE_COOKIE)?.value;
  const accepted = new Negotiator({
    headers: { 'accept-language': (await headers()).get('accept-language') ?? undefined },
  }).languages();
  return siteTranslators[languageOf(chosen ?? accepted.find((tag) => /^(en|zh)\b/i.test(tag)))];
}
