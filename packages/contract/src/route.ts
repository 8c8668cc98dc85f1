import { ROLES, type Role, STORE_ROLES } from '@windoor/domain';
import { z } from 'zod';

/** Who may make a call: anyone, any signed-in user even without an organisation, or some roles. */
export type Access = 'public' | 'signed_in' | readonly Role[];

export const MEMBERS = ROLES;
export const STORE = STORE_ROLES;
export const MANAGER = ['store_manager'] as const;
export const MANUFACTURER = ['mfr_admin'] as const;
export const ADMINS = ['store_manager', 'mfr_admin'] as const;

export interface Route {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Takes one file in the multipart field `file`, of at most this many bytes. */
  upload?: { maxBytes: number };
  /** One of: `data` inside `{ data }`, the rows of a `page`, or the media type of a `file`. */
  answer: { data: z.ZodType } | { page: z.ZodType } | { file: string };
}

export const defineRoutes = <const T extends Record<string, Route>>(routes: T): T => routes;

export const NOTHING = { data: z.null() };

export interface Page<Row> {
  data: Row[];
  meta: { nextCursor: string | null };
}

/** What a call resolves to. `Bytes` is how the side that asks holds a file. */
export type Answer<R extends Route, Bytes = Blob> = R['answer'] extends { data: infer Data }
  ? z.output<Data>
  : R['answer'] extends { page: infer Row }
    ? Page<z.output<Row>>
    : Bytes;

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type Input<R extends Route> = {
  [P in Extract<keyof R, 'params' | 'body'>]: z.input<R[P]>;
} & {
  [P in Extract<keyof R, 'query'>]?: z.input<R[P]>;
} & { [P in keyof R as P extends 'upload' ? 'file' : never]: Blob };

/** What the server gets once the input is checked and normalised. */
export type ParsedInput<R extends Route> = { [P in Extract<keyof R, Part>]: z.output<R[P]> };
