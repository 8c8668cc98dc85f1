import type { InputOf } from '@windoor/client';
import type { Quote, QuoteSummary } from '@windoor/contract';
import type { QuoteStatus } from '@windoor/domain';
import { useMemo } from 'react';
import { useMember } from '@/stores/session';
import { queryClient } from './cache';
import { usePriceList } from './catalogue';
import { cachedLead } from './leads';
import { overlayLead } from './overlay-lead';
import { overlayQuote, type QuoteContext } from './overlay-quote';
import { currentQueue, isOnlyOnDevice, useRecentWrites, useWaitingWrites } from './queue/store';
import {
  type PagedReading,
  type Reading,
  readOf,
  useApiQuery,
  usePagedQuery,
  withChanged,
} from './reads';

interface QuoteFilter {
  status?: QuoteStatus;
  leadId?: string;
  q?: string;
}

const cachedQuote = (id: string) =>
  queryClient.getQueryData(readOf('getQuote', { params: { id } }).queryKey);

function useQuoteContext(): QuoteContext {
  const { organisation, timeZone } = useMember();
  const priceList = usePriceList();
  const waiting = useWaitingWrites();
  const storeId = organisation.id;
  return useMemo(
    () => ({
      priceList,
      storeId,
      timeZone,
      leadOf: (id) => overlayLead(id, cachedLead(id), waiting, storeId),
    }),
    [priceList, storeId, timeZone, waiting],
  );
}

export function useQuotes({ status, leadId, q }: QuoteFilter = {}): PagedReading<QuoteSummary> {
  const context = useQuoteContext();
  const entries = useRecentWrites();
  const waiting = useWaitingWrites();
  const list = usePagedQuery('listQuotes', { query: { status, leadId, ...(q && { q }) } });

  const rows = useMemo(() => {
    const ids = entries.flatMap(({ write }) => (write.name === 'saveQuote' ? write.params.id : []));
    const changed = [...new Set(ids)].flatMap(
      (id) => overlayQuote(id, cachedQuote(id), waiting, context) ?? [],
    );
    const belongs = (quote: QuoteSummary) =>
      (!leadId || quote.leadId === leadId) &&
      `${quote.number} ${quote.customerName}`.includes(q ?? '');
    return withChanged(list.rows, changed, belongs).filter(
      (quote) => !status || quote.status === status,
    );
  }, [list.rows, entries, waiting, context, status, leadId, q]);
  return { ...list, rows };
}

export function useQuote(id: string | undefined): Reading<Quote> {
  const context = useQuoteContext();
  const waiting = useWaitingWrites();
  const enabled = !!id && !isOnlyOnDevice(waiting, id);
  const { data, error, refetch } = useApiQuery(
    'getQuote',
    { params: { id: id ?? '' } },
    { enabled },
  );
  const quote = useMemo(
    // The cache has an answer a moment before the query does.
    () => (id ? overlayQuote(id, cachedQuote(id) ?? data, waiting, context) : undefined),
    [id, data, waiting, context],
  );
  return { data: quote, error, refetch };
}

export function saveQuote(id: string, body: InputOf<'saveQuote'>['body']): Promise<void> {
  const baseRevision = (body.baseRevision ?? cachedQuote(id)?.revision) || undefined;
  return currentQueue().add({ name: 'saveQuote', params: { id }, body: { ...body, baseRevision } });
}

export const confirmMeasurement = (id: string, lineId: string, confirmed: boolean) =>
  currentQueue().add({ name: 'confirmMeasurement', params: { id, lineId }, body: { confirmed } });
