import { type Api, ApiError, createHttpApi, UnreachableError } from '@windoor/client';
import type { RefusalCode } from '@windoor/domain';
import { headers } from 'next/headers';
import { getTranslator } from './language';

export interface Failure {
  code: RefusalCode | 'unreachable';
  /** A sentence in the visitor's language. */
  message: string;
}

export type Outcome<T> = { data: T; failure?: undefined } | { data?: undefined; failure: Failure };

/** Calls the API for the visitor, whose own address is the one that rate limits must count. */
export async function ask<T>(call: (api: Api) => Promise<T>): Promise<Outcome<T>> {
  const t = await getTranslator();
  const visitor = (await headers()).get('x-forwarded-for');
  const baseUrl = process.env.WINDOOR_API_URL;
  if (!baseUrl) throw new Error('Set WINDOOR_API_URL to the address of the API');
  const api = createHttpApi({
    baseUrl,
    getLanguage: () => t.language,
    headers: visitor ? { 'x-forwarded-for': visitor } : {},
  });
  try {
    return { data: await call(api) };
  } catch (error) {
    if (error instanceof ApiError)
      return { failure: { code: error.problem.code, message: error.message } };
    if (error instanceof UnreachableError)
      return { failure: { code: 'unreachable', message: t('common.unreachable') } };
    throw error;
  }
}
