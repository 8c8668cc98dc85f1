import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const HOME_COUNTRY = 'CN';
const INVISIBLE_MARKS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const PHONE_CHARACTERS = /^[\d\s+().\-\u2010-\u2015\u2212]+$/;
/** Seven or more digits with the separators that people type, in either character width. */
const DIGIT_RUN =
  /[+＋]?[(（]?[\d０-９](?:[\s().\-（）－．·_/\u00ad\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2060-\u2069]{0,3}[\d０-９]){6,}/g;

const visibleText = (typed: string) => typed.normalize('NFKC').replace(INVISIBLE_MARKS, '').trim();

/** A phone as people type or paste it → E.164, or null when it is no real number. */
export function normalisePhone(typed: string): string | null {
  const text = visibleText(typed);
  if (!PHONE_CHARACTERS.test(text)) return null;
  const phone = parsePhoneNumberFromString(text.replace(/[^\d+]/g, ''), HOME_COUNTRY);
  return phone?.isValid() ? phone.number : null;
}

/** The digits to look for in stored phones, or null when the search text is not part of a phone. */
export function phoneFragment(search: string): string | null {
  const text = visibleText(search);
  if (!PHONE_CHARACTERS.test(text) || !/\d/.test(text)) return null;
  const whole = normalisePhone(text);
  if (whole) return whole;
  const digits = text.replace(/[^\d+]/g, '').replace(/^0086/, '+86');
  // E.164 drops the zero that starts an area code, as in "021-6234".
  return /^\(?0\d{2,3}\D+\d/.test(text) && !digits.startsWith('+')
    ? `+86${digits.slice(1)}`
    : digits;
}

export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.country === HOME_COUNTRY ? phone.formatNational() : phone.formatInternational();
}

/** Hides phones in text that leaves the store. Sizes and dates stay readable. */
export const maskPhones = (text: string): string =>
  text.replace(DIGIT_RUN, (run) => (holdsPhone(run) ? '***' : run));

function holdsPhone(run: string): boolean {
  const text = visibleText(run);
  if (/^\d{4}[-./]\d\d[-./]\d\d$/.test(text)) return false;
  const groups = text.match(/\d+/g) ?? [];
  // A local landline has no area code, so only its length gives it away.
  if (groups.some((group) => group.length >= 7) || /^\d{3,4}-\d{4}$/.test(text)) return true;
  const isListOfSizes = groups.every((group) => /^[1-6]\d\d[05]$/.test(group));
  if (isListOfSizes) return false;
  const digits = groups.join('');
  return /1[3-9]\d{9}|0[1-9]\d{8,10}/.test(digits) || normalisePhone(text) !== null;
}
