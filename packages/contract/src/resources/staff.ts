import { ROLES } from '@windoor/domain';
import { z } from 'zod';
import { byId, id, instant } from '../fields';
import { ADMINS, defineRoutes, MEMBERS } from '../route';
import { user } from './accounts';

/** The code is shown once; only its hash is kept. */
export const issuedInvite = z.object({
  id,
  code: z.string(),
  role: z.enum(ROLES),
  expiresAt: instant,
});
export type IssuedInvite = z.output<typeof issuedInvite>;

export const staffRoutes = defineRoutes({
  listStaff: {
    method: 'GET',
    path: '/api/v1/staff',
    summary: "List the users of the caller's organisation",
    access: MEMBERS,
    answer: { data: z.array(user) },
  },
  setStaffActive: {
    method: 'POST',
    path: '/api/v1/staff/:id/active',
    summary: 'Disable a user, which signs them out at once, or enable them again',
    access: ADMINS,
    params: byId,
    body: z.object({ active: z.boolean() }),
    answer: { data: user },
  },
  createInvite: {
    method: 'POST',
    path: '/api/v1/invites',
    summary:
      'Issue a single-use invite code. A manufacturer names a store to invite its first manager',
    access: ADMINS,
    body: z.object({ role: z.enum(ROLES), storeId: id.optional() }),
    answer: { data: issuedInvite },
  },
});
