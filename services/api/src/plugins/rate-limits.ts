import rateLimit from '@fastify/rate-limit';
import { refuse, RefusalError } from '@windoor/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

const MINUTE_MS = 60_000;
const FAILURES_ALLOWED = 10;
const FAILURE_WINDOW_MS = 5 * MINUTE_MS;

function refuseFor(reply: FastifyReply, seconds: number): never {
  void reply.header('retry-after', seconds);
  return refuse('too_many_requests', { params: { seconds } });
}

export async function registerRateLimits(app: FastifyInstance, perMinute: number): Promise<void> {
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({
    max: perMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.identity?.userId ?? request.ip,
  });
  app.decorate('limitRate', async (request, reply) => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) refuseFor(reply, usage.ttlInSeconds);
  });
}

/** Limits guessing. Only failures count, so a showroom that shares one address can still sign in. */
export function limitFailures(
  app: FastifyInstance,
  keyGenerator: (request: FastifyRequest) => string,
) {
  const count = app.createRateLimit({
    max: FAILURES_ALLOWED,
    timeWindow: FAILURE_WINDOW_MS,
    keyGenerator,
  });
  return async <T>(reply: FastifyReply, attempt: () => Promise<T>): Promise<T> => {
    const usage = await count(reply.request, { increment: false });
    if (!usage.isAllowed && usage.remaining === 0) refuseFor(reply, usage.ttlInSeconds);
    try {
      return await attempt();
    } catch (error) {
      if (error instanceof RefusalError) await count(reply.request);
      throw error;
    }
  };
}
