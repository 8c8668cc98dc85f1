import type { FastifyInstance } from 'fastify';
import { hashPassword } from '../features/accounts/passwords';
import { checkSetupLink, completeSetup } from '../features/setup/setup';
import { languageOfRequest } from '../plugins/errors';
import { handOver } from '../plugins/sign-in';
import { serve, serveInTransaction } from './serve';

export function setupRoutes(app: FastifyInstance): void {
  serveInTransaction(app, 'checkSetupLink', ({ tx }, { params }) =>
    checkSetupLink(tx, params.token),
  );
  serve(app, 'completeSetup', async ({ params, body, request, reply, transact }) => {
    const input = {
      ...body,
      passwordHash: await hashPassword(body.admin.password),
      language: languageOfRequest(request),
    };
    return handOver(
      await transact((context) => completeSetup(context, params.token, input)),
      reply,
    );
  });
}
