import type { FastifyInstance } from 'fastify';
import { readPhoto, reencodePhoto, storePhoto } from '../features/media/photos';
import { serve, serveInTransaction } from './serve';

export function mediaRoutes(app: FastifyInstance): void {
  serve(app, 'uploadMedia', async ({ file, transact }) => {
    const jpeg = await reencodePhoto(file);
    return transact((context) => storePhoto(context, jpeg));
  });
  serveInTransaction(app, 'getMedia', (context, { params }) => readPhoto(context, params.key));
}
