import type { FastifyInstance } from 'fastify';
import { listStores, saveStore } from '../features/stores/stores';
import { serveInTransaction } from './serve';

export function storeRoutes(app: FastifyInstance): void {
  serveInTransaction(app, 'listStores', listStores);
  serveInTransaction(app, 'saveStore', (context, { params, body }) =>
    saveStore(context, params.id, body),
  );
}
