import type { ServerEvents, SocketAuth } from '@windoor/contract';
import { io, type Socket } from 'socket.io-client';

export interface RealtimeListeners extends Partial<ServerEvents> {
  /** Events are missed while not live, so read again whenever this turns true. */
  onLiveChange?: (live: boolean) => void;
}

/** Listens until the returned function is called. */
export type Realtime = (listeners: RealtimeListeners) => () => void;

export function createRealtime(baseUrl: string, auth: SocketAuth = {}): Realtime {
  return ({ onLiveChange, changed, 'order:status': orderStatus }) => {
    // Without long polling, several API processes need no sticky sessions.
    const socket: Socket<ServerEvents> = io(baseUrl, {
      auth,
      transports: ['websocket'],
      forceNew: true,
    });
    socket.on('connect', () => onLiveChange?.(true));
    socket.on('disconnect', () => onLiveChange?.(false));
    if (changed) socket.on('changed', changed);
    if (orderStatus) socket.on('order:status', orderStatus);
    return () => void socket.off().disconnect();
  };
}
