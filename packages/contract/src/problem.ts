import type { RefusalCode, RefusalKind } from '@windoor/domain';
import { z } from 'zod';

export const HTTP_STATUS: Record<RefusalKind, number> = {
  unauthenticated: 401,
  forbidden: 403,
  missing: 404,
  conflict: 409,
  gone: 410,
  too_large: 413,
  invalid: 422,
  throttled: 429,
  failed: 500,
};

/** The body of every error. Its sentences follow the request's `Accept-Language`. */
export const problem = z.object({
  status: z.int(),
  title: z.string(),
  detail: z.string(),
  code: z.string() as z.ZodType<RefusalCode>,
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type Problem = z.output<typeof problem>;
