import type { FastifyInstance } from 'fastify';
import { readBom } from '../features/orders/bom';
import { convertQuote } from '../features/orders/convert';
import { getOrder, listOrders } from '../features/orders/read';
import { recordReceipt } from '../features/orders/receipts';
import { setOrderStatus } from '../features/orders/status';
import { serveInTransaction } from './serve';

export function orderRoutes(app: FastifyInstance): void {
  serveInTransaction(app, 'convertQuote', (context, { params, body }) =>
    convertQuote(context, params.id, body ?? {}),
  );
  serveInTransaction(app, 'listOrders', (context, { query }) => listOrders(context, query));
  serveInTransaction(app, 'getOrder', (context, { params }) => getOrder(context, params.id));
  serveInTransaction(app, 'setOrderStatus', (context, { params, body }) =>
    setOrderStatus(context, params.id, body),
  );
  serveInTransaction(app, 'getOrderBom', ({ tx }, { params }) => readBom(tx, params.id));
  serveInTransaction(app, 'recordReceipt', (context, { params, body }) =>
    recordReceipt(context, params.id, params.receiptId, body),
  );
}
