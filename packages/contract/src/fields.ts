import { exact, LIMITS, normalisePhone, round2 } from '@windoor/domain';
import { z } from 'zod';
import { orRefuse, report } from './issues';

/** NUL and unpaired surrogates are no part of any text, and PostgreSQL cannot store them. */
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });
export const day = z.iso
  .date()
  .refine((value) => value >= '1900', orRefuse({ code: 'invalid_date' }));
export const instant = z.iso.datetime({ offset: true });
export const revision = z.int32().min(1);
export const hexColor = z.string().regex(/^#[\da-fA-F]{6}$/);

export const text = (maxLength: number) =>
  z
    .string()
    .overwrite((value) => value.replace(UNSTORABLE, '').trim())
    .max(maxLength);
export const name = text(100).min(1);
export const note = text(LIMITS.noteLength);

/** A decimal in an answer. */
export const decimal = z.string();

/** A typed decimal of zero or more. Full-width digits are read as digits. */
export function decimalInput(decimals: number, max: number, min = 0) {
  const pattern = new RegExp(`^-?\\d{1,15}(\\.\\d{1,${decimals}}0{0,9})?$`);
  return z
    .string()
    .overwrite((value) => value.normalize('NFKC').replace('。', '.').trim())
    .refine(
      (value) => pattern.test(value),
      orRefuse({ code: 'invalid_decimal', params: { decimals } }),
    )
    .refine(
      (value) => exact(value).gte(min),
      orRefuse({ code: 'number_too_small', params: { min } }),
    )
    .refine(
      (value) => exact(value).lte(max),
      orRefuse({ code: 'number_too_big', params: { max } }),
    );
}

export const MAX_PRICE = 9_999_999;
export const price = decimalInput(2, MAX_PRICE).transform((value) => round2(value));

export const phone = text(60)
  .min(1)
  .transform((typed, context) => {
    const e164 = normalisePhone(typed);
    if (!e164) report(context, { code: 'invalid_phone' });
    return e164 ?? typed;
  });

/** Refuses a list in which two entries have the same key. */
export const distinct =
  <T>(keyOf: (entry: T) => string) =>
  (entries: T[], context: z.RefinementCtx): void => {
    if (new Set(entries.map(keyOf)).size < entries.length)
      report(context, { code: 'listed_twice' });
  };
export const distinctIds = distinct((entry: { id: string }) => entry.id);

export const flag = z.stringbool();

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.rowsPerPage).default(50),
});

export const searchText = text(100).optional();
