import type { Refusal } from '@windoor/domain';
import type { z } from 'zod';

/** Reports a domain refusal from inside a schema, at the field that the refusal names. */
export function report(context: z.RefinementCtx, refusal: Refusal | null): void {
  if (!refusal) return;
  const path = refusal.path?.split('.') ?? [];
  context.addIssue({ code: 'custom', path, params: { refusal } });
}

/** Options for `refine`, so that its failure reads as this refusal. */
export const orRefuse = (refusal: Refusal) => ({ params: { refusal }, abort: true });

/** Turns any schema failure into a refusal, so that forms and the server word it the same way. */
export function refusalOf(issue: z.core.$ZodRawIssue): Refusal {
  switch (issue.code) {
    case 'custom':
      return (issue.params?.refusal as Refusal | undefined) ?? { code: 'invalid_value' };
    case 'invalid_type':
      if (issue.input == null) return { code: 'required' };
      return {
        code: ['int', 'number'].includes(issue.expected) ? 'not_a_whole_number' : 'invalid_value',
      };
    case 'too_small': {
      const params = { min: Number(issue.minimum) };
      if (issue.origin === 'string') return { code: 'required' };
      return { code: issue.origin === 'array' ? 'too_few_items' : 'number_too_small', params };
    }
    case 'too_big': {
      const params = { max: Number(issue.maximum) };
      if (issue.origin === 'string') return { code: 'text_too_long', params };
      return { code: issue.origin === 'array' ? 'too_many_items' : 'number_too_big', params };
    }
    default:
      if (issue.input == null) return { code: 'required' };
      return { code: issue.format === 'date' ? 'invalid_date' : 'invalid_value' };
  }
}

/** Parse options that word every issue through `explain`, for `safeParse` and form resolvers. */
export const wordedBy = (explain: (refusal: Refusal) => string) => ({
  error: (issue: z.core.$ZodRawIssue) => explain(refusalOf(issue)),
});
