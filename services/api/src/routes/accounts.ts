import { normaliseIdentifier } from '@windoor/contract';
import { refuse } from '@windoor/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createInvite, join } from '../features/accounts/invites';
import { hashPassword } from '../features/accounts/passwords';
import { closeSession, openSession, readAccount } from '../features/accounts/sessions';
import { listStaff, setStaffActive } from '../features/accounts/staff';
import { createUser, verifyLogin } from '../features/accounts/users';
import { limitFailures } from '../plugins/rate-limits';
import { handOver, SESSION_COOKIE } from '../plugins/sign-in';
import { serve, serveInTransaction } from './serve';

const identityOf = (request: FastifyRequest) => request.identity ?? refuse('not_signed_in');

export function accountRoutes(app: FastifyInstance): void {
  const limitLogins = limitFailures(
    app,
    ({ ip, body }) =>
      `${ip} ${normaliseIdentifier((body as { identifier: string }).identifier) ?? ''}`,
  );
  const limitJoins = limitFailures(app, (request) => identityOf(request).userId);

  serve(app, 'login', async ({ body, reply, transact }) => {
    const userId = await limitLogins(reply, () =>
      verifyLogin(app.database, body.identifier, body.password),
    );
    return handOver(await transact((context) => openSession(context, userId)), reply);
  });
  serve(app, 'register', async ({ body: { password, ...user }, reply, transact }) => {
    const passwordHash = await hashPassword(password);
    return handOver(
      await transact(async (context) =>
        openSession(context, await createUser(context.tx, { ...user, passwordHash })),
      ),
      reply,
    );
  });
  serve(app, 'join', ({ body, request, reply, transact }) =>
    limitJoins(reply, () =>
      transact((context) => join(context, identityOf(request).userId, body.code)),
    ),
  );
  serveInTransaction(app, 'logout', (context, { request, reply }) => {
    if (!request.headers.authorization) void reply.clearCookie(SESSION_COOKIE, { path: '/' });
    return closeSession(context, identityOf(request).tokenHash);
  });
  serveInTransaction(app, 'getAccount', ({ tx }, { request }) =>
    readAccount(tx, identityOf(request).userId),
  );
  serveInTransaction(app, 'listStaff', listStaff);
  serveInTransaction(app, 'setStaffActive', (context, { params, body }) =>
    setStaffActive(context, params.id, body.active),
  );
  serveInTransaction(app, 'createInvite', (context, { body }) => createInvite(context, body));
}
