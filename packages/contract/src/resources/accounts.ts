import { normalisePhone, ORGANISATION_TYPES, ROLES } from '@windoor/domain';
import { z } from 'zod';
import { id, instant, name, text } from '../fields';
import { orRefuse, report } from '../issues';
import { defineRoutes, NOTHING } from '../route';

const MIN_PASSWORD_LENGTH = 8;
/** bcrypt reads no further, so anything after it would be ignored silently. */
const MAX_PASSWORD_BYTES = 72;

/** The console signs in with a cookie, which counts only beside this header. Other sites cannot send it. */
export const COOKIE_SESSION_HEADER = 'x-windoor-session';

/** A phone as E.164 or an e-mail address in lower case; null when it is neither. */
export function normaliseIdentifier(typed: string): string | null {
  const email = z.email().safeParse(typed.normalize('NFKC').trim().toLowerCase());
  return email.success ? email.data : normalisePhone(typed);
}

export const identifier = text(200)
  .min(1)
  .transform((typed, context) => {
    const normalised = normaliseIdentifier(typed);
    if (!normalised) report(context, { code: 'invalid_identifier' });
    return normalised ?? typed;
  });

export const newPassword = z
  .string()
  .refine(
    (value) => value.length >= MIN_PASSWORD_LENGTH,
    orRefuse({ code: 'password_too_short', params: { min: MIN_PASSWORD_LENGTH } }),
  )
  .refine(
    (value) => new TextEncoder().encode(value).length <= MAX_PASSWORD_BYTES,
    orRefuse({ code: 'password_too_long' }),
  );

export const user = z.object({
  id,
  authUid: z.string(),
  orgId: id.nullable(),
  role: z.enum(ROLES).nullable(),
  displayName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  active: z.boolean(),
});
export type User = z.output<typeof user>;

export const organisation = z.object({
  id,
  type: z.enum(ORGANISATION_TYPES),
  name: z.string(),
  slug: z.string(),
  manufacturerId: id.nullable(),
  brandColor: z.string(),
  logoUrl: z.string().nullable(),
  timeZone: z.string(),
  city: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  createdAt: instant,
});
export type Organisation = z.output<typeof organisation>;

/** The brand and the time zone are always the manufacturer's. For its admins, both are the same row. */
export const account = z.object({
  user,
  organisation: organisation.nullable(),
  manufacturer: organisation.nullable(),
});
export type Account = z.output<typeof account>;

export const session = account.extend({ token: z.string() });
export type Session = z.output<typeof session>;

export const loginInput = z.object({
  identifier: text(200).min(1),
  password: z.string().min(1).max(1000),
});
export const registerInput = z.object({ displayName: name, identifier, password: newPassword });
export const joinInput = z.object({ code: text(40).min(1) });

export const accountRoutes = defineRoutes({
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a phone or e-mail address',
    access: 'public',
    body: loginInput,
    answer: { data: session },
  },
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account that has no organisation yet',
    access: 'public',
    body: registerInput,
    answer: { data: session },
  },
  join: {
    method: 'POST',
    path: '/auth/join',
    summary: 'Join an organisation with an invite code',
    access: 'signed_in',
    body: joinInput,
    answer: { data: account },
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this session',
    access: 'signed_in',
    answer: NOTHING,
  },
  getAccount: {
    method: 'GET',
    path: '/api/v1/me',
    summary: 'Read the signed-in user and their organisation',
    access: 'signed_in',
    answer: { data: account },
  },
});
