import { describe, expect, it } from 'vitest';
import { day, name, note, price } from './fields';
import { wordedBy } from './issues';
import { newPassword } from './resources/accounts';
import { leadInput, leadStatusInput } from './resources/leads';

const faultsOf = (schema, input) =>
  schema
    .safeParse(
      input,
      wordedBy(({ code }) => code),
    )
    .error?.issues.map(({ path, message }) => [...path, message].join(': '));

describe('fields', () => {
  it('reads a price typed on a Chinese keyboard', () => {
    expect(price.parse(' ６８８。８ ')).toBe('688.80');
  });

  it('drops what PostgreSQL cannot store and keeps rare characters', () => {
    expect(name.parse(' 张\u0000伟\ud800𠮷 ')).toBe('张伟𠮷');
  });

  it.each([
    ['1.005', price, 'invalid_decimal'],
    ['1e3', price, 'invalid_decimal'],
    ['-1', price, 'number_too_small'],
    ['2027-02-30', day, 'invalid_date'],
    ['   ', name, 'required'],
    ['密'.repeat(25), newPassword, 'password_too_long'],
  ])('refuses %j', (input, schema, code) => {
    expect(faultsOf(schema, input)).toEqual([code]);
  });

  it('takes a note of 2,000 characters and no more', () => {
    expect(faultsOf(note, '字'.repeat(2000))).toBeUndefined();
    expect(faultsOf(note, '字'.repeat(2001))).toEqual(['text_too_long']);
  });
});

describe('a lead', () => {
  it('has its phone stored in E.164', () => {
    const lead = leadInput.parse({ name: '张伟', phone: '131 2345 6789', source: 'walk_in' });
    expect(lead.phone).toBe('+8613123456789');
  });

  it('reports every fault at its own field', () => {
    expect(faultsOf(leadInput, { name: '', phone: '12345' })).toEqual([
      'name: required',
      'phone: invalid_phone',
      'source: required',
    ]);
  });

  it('is lost only with a reason', () => {
    expect(faultsOf(leadStatusInput, { status: 'lost', reason: ' ' })).toEqual([
      'reason: reason_required',
    ]);
  });
});
