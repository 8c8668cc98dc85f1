import { refuse } from '@windoor/domain';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Tx } from '../db/database';
import { one } from '../db/queries';
import { idempotentAnswers } from '../db/schema';
import { sha256 } from '../features/secrets';

/**
 * Does a write once per user and Idempotency-Key. The key is claimed in the write's own transaction:
 * a simultaneous repeat waits on that row, and a failure leaves the key unused.
 */
export async function onlyOnce<T>(
  tx: Tx,
  request: FastifyRequest,
  file: Buffer | undefined,
  write: () => Promise<T>,
): Promise<T> {
  const { identity, method, url, body, headers } = request;
  const header = headers['idempotency-key'];
  if (!identity || method === 'GET' || !header) return write();

  const key = sha256(String(header));
  const requestHash = sha256(JSON.stringify([method, url, file ? sha256(file) : body]));
  const isThisKey = and(
    eq(idempotentAnswers.userId, identity.userId),
    eq(idempotentAnswers.key, key),
  );
  const claimed = await tx
    .insert(idempotentAnswers)
    .values({ userId: identity.userId, orgId: identity.member?.orgId, key, requestHash })
    .onConflictDoNothing()
    .returning();
  if (claimed.length === 0) {
    const first = one(await tx.select().from(idempotentAnswers).where(isThisKey));
    return first.requestHash === requestHash
      ? (first.answer?.data as T)
      : refuse('idempotency_key_reused');
  }
  const data = await write();
  await tx.update(idempotentAnswers).set({ answer: { data } }).where(isThisKey);
  return data;
}
