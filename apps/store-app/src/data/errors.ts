import { ApiError, UnreachableError } from '@windoor/client';
import { RefusalError } from '@windoor/domain';
import type { AppTranslate } from '@windoor/locales/app';
import { useT } from '@/i18n';

/** The device would not store a change, so it is not saved. */
export class DeviceFullError extends Error {}

/** A command waits for a saved change that the server has refused. */
export class NeedsAttentionError extends Error {}

export const isOffline = (error: unknown) => error instanceof UnreachableError;

export function explain(error: unknown, t: AppTranslate): string {
  if (error instanceof ApiError) return error.problem.errors?.[0]?.message ?? error.message;
  if (error instanceof RefusalError) return t.explain(error.refusal);
  if (error instanceof DeviceFullError) return t('sync.deviceFull');
  if (error instanceof NeedsAttentionError) return t('sync.fixFirst');
  return t(isOffline(error) ? 'sync.needsConnection' : 'shell.unexpected');
}

export function useExplain(): (error: unknown) => string {
  const t = useT();
  return (error) => explain(error, t);
}

export function fieldErrorsOf(error: unknown, t: AppTranslate) {
  if (error instanceof ApiError) return error.problem.errors ?? [];
  const path = error instanceof RefusalError && error.refusal.path;
  return path ? [{ path, message: explain(error, t) }] : [];
}
