import type { ChangedEvent, OrderStatusEvent } from '@windoor/contract';
import type { Realtime, RealtimeListeners } from '../realtime';

/** Socket.IO's events, delivered in process. As on a real socket, those sent offline are lost. */
export function createEmitter() {
  const subscribers = new Set<RealtimeListeners>();
  let live = true;
  const tell = (deliver: (listeners: RealtimeListeners) => void) => {
    if (live) subscribers.forEach(deliver);
  };
  const realtime: Realtime = (listeners) => {
    subscribers.add(listeners);
    if (live) listeners.onLiveChange?.(true);
    return () => void subscribers.delete(listeners);
  };
  return {
    realtime,
    orderStatus: (event: OrderStatusEvent) => tell((to) => to['order:status']?.(event)),
    changed: (event: ChangedEvent) => tell((to) => to.changed?.(event)),
    setLive(value: boolean) {
      live = value;
      subscribers.forEach((to) => to.onLiveChange?.(value));
    },
  };
}

export type Emitter = ReturnType<typeof createEmitter>;
