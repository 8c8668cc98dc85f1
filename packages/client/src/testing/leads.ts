import type { Lead } from '@windoor/contract';
import {
  enforce,
  type LeadProgress,
  leadStatusAfter,
  phoneFragment,
  whyNotAssign,
  whyNotChange,
  whyNotSetLeadStatus,
} from '@windoor/domain';
import { checkRevision, find, type Handlers, type Memory, now, pageOf, put } from './memory';
import { SEED } from './seed';

export function advanceLead({ leads }: Memory, id: string, progress: LeadProgress): Lead {
  const lead = find(leads, id);
  return put(leads, { ...lead, status: leadStatusAfter(lead.status, progress) });
}

function matches({ name, phone }: Lead, search = ''): boolean {
  const digits = phoneFragment(search);
  return name.toLowerCase().includes(search.toLowerCase()) || (!!digits && phone.includes(digits));
}

const BLANK_LEAD = {
  storeId: SEED.store.id,
  address: '',
  wechatId: '',
  estate: '',
  notes: '',
  status: 'new',
  nextFollowUp: null,
  lostReason: null,
} as const;

export const leadHandlers: Handlers = {
  listLeads: ({ query }, { leads }) =>
    pageOf(
      [...leads.values()].filter(
        (lead) =>
          matches(lead, query.q) &&
          (!query.status || lead.status === query.status) &&
          (!query.assigneeId || lead.assigneeId === query.assigneeId),
      ),
      query,
    ),
  getLead: ({ params }, { leads }) => find(leads, params.id),
  saveLead({ params: { id }, body }, { leads, actor, emitter }) {
    const { baseRevision, assigneeId = actor().id, ...fields } = body;
    const saved = leads.get(id);
    enforce(
      saved ? whyNotChange(actor(), saved) : whyNotAssign(actor(), { assigneeId }, assigneeId),
    );
    checkRevision(saved, baseRevision);
    const twin = [...leads.values()].find((lead) => lead.id !== id && lead.phone === body.phone);
    const lead = put(leads, {
      ...(saved ?? { ...BLANK_LEAD, id, assigneeId, createdAt: now() }),
      ...fields,
      duplicateOf: twin?.id ?? null,
      revision: (saved?.revision ?? 0) + 1,
      updatedAt: now(),
    });
    emitter.changed({ resource: 'lead', id });
    return lead;
  },
  setLeadStatus({ params, body: { status, reason = null } }, { leads, actor }) {
    const lead = find(leads, params.id);
    enforce(whyNotSetLeadStatus(actor(), lead, status));
    return put(leads, { ...lead, status, lostReason: status === 'lost' ? reason : null });
  },
  addFollowUp({ params, body: { note, nextFollowUp = null, at = now() } }, call) {
    enforce(whyNotChange(call.actor(), find(call.leads, params.id)));
    put(call.followUps, {
      id: params.followUpId,
      leadId: params.id,
      kind: 'follow_up',
      actorId: call.actor().id,
      note,
      details: { nextFollowUp },
      at,
    });
    return put(call.leads, { ...advanceLead(call, params.id, 'followed_up'), nextFollowUp });
  },
  getLeadTimeline: ({ params }, { followUps }) =>
    [...followUps.values()].filter(({ leadId }) => leadId === params.id).reverse(),
};
