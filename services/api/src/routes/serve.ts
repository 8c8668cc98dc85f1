import {
  type Answer,
  type ParsedInput,
  type Route,
  type RouteName,
  type Routes,
  routes,
} from '@windoor/contract';
import { dayOf, refuse, RefusalError } from '@windoor/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { SYSTEM } from '../db/database';
import type { Context, MemberContext } from '../features/context';
import { parseInput, tooLarge } from '../plugins/errors';
import { onlyOnce } from '../plugins/idempotency';
import { describeRoute, envelopeOf } from '../plugins/openapi';
import { createOutbox } from '../plugins/realtime';
import { admit } from '../plugins/sign-in';

/** Members work in their organisation's scope. Other calls start in system scope, to resolve a secret or slug. */
type ContextOf<R extends Route> = R['access'] extends string ? Context : MemberContext;
type Result<R extends Route> = Promise<Answer<R, Buffer>>;

export type Call<R extends Route> = ParsedInput<R> & {
  request: FastifyRequest;
  reply: FastifyReply;
  file: R extends { upload: object } ? Buffer : undefined;
  /** Runs the call's one transaction. Slow work, such as hashing, belongs before it. */
  transact: (work: (context: ContextOf<R>) => Result<R>) => Result<R>;
};

async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const unreadable = () => refuse('unreadable_request');
  const part = await request
    .file({ limits: { fileSize: maxBytes }, throwFileSizeLimit: false })
    .catch(unreadable);
  if (part?.fieldname !== 'file') refuse('required', { path: 'file' });
  const bytes = await part.toBuffer().catch(unreadable);
  if (part.file.truncated) throw new RefusalError(tooLarge(maxBytes));
  return bytes;
}

/** Serves one route of the contract: admits the caller, checks the input and shapes the answer. */
export function serve<Name extends RouteName>(
  app: FastifyInstance,
  name: Name,
  handle: (call: Call<Routes[Name]>) => Result<Routes[Name]>,
): void {
  const route: Route = routes[name];
  const envelope = envelopeOf(route);
  // Parsing drops every field that the contract does not list.
  const shape = (result: unknown) =>
    envelope?.parse('page' in route.answer ? result : { data: result }) ?? result;

  app.route({
    method: route.method,
    url: route.path,
    schema: describeRoute(name, route),
    // The handler parses and shapes instead, because messages follow the request's language.
    validatorCompiler: () => () => true,
    serializerCompiler: () => JSON.stringify,
    async onRequest(request, reply) {
      await admit(request, route.access);
      await app.limitRate(request, reply);
    },
    async handler(request, reply) {
      const params =
        route.params && (route.params.safeParse(request.params).data ?? refuse('not_found'));
      const query = route.query && parseInput(request, route.query, request.query);
      const body = route.body && parseInput(request, route.body, request.body);
      const file = route.upload && (await readUpload(request, route.upload.maxBytes));
      const caller = typeof route.access === 'string' ? undefined : request.identity?.member;

      async function transact(work: (context: Context) => Promise<unknown>) {
        const now = new Date();
        const outbox = createOutbox(app.io);
        const scope = caller
          ? { orgId: caller.orgId, manufacturerId: caller.manufacturerId }
          : SYSTEM;
        const membership = caller && { caller, today: dayOf(now, caller.timeZone) };
        const result = await app.database.transaction(scope, (tx) =>
          onlyOnce(tx, request, file, () =>
            work({ tx, now, outbox, publicUrl: app.publicUrl, ...membership }),
          ),
        );
        outbox.send();
        return result;
      }

      const result: unknown = await handle({
        params,
        query,
        body,
        file,
        request,
        reply,
        transact,
      } as unknown as Call<Routes[Name]>);
      if ('file' in route.answer) void reply.type(route.answer.file);
      return reply.header('cache-control', 'no-store').send(shape(result));
    },
  });
}

/** `serve` for the usual route, which is one transaction and nothing else. */
export function serveInTransaction<Name extends RouteName>(
  app: FastifyInstance,
  name: Name,
  work: (context: ContextOf<Routes[Name]>, call: Call<Routes[Name]>) => Result<Routes[Name]>,
): void {
  serve(app, name, (call) => call.transact((context) => work(context, call)));
}
