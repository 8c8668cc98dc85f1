import { STATUS_CODES } from 'node:http';
import { HTTP_STATUS, type Problem, wordedBy } from '@windoor/contract';
import { LIMITS, type Refusal, REFUSAL_KINDS, RefusalError } from '@windoor/domain';
import { createTranslators, type Language, languageOf, LANGUAGES } from '@windoor/locales';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

const translators = createTranslators({});
const MAX_FIELD_ERRORS = 50;
/** A client-made id that is taken by a row out of the caller's sight fails in one of these ways. */
const FOREIGN_ID_STATES = ['23505', '42501'];

class InvalidInput extends Error {
  constructor(readonly errors: NonNullable<Problem['errors']>) {
    super('invalid_input');
  }
}

export const languageOfRequest = (request: FastifyRequest): Language =>
  languageOf(request.language([...LANGUAGES]) || undefined);

export const tooLarge = (bytes: number): Refusal => ({
  code: 'too_large',
  params: { megabytes: bytes / 2 ** 20 },
});

export function parseInput(request: FastifyRequest, schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(
    input,
    wordedBy((refusal) => translators[languageOfRequest(request)].explain(refusal)),
  );
  if (result.success) return result.data;
  throw new InvalidInput(
    result.error.issues
      .slice(0, MAX_FIELD_ERRORS)
      .map(({ path, message }) => ({ path: path.join('.'), message })),
  );
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  if (error instanceof InvalidInput) return { code: 'invalid_input' };
  const { statusCode, cause } = error as { statusCode?: number; cause?: { code?: string } };
  if (error instanceof DrizzleQueryError && FOREIGN_ID_STATES.includes(cause?.code ?? ''))
    return { code: 'not_found' };
  if (statusCode === 413) return tooLarge(LIMITS.jsonBytes);
  if (statusCode === 404) return { code: 'not_found' };
  return { code: statusCode && statusCode < 500 ? 'unreadable_request' : 'server_error' };
}

export function sendProblem(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = refusalFor(error);
  const { code, params, path } = refusal;
  const status = HTTP_STATUS[REFUSAL_KINDS[code]];
  // Drizzle's own message quotes the query's parameters, phones included.
  if (status >= 500)
    request.log.error({ err: error instanceof DrizzleQueryError ? error.cause : error });
  const sentence = translators[languageOfRequest(request)].explain(refusal);
  const errors =
    error instanceof InvalidInput ? error.errors : path ? [{ path, message: sentence }] : undefined;
  const problem: Problem = {
    status,
    title: STATUS_CODES[status] ?? '',
    detail: errors?.[0]?.message ?? sentence,
    code,
    params,
    errors,
  };
  return reply.code(status).type('application/problem+json').send(JSON.stringify(problem));
}

export function answerErrorsAsProblems(app: FastifyInstance): void {
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) =>
    sendProblem(new RefusalError({ code: 'not_found' }), request, reply),
  );
}
