import { fileURLToPath } from 'node:url';
import type { TestProject } from 'vitest/node';
import manifest from '../package.json';
import { openEngine } from '../src/db/engine';

/** Initialising a database takes seconds, so it is done once and each test copies the folder. */
export default async function setup(project: TestProject) {
  if (process.env.TEST_DATABASE_URL) return;
  const version = manifest.dependencies['@electric-sql/pglite'];
  const dataDir = fileURLToPath(
    new URL(`../node_modules/.cache/empty-database-${version}`, import.meta.url),
  );
  await (await openEngine({ dataDir })).close();
  project.provide('emptyDataDir', dataDir);
}
