import { expect, it } from 'vitest';
import { routes } from './routes';

it('gives each method and path to one call', () => {
  const addresses = Object.values(routes).map(({ method, path }) => `${method} ${path}`);
  expect(addresses).toEqual([...new Set(addresses)]);
});

it.each(Object.entries(routes))('%s checks every parameter in its path', (_, { path, params }) => {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  expect(Object.keys(params?.shape ?? {}).sort()).toEqual(inPath.sort());
});
