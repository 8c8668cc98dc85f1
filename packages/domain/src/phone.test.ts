import { describe, expect, it } from 'vitest';
import { formatPhone, maskPhones, normalisePhone, phoneFragment } from './phone';

const SPELLINGS = [
  '13123456789',
  '131 2345 6789',
  '+86 131-2345-6789',
  '(+86) 13123456789',
  '0086 13123456789',
  '8613123456789',
  '１３１２３４５６７８９',
  '\u202d131\u00a02345\u00a06789\u202c',
  '131–2345–6789',
];

describe('normalisePhone', () => {
  it.each(SPELLINGS)('reads %j', (typed) => {
    expect(normalisePhone(typed)).toBe('+8613123456789');
  });

  it('reads landlines and foreign numbers', () => {
    expect(normalisePhone('（021）6234-5678')).toBe('+862162345678');
    expect(normalisePhone('+852 9123 4567')).toBe('+85291234567');
  });

  it.each(['', '+', '12345678901', '1312345678', '131234567890', '62345678', 'call 13123456789'])(
    'refuses %j',
    (typed) => {
      expect(normalisePhone(typed)).toBeNull();
    },
  );
});

describe('phoneFragment', () => {
  it.each([...SPELLINGS, '6789', '131 23', '+86 131', '0086 131', '86 131'])(
    'finds a stored mobile by %j',
    (typed) => {
      expect('+8613123456789').toContain(phoneFragment(typed));
    },
  );

  it.each(['021-6234', '(021) 62', '5678'])('finds a stored landline by %j', (typed) => {
    expect('+862162345678').toContain(phoneFragment(typed));
  });

  it.each(['张伟', '3栋', '-'])('leaves %j to the search by name', (typed) => {
    expect(phoneFragment(typed)).toBeNull();
  });
});

it('shows home numbers without their country code', () => {
  expect(formatPhone('+8613123456789')).toBe('131 2345 6789');
  expect(formatPhone('+85291234567')).toBe('+852 9123 4567');
});

describe('maskPhones', () => {
  it.each([...SPELLINGS, '021-62345678', '6234-5678', '1 3 1 2 3 4 5 6 7 8 9'])(
    'hides %j',
    (typed) => {
      expect(maskPhones(`主卧 ${typed} 王姐`).normalize('NFKC')).toMatch(/^主卧 \D*\*{3}\D* 王姐$/);
    },
  );

  it.each(['1500×1450', '1500 1450 2400', '2027-04-14 送货', '3栋1202'])('keeps %j', (text) => {
    expect(maskPhones(text)).toBe(text);
  });
});
