import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { paths } from '../../paths';
import { hostCustomerSite } from './customer-site';
import { hostLandingPage } from './landing-page';
import { hostStaticClient } from './static-client';

/** Serves the three clients beside the API. One that is not built answers 404. */
export async function hostClients(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Next.js starts each page with inline scripts.
        scriptSrc: ["'self'", "'unsafe-inline'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // A showroom's own network may have no HTTPS.
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(hostCustomerSite);
  await app.register(compress);
  hostLandingPage(app);
  await app.register(hostStaticClient, {
    prefix: '/app',
    root: paths.storeApp,
    pageFor: () => 'index.html',
  });
  await app.register(hostStaticClient, {
    prefix: '/console',
    root: paths.console,
    pageFor: (path) => `${path || 'index'}.html`,
  });
}
