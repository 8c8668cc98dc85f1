import type { FastifyInstance } from 'fastify';
import { acceptForCustomer, shareQuote, voidQuote } from '../features/quotes/life-cycle';
import { attachPhoto, confirmMeasurement, detachPhoto } from '../features/quotes/line-marks';
import { getQuote, listQuotes } from '../features/quotes/read';
import { saveQuote } from '../features/quotes/save';
import { serveInTransaction } from './serve';

export function quoteRoutes(app: FastifyInstance): void {
  serveInTransaction(app, 'listQuotes', (context, { query }) => listQuotes(context, query));
  serveInTransaction(app, 'getQuote', (context, { params }) => getQuote(context, params.id));
  serveInTransaction(app, 'saveQuote', (context, { params, body }) =>
    saveQuote(context, params.id, body),
  );
  serveInTransaction(app, 'shareQuote', (context, { params, body }) =>
    shareQuote(context, params.id, body.expectedTotal),
  );
  serveInTransaction(app, 'acceptQuote', (context, { params, body }) =>
    acceptForCustomer(context, params.id, body.version),
  );
  serveInTransaction(app, 'voidQuote', (context, { params }) => voidQuote(context, params.id));
  serveInTransaction(app, 'attachPhoto', (context, { params }) => attachPhoto(context, params));
  serveInTransaction(app, 'detachPhoto', (context, { params }) => detachPhoto(context, params));
  serveInTransaction(app, 'confirmMeasurement', (context, { params, body }) =>
    confirmMeasurement(context, params, body.confirmed),
  );
}
