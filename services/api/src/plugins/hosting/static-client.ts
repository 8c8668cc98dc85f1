import { extname } from 'node:path';
import files from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

/** Files in these folders have their content's hash in their name. */
const FINGERPRINTED = /^(_next\/static|_expo\/static|assets)\//;

interface StaticClient {
  root: string;
  /** The HTML file that shows a path. */
  pageFor: (path: string) => string;
}

export async function hostStaticClient(
  app: FastifyInstance,
  { root, pageFor }: StaticClient,
): Promise<void> {
  await app.register(files, { root, serve: false });
  const send = (reply: FastifyReply, path: string) =>
    FINGERPRINTED.test(path)
      ? reply.sendFile(path, { maxAge: '1y', immutable: true })
      : reply.sendFile(extname(path) ? path : pageFor(path.replace(/\/$/, '')));
  app.get('/', (_request, reply) => send(reply, ''));
  app.get<{ Params: { '*': string } }>('/*', (request, reply) => send(reply, request.params['*']));
}
