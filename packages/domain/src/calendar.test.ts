import { afterEach, describe, expect, it, vi } from 'vitest';
import { dayOf, formatInstant, shiftDay, startOf } from './calendar';

const SHANGHAI = 'Asia/Shanghai';

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])('on a device in %s', (zone) => {
  it("changes day at the manufacturer's midnight", () => {
    vi.stubEnv('TZ', zone);
    expect(dayOf(new Date('2027-06-30T15:59:59Z'), SHANGHAI)).toBe('2027-06-30');
    expect(dayOf(new Date('2027-06-30T16:00:00Z'), SHANGHAI)).toBe('2027-07-01');
    expect(startOf('2027-02-01', SHANGHAI).toISOString()).toBe('2027-01-31T16:00:00.000Z');
    expect(formatInstant('2027-01-31T16:05:00Z', SHANGHAI)).toBe('2027-02-01 00:05');
  });

  it('counts days across months, leap years and clock changes', () => {
    vi.stubEnv('TZ', zone);
    expect(shiftDay('2028-02-28', 1)).toBe('2028-02-29');
    expect(shiftDay('2027-01-01', -1)).toBe('2026-12-31');
    expect(shiftDay('2027-03-13', 2)).toBe('2027-03-15');
  });
});
