import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import next from 'next';
import { paths } from '../../paths';

export async function hostCustomerSite(app: FastifyInstance): Promise<void> {
  if (!existsSync(join(paths.customerSite, '.next/BUILD_ID'))) {
    app.log.warn('The customer site is not built, so this process does not serve it.');
    return;
  }
  const site = next({ dir: paths.customerSite, dev: false });
  await site.prepare();
  const handle = site.getRequestHandler();
  app.addHook('onListen', (done) => {
    process.env.WINDOOR_API_URL = app.listeningOrigin;
    done();
  });
  app.addHook('onClose', () => site.close());

  // Next.js reads the bodies of its forms itself.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  for (const url of ['/q/*', '/s/*', '/m/*', '/_next/*']) {
    app.route({
      url,
      method: ['GET', 'POST'],
      async handler(request, reply) {
        request.raw.headers['x-forwarded-for'] = request.ip;
        await handle(request.raw, reply.hijack().raw);
      },
    });
  }
}
