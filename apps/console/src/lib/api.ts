import { QueryClient } from '@tanstack/react-query';
import { ApiError, createHttpApi } from '@windoor/client';
import { type Account, routes } from '@windoor/contract';
import type { ConsoleTranslate } from '@windoor/locales/console';
import { getLanguage } from './i18n';

export const ACCOUNT_KEY = 'account';

export const queryClient = new QueryClient({
  // The HTTP client retries by itself, and a failure is better shown than waited out.
  defaultOptions: { queries: { retry: false, networkMode: 'always', refetchOnReconnect: true } },
});

/** Changes who is signed in, and forgets whatever was read for the user before. */
export function setAccount(account: Account | null): void {
  // Only the dashboard's reads, keyed by route: the set-up page goes on waiting for its own.
  queryClient.removeQueries({ predicate: ({ queryKey }) => String(queryKey[0]) in routes });
  queryClient.setQueryData([ACCOUNT_KEY], account);
}

export const api = createHttpApi({
  baseUrl: '',
  cookieSession: true,
  getLanguage,
  onSignedOut: () => setAccount(null),
});

/** Reads everything on screen again. */
export const refresh = (): Promise<void> => queryClient.invalidateQueries();

export const explainError = (error: unknown, t: ConsoleTranslate): string =>
  error instanceof ApiError ? error.message : t('common.unreachable');
