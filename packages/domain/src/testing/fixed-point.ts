/** Whole-number arithmetic that shares nothing with the product's decimals, to check them against. */

export const divideHalfUp = (dividend: bigint, divisor: bigint): bigint =>
  (2n * dividend + divisor) / (2n * divisor);

/** `12345n` with 2 decimals → `"123.45"`. */
export function toDecimal(scaled: bigint, decimals = 2): string {
  const digits = scaled.toString().padStart(decimals + 1, '0');
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}
