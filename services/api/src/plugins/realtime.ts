import { createAdapter } from '@socket.io/postgres-adapter';
import type { ServerEvents } from '@windoor/contract';
import { refuse } from '@windoor/domain';
import type { FastifyInstance } from 'fastify';
import { Server, type Socket } from 'socket.io';
import { SYSTEM } from '../db/database';
import type { Engine } from '../db/engine';
import { identify } from '../features/accounts/sessions';
import { type Outbox, rooms } from '../features/context';
import { resolveLink } from '../features/public/shared-quotes';
import { SESSION_COOKIE } from './sign-in';

export type RealtimeServer = Server<Record<string, never>, ServerEvents>;

/** Browsers send cookies with other sites' sockets too, so the cookie counts only from our own pages. */
function cookieToken(
  app: FastifyInstance,
  { origin, host, cookie = '' }: Socket['handshake']['headers'],
) {
  const isOurs = origin === app.publicUrl || origin?.replace(/^https?:\/\//, '') === host;
  return isOurs ? app.parseCookie(cookie)[SESSION_COOKIE] : undefined;
}

async function roomsFor(
  app: FastifyInstance,
  { auth, headers }: Socket['handshake'],
): Promise<string[]> {
  const { token = cookieToken(app, headers), shareToken } = auth as Record<string, unknown>;
  if (typeof shareToken === 'string') {
    const { quoteId } = await app.database.transaction(SYSTEM, (tx) => resolveLink(tx, shareToken));
    return [rooms.quote(quoteId)];
  }
  const identity = typeof token === 'string' ? await identify(app.database, token) : null;
  if (!identity?.member) refuse('not_signed_in');
  const { id, orgId, manufacturerId } = identity.member;
  return [
    rooms.organisation(orgId),
    rooms.network(manufacturerId),
    rooms.user(id),
    rooms.session(identity.tokenHash),
  ];
}

export function registerRealtime(app: FastifyInstance, engine: Engine): void {
  const io: RealtimeServer = new Server(app.server, {
    serveClient: false,
    cors: { origin: '*' },
    destroyUpgrade: false,
  });
  if (engine.kind === 'postgres')
    io.adapter(createAdapter(engine.pool, { errorHandler: (error) => app.log.warn(error) }));
  io.use((socket, next) => {
    roomsFor(app, socket.handshake)
      .then((names) => socket.join(names))
      .then(
        () => next(),
        () => next(new Error('not_signed_in')),
      );
  });
  app.decorate('io', io);
  app.addHook('preClose', async () => {
    io.engine.close();
    await io.sockets.adapter.close();
  });
}

/** Collects a transaction's events, to be sent once it has committed. */
export function createOutbox(io: RealtimeServer): Outbox & { send(): void } {
  const pending = new Map<string, () => void>();
  return {
    changed: (names, event) =>
      pending.set(JSON.stringify([names, event]), () => io.to(names).emit('changed', event)),
    orderStatus: (names, event) =>
      pending.set(JSON.stringify(event), () => io.to(names).emit('order:status', event)),
    disconnect: (room) => pending.set(room, () => io.in(room).disconnectSockets(true)),
    send: () => pending.forEach((emit) => emit()),
  };
}
