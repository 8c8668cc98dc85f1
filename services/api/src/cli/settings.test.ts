import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('by default it listens on loopback, and the demo has a folder of its own', () => {
  const live = readSettings({}, { DATABASE_URL: '' });
  expect(live).toMatchObject({ host: '127.0.0.1', port: 3000, rateLimitPerMinute: 3000 });
  expect(readSettings({ demo: true }, {}).location).not.toEqual(live.location);
});

test('the environment selects PostgreSQL and the base of links', () => {
  expect(
    readSettings({}, { DATABASE_URL: 'postgres://db/x', PUBLIC_URL: 'https://a.example/' }),
  ).toMatchObject({ location: { databaseUrl: 'postgres://db/x' }, publicUrl: 'https://a.example' });
});

test.each([
  [{ port: 'abc' }, {}, '--port must be a whole number from 0 to 65535'],
  [{ port: '70000' }, {}, '--port must be a whole number from 0 to 65535'],
  [{}, { PUBLIC_URL: 'a.example' }, 'PUBLIC_URL must look like'],
  [{}, { DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must start with postgres://'],
])('%j with %j is refused by name', (options, variables, message) => {
  expect(() => readSettings(options, variables)).toThrow(message);
});
