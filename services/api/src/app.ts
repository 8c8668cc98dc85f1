import accepts from '@fastify/accepts';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { LIMITS } from '@windoor/domain';
import fastify, { type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';
import { createDatabase, type Database } from './db/database';
import type { Engine } from './db/engine';
import type { Identity } from './features/accounts/sessions';
import { answerErrorsAsProblems } from './plugins/errors';
import { registerOpenApi } from './plugins/openapi';
import { registerRateLimits } from './plugins/rate-limits';
import { type RealtimeServer, registerRealtime } from './plugins/realtime';
import { resources } from './routes';

declare module 'fastify' {
  interface FastifyInstance {
    database: Database;
    io: RealtimeServer;
    readonly publicUrl: string;
    limitRate(request: FastifyRequest, reply: FastifyReply): Promise<void>;
  }
  interface FastifyRequest {
    identity: Identity | null;
  }
}

export interface AppOptions {
  engine: Engine;
  /** The base of shared links. Left out, it is the listening address. */
  publicUrl?: string;
  rateLimitPerMinute: number;
  logger?: FastifyServerOptions['logger'];
}

/** The API and its realtime server. Hosting of the three clients is added by whoever starts it. */
export async function buildApp({
  engine,
  publicUrl,
  rateLimitPerMinute,
  logger,
}: AppOptions): Promise<FastifyInstance> {
  const app = fastify({
    logger,
    // Request lines would put link tokens and searched phones into the log.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    // The customer site, and a proxy on this machine, pass on the visitor's address.
    trustProxy: 'loopback',
  });
  app.decorate('database', createDatabase(engine.pool));
  app.decorate('publicUrl', { getter: () => publicUrl ?? app.listeningOrigin });
  app.decorateRequest('identity', null);
  await app.register(accepts);
  await app.register(cookie);
  await registerRateLimits(app, rateLimitPerMinute);
  await registerOpenApi(app);
  answerErrorsAsProblems(app);
  registerRealtime(app, engine);

  await app.register(async (api) => {
    await api.register(helmet);
    await api.register(cors, { methods: ['GET', 'PUT', 'POST', 'DELETE'] });
    await api.register(multipart);
    acceptEmptyJsonBodies(api);
    api.get('/health', async () => {
      await engine.pool.query('select 1');
      return { data: { status: 'ready' } };
    });
    for (const register of resources) register(api);
  });
  return app;
}

/** Many HTTP clients name JSON as the content type of a command that has no body. */
function acceptEmptyJsonBodies(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeContentTypeParser('application/json');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
}
