import { LEAD_SOURCES, LEAD_STATUSES, LIMITS } from '@windoor/domain';
import { z } from 'zod';
import {
  byId,
  day,
  flag,
  id,
  instant,
  name,
  note,
  pageQuery,
  phone,
  revision,
  searchText,
  text,
} from '../fields';
import { report } from '../issues';
import { defineRoutes, MANAGER, STORE } from '../route';

const leadStatus = z.enum(LEAD_STATUSES);

export const lead = z.object({
  id,
  storeId: id,
  name: z.string(),
  phone: z.string(),
  address: z.string(),
  wechatId: z.string(),
  estate: z.string(),
  notes: z.string(),
  source: z.enum(LEAD_SOURCES),
  status: leadStatus,
  assigneeId: id.nullable(),
  nextFollowUp: day.nullable(),
  lostReason: z.string().nullable(),
  /** The store's oldest other lead with this phone, as of this lead's last save. */
  duplicateOf: id.nullable(),
  revision,
  createdAt: instant,
  updatedAt: instant,
});
export type Lead = z.output<typeof lead>;

export const leadInput = z.object({
  name,
  phone,
  source: z.enum(LEAD_SOURCES),
  address: text(200).optional(),
  wechatId: text(60).optional(),
  estate: text(100).optional(),
  notes: note.optional(),
  /** Read only on creation. Left out, it is the caller; null leaves the lead unassigned. */
  assigneeId: id.nullable().optional(),
  baseRevision: revision.optional(),
});

export const followUpInput = z.object({
  note: note.min(1),
  nextFollowUp: day.nullable().optional(),
  /** When it was made, if that was before it could be sent. */
  at: instant.optional(),
});

export const leadStatusInput = z
  .object({ status: leadStatus, reason: note.optional() })
  .superRefine(({ status, reason }, context) => {
    if (status === 'lost' && !reason) report(context, { code: 'reason_required', path: 'reason' });
  });

export const LEAD_EVENT_KINDS = [
  'created',
  'status_changed',
  'assigned',
  'enquiry',
  'quote_sent',
  'quote_accepted',
  'quote_voided',
  'order_created',
  'order_cancelled',
] as const;

/** Facts about an event that are not personal, and so survive an erasure. */
export const leadEventDetails = z.object({
  status: leadStatus.optional(),
  assigneeId: id.nullable().optional(),
  nextFollowUp: day.nullable().optional(),
  quoteId: id.optional(),
  orderId: id.optional(),
  number: z.string().optional(),
  version: z.int().optional(),
});
export type LeadEventDetails = z.output<typeof leadEventDetails>;

export const timelineEntry = z.object({
  id,
  kind: z.enum(['follow_up', ...LEAD_EVENT_KINDS]),
  /** Null when the customer or the factory did it. */
  actorId: id.nullable(),
  note: z.string(),
  details: leadEventDetails,
  at: instant,
});
export type TimelineEntry = z.output<typeof timelineEntry>;

export const leadQuery = pageQuery.extend({
  status: z.union([leadStatus, z.literal('')]).optional(),
  q: searchText,
  assigneeId: id.optional(),
});

export const importedRow = z.object({
  /** As numbered in the file. */
  row: z.int(),
  name: z.string(),
  /** In E.164, or as it was written when it is no real number. */
  phone: z.string(),
  /** Why the row is left out. */
  error: z.string().optional(),
});
export type ImportedRow = z.output<typeof importedRow>;

export const leadRoutes = defineRoutes({
  listLeads: {
    method: 'GET',
    path: '/api/v1/leads',
    summary: "List the store's leads, searched by name, pinyin, address or any part of a phone",
    access: STORE,
    query: leadQuery,
    answer: { page: lead },
  },
  getLead: {
    method: 'GET',
    path: '/api/v1/leads/:id',
    summary: 'Read a lead',
    access: STORE,
    params: byId,
    answer: { data: lead },
  },
  saveLead: {
    method: 'PUT',
    path: '/api/v1/leads/:id',
    summary: 'Create a lead or replace its details',
    access: STORE,
    params: byId,
    body: leadInput,
    answer: { data: lead },
  },
  importLeads: {
    method: 'POST',
    path: '/api/v1/leads/import',
    summary: 'Add unassigned leads from an xlsx or CSV file. A dry run only checks its rows',
    access: MANAGER,
    query: z.object({ dryRun: flag.optional() }),
    upload: { maxBytes: LIMITS.importBytes },
    answer: { data: z.object({ rows: z.array(importedRow) }) },
  },
  setLeadStatus: {
    method: 'POST',
    path: '/api/v1/leads/:id/status',
    summary: 'Set a status by hand. Lost needs a reason',
    access: STORE,
    params: byId,
    body: leadStatusInput,
    answer: { data: lead },
  },
  assignLead: {
    method: 'POST',
    path: '/api/v1/leads/:id/assign',
    summary: 'Assign a lead, or return it to the unassigned pool',
    access: STORE,
    params: byId,
    body: z.object({ assigneeId: id.nullable() }),
    answer: { data: lead },
  },
  addFollowUp: {
    method: 'PUT',
    path: '/api/v1/leads/:id/follow-ups/:followUpId',
    summary: 'Record a follow-up and the date of the next one',
    access: STORE,
    params: byId.extend({ followUpId: id }),
    body: followUpInput,
    answer: { data: lead },
  },
  getLeadTimeline: {
    method: 'GET',
    path: '/api/v1/leads/:id/timeline',
    summary: 'List the follow-ups of a lead and everything else that happened to it',
    access: STORE,
    params: byId,
    answer: { data: z.array(timelineEntry) },
  },
});
