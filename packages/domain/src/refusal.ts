import { accountCodes } from './refusal-codes/account';
import { catalogueCodes } from './refusal-codes/catalogue';
import { designCodes } from './refusal-codes/design';
import { generalCodes } from './refusal-codes/general';
import { leadCodes } from './refusal-codes/lead';
import { marketingCodes } from './refusal-codes/marketing';
import { orderCodes } from './refusal-codes/order';
import { quoteCodes } from './refusal-codes/quote';

export type RefusalKind =
  | 'unauthenticated'
  | 'forbidden'
  | 'missing'
  | 'conflict'
  | 'gone'
  | 'too_large'
  | 'invalid'
  | 'throttled'
  | 'failed';

/** Every reason for saying no. The codes are public and stable; their sentences are in `locales`. */
export const REFUSAL_KINDS = {
  ...generalCodes,
  ...accountCodes,
  ...designCodes,
  ...catalogueCodes,
  ...leadCodes,
  ...quoteCodes,
  ...orderCodes,
  ...marketingCodes,
} as const satisfies Record<string, RefusalKind>;

export type RefusalCode = keyof typeof REFUSAL_KINDS;

export interface Refusal {
  code: RefusalCode;
  /** Values that the sentence mentions, such as the limit that was passed. */
  params?: Record<string, string | number>;
  /** The field at fault, as in `lines.0.design.widthMm`. */
  path?: string;
}

export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.code);
    this.name = 'RefusalError';
  }
}

export function refuse(code: RefusalCode, details?: Omit<Refusal, 'code'>): never {
  throw new RefusalError({ code, ...details });
}

/** A `whyNot…` rule answers null when the action is allowed. Screens test it; the server enforces it. */
export function enforce(refusal: Refusal | null): void {
  if (refusal) throw new RefusalError(refusal);
}
