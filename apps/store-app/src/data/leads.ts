import type { InputOf } from '@windoor/client';
import type { Lead, TimelineEntry } from '@windoor/contract';
import { type LeadStatus, phoneFragment } from '@windoor/domain';
import { useMemo } from 'react';
import { v4 as newId } from 'uuid';
import { useMember } from '@/stores/session';
import { queryClient } from './cache';
import { isOffline } from './errors';
import { leadIdOf, overlayLead, unsentTimeline } from './overlay-lead';
import { currentQueue, isOnlyOnDevice, useRecentWrites, useWaitingWrites } from './queue/store';
import {
  cachedRows,
  type PagedReading,
  type Reading,
  readOf,
  useApiQuery,
  usePagedQuery,
  withChanged,
} from './reads';

interface LeadFilter {
  status?: LeadStatus | '';
  q?: string;
}

export const cachedLead = (id: string): Lead | undefined =>
  queryClient.getQueryData(readOf('getLead', { params: { id } }).queryKey) ??
  cachedRows('listLeads').find((lead) => lead.id === id);

function matches(lead: Lead, { status, q = '' }: LeadFilter): boolean {
  const digits = phoneFragment(q);
  const isFound =
    `${lead.name} ${lead.address}`.toLowerCase().includes(q.trim().toLowerCase()) ||
    (digits !== null && lead.phone.includes(digits));
  return isFound && (!status || lead.status === status);
}

export function useLeads({ status, q }: LeadFilter = {}): PagedReading<Lead> {
  const storeId = useMember().organisation.id;
  const entries = useRecentWrites();
  const list = usePagedQuery('listLeads', {
    query: { ...(status && { status }), ...(q && { q }) },
  });
  const searchesDevice = isOffline(list.error);

  const rows = useMemo(() => {
    const belongs = (lead: Lead) => matches(lead, { status, q });
    const read = searchesDevice
      ? cachedRows('listLeads').filter(
          (lead, index, all) =>
            belongs(lead) && all.findIndex(({ id }) => id === lead.id) === index,
        )
      : list.rows;
    const changed = [...new Set(entries.flatMap((entry) => leadIdOf(entry) ?? []))].flatMap(
      (id) =>
        overlayLead(id, read.find((lead) => lead.id === id) ?? cachedLead(id), entries, storeId) ??
        [],
    );
    return withChanged(read, changed, belongs).filter((lead) => !status || lead.status === status);
  }, [list.rows, searchesDevice, entries, status, q, storeId]);
  return { ...list, rows };
}

export function useLead(id: string | undefined): Reading<Lead> {
  const storeId = useMember().organisation.id;
  const waiting = useWaitingWrites();
  const enabled = !!id && !isOnlyOnDevice(waiting, id);
  const { data, error, refetch } = useApiQuery(
    'getLead',
    { params: { id: id ?? '' } },
    { enabled },
  );
  const lead = useMemo(
    () => (id ? overlayLead(id, data ?? cachedLead(id), waiting, storeId) : undefined),
    [id, data, waiting, storeId],
  );
  return { data: lead, error, refetch };
}

export function useTimeline(leadId: string): Reading<TimelineEntry[]> {
  const entries = useRecentWrites();
  const enabled = !isOnlyOnDevice(useWaitingWrites(), leadId);
  const { data, error, refetch } = useApiQuery(
    'getLeadTimeline',
    { params: { id: leadId } },
    { enabled },
  );
  const unsent = unsentTimeline(leadId, entries).filter(
    ({ id, kind }) => !data?.some((entry) => entry.id === id || kind === 'created'),
  );
  const isKnown = data !== undefined || !enabled || unsent.length > 0;
  return { data: isKnown ? [...unsent, ...(data ?? [])] : undefined, error, refetch };
}

export function saveLead(id: string, body: InputOf<'saveLead'>['body']): Promise<void> {
  const baseRevision = (body.baseRevision ?? cachedLead(id)?.revision) || undefined;
  return currentQueue().add({ name: 'saveLead', params: { id }, body: { ...body, baseRevision } });
}

export const addFollowUp = (id: string, body: InputOf<'addFollowUp'>['body']) =>
  currentQueue().add({
    name: 'addFollowUp',
    params: { id, followUpId: newId() },
    body: { ...body, at: body.at ?? new Date().toISOString() },
  });

export const setLeadStatus = (id: string, body: InputOf<'setLeadStatus'>['body']) =>
  currentQueue().add({ name: 'setLeadStatus', params: { id }, body });
