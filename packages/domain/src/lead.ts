import type { Actor } from './accounts';
import type { Refusal } from './refusal';

export const LEAD_SOURCES = ['walk_in', 'referral', 'customer_page', 'other'] as const;
export type LeadSource = (typeof LEAD_SOURCES)[number];

export const LEAD_STATUSES = ['new', 'contacted', 'measured', 'quoted', 'won', 'lost'] as const;
export type LeadStatus = (typeof LEAD_STATUSES)[number];

/** Each thing that moves a lead by itself: where it leads, and the statuses that it may leave. */
const PROGRESS = {
  followed_up: { to: 'contacted', from: ['new'] },
  design_saved: { to: 'measured', from: ['new', 'contacted'] },
  quote_sent: { to: 'quoted', from: ['new', 'contacted', 'measured', 'lost'] },
  order_created: { to: 'won', from: LEAD_STATUSES },
  last_order_cancelled: { to: 'quoted', from: ['won'] },
} satisfies Record<string, { to: LeadStatus; from: readonly LeadStatus[] }>;

export type LeadProgress = keyof typeof PROGRESS;

export function leadStatusAfter(status: LeadStatus, progress: LeadProgress): LeadStatus {
  const { to, from }: { to: LeadStatus; from: readonly LeadStatus[] } = PROGRESS[progress];
  return from.includes(status) ? to : status;
}

export interface Owned {
  /** A quote or order belongs to its lead's assignee. */
  assigneeId: string | null;
}

export function whyNotChange(actor: Actor, { assigneeId }: Owned): Refusal | null {
  if (actor.role === 'mfr_admin') return { code: 'wrong_role' };
  const mayChange =
    actor.role === 'store_manager' || assigneeId === null || assigneeId === actor.id;
  return mayChange ? null : { code: 'not_your_lead' };
}

/** A salesperson may take an unassigned lead or hand their own back, but not pass one on. */
export function whyNotAssign(actor: Actor, lead: Owned, assigneeId: string | null): Refusal | null {
  const toSomeoneElse = assigneeId !== null && assigneeId !== actor.id;
  return toSomeoneElse && actor.role !== 'store_manager'
    ? { code: 'only_manager_assigns', path: 'assigneeId' }
    : whyNotChange(actor, lead);
}

export function whyNotSetLeadStatus(
  actor: Actor,
  lead: Owned & { status: LeadStatus },
  status: LeadStatus,
): Refusal | null {
  if (status === 'won' || status === 'quoted') return { code: 'lead_status_is_automatic' };
  return whyNotChange(actor, lead) ?? (lead.status === 'won' ? { code: 'lead_is_won' } : null);
}
