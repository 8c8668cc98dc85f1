import type { FastifyInstance } from 'fastify';
import { acceptSharedQuote, readSharedQuote, resolveLink } from '../features/public/shared-quotes';
import { listStorefronts, receiveEnquiry, storefrontBySlug } from '../features/public/storefronts';
import { serveInTransaction } from './serve';

export function publicRoutes(app: FastifyInstance): void {
  serveInTransaction(app, 'getPublicQuote', async (context, { params }) =>
    readSharedQuote(context, await resolveLink(context.tx, params.token)),
  );
  serveInTransaction(app, 'getPublicQuoteContact', ({ tx }, { params }) =>
    resolveLink(tx, params.token),
  );
  serveInTransaction(app, 'acceptPublicQuote', (context, { params, body }) =>
    acceptSharedQuote(context, params.token, body?.name),
  );
  serveInTransaction(app, 'getStorefront', ({ tx }, { params }) =>
    storefrontBySlug(tx, params.slug),
  );
  serveInTransaction(app, 'sendEnquiry', (context, { params, body }) =>
    receiveEnquiry(context, params.slug, body),
  );
  serveInTransaction(app, 'listPublicStores', ({ tx }, { params }) =>
    listStorefronts(tx, params.slug),
  );
}
