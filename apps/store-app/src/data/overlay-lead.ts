import type { Lead, TimelineEntry } from '@windoor/contract';
import { leadStatusAfter, normalisePhone } from '@windoor/domain';
import type { Entry } from './queue/queue-storage';

/** The lead that a write changes, or moves on. */
export function leadIdOf({ write }: Entry): string | undefined {
  if (write.name === 'saveQuote') return write.body.leadId;
  const changesLead = ['saveLead', 'addFollowUp', 'setLeadStatus'].includes(write.name);
  return changesLead ? write.params.id : undefined;
}

/** A lead as it will be once the server has these entries. */
export const overlayLead = (
  id: string,
  read: Lead | undefined,
  entries: Entry[],
  storeId: string,
) =>
  entries
    .filter((entry) => leadIdOf(entry) === id)
    .reduce((lead, entry) => apply(lead, entry, storeId), read);

function apply(lead: Lead | undefined, entry: Entry, storeId: string): Lead | undefined {
  const { write, userId, savedAt } = entry;
  if (write.name === 'saveLead') {
    const {
      name,
      phone,
      source,
      address,
      wechatId,
      estate,
      notes,
      assigneeId = userId,
    } = write.body;
    return {
      id: write.params.id,
      storeId,
      status: 'new',
      assigneeId,
      nextFollowUp: null,
      lostReason: null,
      duplicateOf: null,
      revision: 0,
      createdAt: savedAt,
      ...lead,
      name,
      source,
      phone: normalisePhone(phone) ?? phone,
      address: address ?? lead?.address ?? '',
      wechatId: wechatId ?? lead?.wechatId ?? '',
      estate: estate ?? lead?.estate ?? '',
      notes: notes ?? lead?.notes ?? '',
      updatedAt: savedAt,
    };
  }
  if (!lead) return undefined;
  if (write.name === 'addFollowUp') {
    const status = leadStatusAfter(lead.status, 'followed_up');
    return { ...lead, status, nextFollowUp: write.body.nextFollowUp ?? null };
  }
  if (write.name === 'setLeadStatus') {
    const { status, reason = null } = write.body;
    return { ...lead, status, lostReason: status === 'lost' ? reason : null };
  }
  const hasDesign = write.name === 'saveQuote' && write.body.lines.length > 0;
  return hasDesign ? { ...lead, status: leadStatusAfter(lead.status, 'design_saved') } : lead;
}

/** What these entries add to a lead's timeline, newest first. */
export const unsentTimeline = (leadId: string, entries: Entry[]): TimelineEntry[] =>
  entries
    .flatMap(({ write, userId: actorId, savedAt }): TimelineEntry[] => {
      if (write.params.id !== leadId) return [];
      if (write.name === 'saveLead' && !write.body.baseRevision) {
        return [{ id: leadId, kind: 'created', actorId, note: '', details: {}, at: savedAt }];
      }
      if (write.name !== 'addFollowUp') return [];
      const { note, nextFollowUp, at = savedAt } = write.body;
      return [
        {
          id: write.params.followUpId,
          kind: 'follow_up',
          actorId,
          note,
          details: { nextFollowUp },
          at,
        },
      ];
    })
    .filter((entry, index, all) => all.findIndex(({ id }) => id === entry.id) === index)
    .reverse();
