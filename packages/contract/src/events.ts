import type { OrderStatus } from '@windoor/domain';

export interface OrderStatusEvent {
  orderId: string;
  status: OrderStatus;
  at: string;
  /** The order's revision, so that a late event cannot undo a newer one. */
  revision: number;
}

/** Says that something should be read again. It carries no data, so it can leak none. */
export interface ChangedEvent {
  resource: 'lead' | 'quote' | 'order' | 'catalogue' | 'staff' | 'session';
  id?: string;
}

export interface ServerEvents {
  'order:status': (event: OrderStatusEvent) => void;
  changed: (event: ChangedEvent) => void;
}

/** The handshake: a session token, a customer's link token, or neither for the console's cookie. */
export interface SocketAuth {
  token?: string;
  shareToken?: string;
}
