import { readFile, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa, type Options } from 'execa';
import { findChromium } from '../e2e/src/harness/chromium';
import { findPostgres, withPostgres } from './postgres';
import { ensure } from './programs';

export interface Tally {
  passed: number;
  failed: number;
}

/** The totals in the JSON reports of Vitest and Jest, and of Playwright. */
type Report =
  | { numPassedTests: number; numFailedTests: number }
  | { stats: { expected: number; unexpected: number } };

const REPORT = join(tmpdir(), `windoor-report-${process.pid}.json`);
const VITEST = ['run', '--reporter=dot', '--reporter=json', `--outputFile=${REPORT}`];

/** A check has no cases of its own to count, so it shows in the tally only when it fails. */
async function check(program: string, args: string[], options?: Options): Promise<Tally> {
  const { failed } = await execa(program, args, { ...options, stdio: 'inherit', reject: false });
  return { passed: 0, failed: Number(failed) };
}

async function suite(program: string, args: string[], options?: Options): Promise<Tally> {
  const exit = await check(program, args, options);
  const report = JSON.parse(await readFile(REPORT, 'utf8')) as Report;
  await rm(REPORT);
  const [passed, failed] =
    'stats' in report
      ? [report.stats.expected, report.stats.unexpected]
      : [report.numPassedTests, report.numFailedTests];
  return { passed, failed: Math.max(failed, exit.failed) };
}

const turbo = (...tasks: string[]) =>
  check('turbo', [
    'run',
    ...tasks,
    '--continue',
    '--output-logs=errors-only',
    '--concurrency=100%',
  ]);

const apiTests = (url: string) =>
  suite('vitest', [...VITEST, `--maxWorkers=${availableParallelism()}`], {
    cwd: 'services/api',
    env: { TEST_DATABASE_URL: url },
  });

export const STEPS: Record<string, () => Promise<Tally>> = {
  format: () => check('prettier', ['--check', '--log-level=warn', '.']),
  types: () => turbo('typecheck', 'typecheck:scripts'),
  lint: () => turbo('lint', 'lint:scripts'),
  unit: () => suite('vitest', [...VITEST, '--config=scripts/vitest.config.js']),
  api: () => apiTests(''),
  async postgres() {
    if (process.env.TEST_DATABASE_URL) return apiTests(process.env.TEST_DATABASE_URL);
    const bin = await ensure({
      name: 'PostgreSQL 15 or later',
      find: findPostgres,
      debianPackages: ['postgresql'],
      setting: 'POSTGRES_BIN to the folder that holds initdb',
    });
    return withPostgres(bin, apiTests);
  },
  phone: () => suite('jest', ['--json', `--outputFile=${REPORT}`], { cwd: 'apps/store-app' }),
  bundles: () => turbo('export:native'),
  async e2e() {
    await ensure({
      name: 'Chromium',
      find: findChromium,
      debianPackages: ['chromium', 'fonts-noto-cjk'],
      setting: 'CHROMIUM_PATH to the program',
    });
    const build = await turbo('build');
    if (build.failed) return build;
    return suite('playwright', ['test', '--reporter=list,json'], {
      cwd: 'e2e',
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT },
    });
  },
};
