import { HTTP_STATUS, refusalOf, type Route, type RouteName, routes } from '@windoor/contract';
import { type Refusal, REFUSAL_KINDS, RefusalError, refuse } from '@windoor/domain';
import { type AnyInput, type Api, createApi } from '../api';
import { ApiError, UnreachableError } from '../errors';
import type { HttpOptions } from '../http';
import { accountHandlers } from './accounts';
import { catalogueHandlers } from './catalogue';
import { leadHandlers } from './leads';
import { type Call, createMemory, type Handlers } from './memory';
import { orderHandlers } from './orders';
import { quoteHandlers } from './quotes';
import { SEED, tokenOf } from './seed';

const handlers: Handlers = {
  ...accountHandlers,
  ...catalogueHandlers,
  ...leadHandlers,
  ...quoteHandlers,
  ...orderHandlers,
};

type Explain = (refusal: Refusal) => string;

/**
 * One store and its manufacturer, held in memory, behind the interfaces of the real client.
 * `explain` words the refusals; without it, their codes stand for the sentences.
 */
export function createStandIn(explain: Explain = ({ code }) => code) {
  const memory = createMemory();
  const answersByKey = new Map<string, string>();
  let online = true;

  function callWith(token: string | null | undefined): Call {
    const caller = () =>
      memory.users.find((user) => tokenOf(user) === token) ?? refuse('not_signed_in');
    const actor = () => ({ id: caller().id, role: caller().role ?? refuse('no_organisation') });
    return { ...memory, caller, actor };
  }

  const connect = (options: Pick<HttpOptions, 'getToken' | 'onSignedOut'> = {}): Api =>
    createApi(async (name, input, { idempotencyKey }) => {
      await Promise.resolve();
      if (!online) throw new UnreachableError('offline');
      try {
        // Answers travel as JSON, so that no caller holds a row of the memory.
        const json =
          answersByKey.get(idempotencyKey ?? '') ??
          JSON.stringify(answer(name, input, callWith(options.getToken?.()), explain));
        if (idempotencyKey) answersByKey.set(idempotencyKey, json);
        return JSON.parse(json) as unknown;
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error;
        const { refusal } = error;
        if (refusal.code === 'not_signed_in') options.onSignedOut?.();
        const errors = refusal.path ? [{ path: refusal.path, message: explain(refusal) }] : [];
        throw apiErrorOf(refusal, errors, explain);
      }
    });

  return {
    /** In place of `createHttpApi`. */
    connect,
    /** In place of what `createRealtime` returns. */
    realtime: memory.emitter.realtime,
    signedInAs: (who: keyof typeof SEED.users) =>
      connect({ getToken: () => tokenOf(SEED.users[who]) }),
    setOnline(value: boolean) {
      online = value;
      memory.emitter.setLive(value);
    },
  };
}

export type StandIn = ReturnType<typeof createStandIn>;

function answer(name: RouteName, input: AnyInput, call: Call, explain: Explain): unknown {
  const route: Route = routes[name];
  const handle = handlers[name] as ((input: object, call: Call) => unknown) | undefined;
  if (!handle) throw new Error(`The stand-in does not answer ${name}`);
  if (route.access === 'signed_in') call.caller();
  else if (route.access !== 'public' && !route.access.includes(call.actor().role))
    refuse('wrong_role');

  const parse = (part: 'params' | 'query' | 'body') => {
    const parsed = route[part]?.safeParse(input[part] ?? {}, {
      error: (issue) => explain(refusalOf(issue)),
    });
    if (!parsed?.error) return parsed?.data;
    const errors = parsed.error.issues.map(({ path, message }) => ({
      path: path.join('.'),
      message,
    }));
    throw apiErrorOf({ code: 'invalid_input' }, errors, explain);
  };
  return handle({ params: parse('params'), query: parse('query'), body: parse('body') }, call);
}

function apiErrorOf(
  refusal: Refusal,
  errors: { path: string; message: string }[],
  explain: Explain,
): ApiError {
  const { code, params } = refusal;
  return new ApiError({
    status: HTTP_STATUS[REFUSAL_KINDS[code]],
    title: code,
    detail: explain(refusal),
    code,
    params,
    ...(errors.length > 0 && { errors }),
  });
}
