import type { ChangedEvent, OrderStatusEvent } from '@windoor/contract';
import type { Actor, Day } from '@windoor/domain';
import type { Tx } from '../db/database';

export interface Member extends Actor {
  displayName: string;
  orgId: string;
  manufacturerId: string;
  timeZone: string;
}

/** Nothing reaches a socket until the transaction has committed. */
export interface Outbox {
  changed(rooms: string[], event: ChangedEvent): void;
  orderStatus(rooms: string[], event: OrderStatusEvent): void;
  disconnect(room: string): void;
}

export const rooms = {
  organisation: (id: string) => `organisation:${id}`,
  /** A manufacturer and all its stores. */
  network: (manufacturerId: string) => `network:${manufacturerId}`,
  quote: (id: string) => `quote:${id}`,
  user: (id: string) => `user:${id}`,
  session: (tokenHash: string) => `session:${tokenHash}`,
};

/** One transaction and the moment that it stands for. */
export interface Context {
  tx: Tx;
  now: Date;
  outbox: Outbox;
  publicUrl: string;
}

export interface MemberContext extends Context {
  caller: Member;
  /** In the manufacturer's time zone. */
  today: Day;
}
