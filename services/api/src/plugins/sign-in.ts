import { type Access, COOKIE_SESSION_HEADER, type Session } from '@windoor/contract';
import { refuse } from '@windoor/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { identify, SESSION_DAYS } from '../features/accounts/sessions';

export const SESSION_COOKIE = 'windoor_session';

const usesCookie = (request: FastifyRequest) => COOKIE_SESSION_HEADER in request.headers;

function tokenOf(request: FastifyRequest): string | undefined {
  const bearer = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return bearer ?? (usesCookie(request) ? request.cookies[SESSION_COOKIE] : undefined);
}

/** Runs before the body is read, so that strangers cannot make the server parse anything. */
export async function admit(request: FastifyRequest, access: Access): Promise<void> {
  if (access === 'public') return;
  const token = tokenOf(request);
  request.identity =
    (token ? await identify(request.server.database, token) : null) ?? refuse('not_signed_in');
  if (access === 'signed_in') return;
  const { role } = request.identity.member ?? refuse('no_organisation');
  if (!access.includes(role)) refuse('wrong_role');
}

/** The console gets its token as a cookie that scripts cannot read, and not in the answer. */
export function handOver<S extends Session>(session: S, reply: FastifyReply): S {
  if (!usesCookie(reply.request)) return session;
  const secure = reply.server.publicUrl.startsWith('https:');
  void reply.setCookie(SESSION_COOKIE, session.token, {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    secure,
    maxAge: SESSION_DAYS * 86_400,
  });
  return { ...session, token: '' };
}
