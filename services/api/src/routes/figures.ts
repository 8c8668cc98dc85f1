import type { FastifyInstance } from 'fastify';
import { readCockpit } from '../features/figures/cockpit';
import { listHealthScores } from '../features/figures/health';
import { readSales } from '../features/figures/sales';
import { serveInTransaction } from './serve';

export function figureRoutes(app: FastifyInstance): void {
  serveInTransaction(app, 'getCockpit', (context, { query }) => readCockpit(context, query));
  serveInTransaction(app, 'listHealthScores', (context, { query }) =>
    listHealthScores(context, query.period),
  );
  serveInTransaction(app, 'getSales', (context, { query }) => readSales(context, query.unit));
}
