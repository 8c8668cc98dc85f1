import { type Answer, type Input, type RouteName, type Routes, routes } from '@windoor/contract';

export interface CallOptions {
  /** Makes a write safe to send again. */
  idempotencyKey?: string;
  signal?: AbortSignal;
}

export type InputOf<Name extends RouteName> = Input<Routes[Name]>;
export type AnswerOf<Name extends RouteName> = Answer<Routes[Name]>;

type Arguments<Name extends RouteName> =
  object extends InputOf<Name>
    ? [input?: InputOf<Name>, options?: CallOptions]
    : [input: InputOf<Name>, options?: CallOptions];

/** One method for each route of the contract, as in `api.getLead({ params: { id } })`. */
export type Api = { [Name in RouteName]: (...args: Arguments<Name>) => Promise<AnswerOf<Name>> };

export interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  file?: Blob;
}

export type Transport = (
  name: RouteName,
  input: AnyInput,
  options: CallOptions,
) => Promise<unknown>;

export function createApi(transport: Transport): Api {
  const methods = (Object.keys(routes) as RouteName[]).map((name) => [
    name,
    (input: AnyInput = {}, options: CallOptions = {}) => transport(name, input, options),
  ]);
  return Object.fromEntries(methods) as Api;
}
