import type { FastifyInstance } from 'fastify';
import { getSeries, listSeries, saveSeries } from '../features/catalogue/series';
import { listServices, saveService } from '../features/catalogue/services';
import { serveInTransaction } from './serve';

export function catalogueRoutes(app: FastifyInstance): void {
  serveInTransaction(app, 'listSeries', (context) => listSeries(context));
  serveInTransaction(app, 'getSeries', (context, { params }) => getSeries(context, params.id));
  serveInTransaction(app, 'saveSeries', (context, { params, body }) =>
    saveSeries(context, params.id, body),
  );
  serveInTransaction(app, 'listServices', listServices);
  serveInTransaction(app, 'saveService', (context, { params, body }) =>
    saveService(context, params.id, body),
  );
}
