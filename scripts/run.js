// The one script that runs before anything is installed, so it uses nothing but Node and npm.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';

const INSTALLED = 'node_modules/.installed-lockfile';
const [command, ...args] = process.argv.slice(2);

Object.assign(process.env, {
  PATH: resolve('node_modules/.bin') + delimiter + process.env.PATH,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NEXT_TELEMETRY_DISABLED: '1',
  TURBO_TELEMETRY_DISABLED: '1',
  TURBO_NO_UPDATE_NOTIFIER: '1',
});

function run(program, programArgs) {
  const shell = process.platform === 'win32';
  const { status, error } = spawnSync(program, programArgs, { stdio: 'inherit', shell });
  if (error) console.error(error.message);
  if (status !== 0) process.exit(status ?? 1);
}

function install() {
  const lockfile = readFileSync('pnpm-lock.yaml', 'utf8');
  if (existsSync(INSTALLED) && readFileSync(INSTALLED, 'utf8') === lockfile) return;
  console.log('Installing dependencies');
  const { packageManager } = JSON.parse(readFileSync('package.json', 'utf8'));
  const flags = ['--frozen-lockfile', '--prod=false', '--config.confirmModulesPurge=false'];
  run('npx', ['--yes', packageManager, 'install', ...flags]);
  writeFileSync(INSTALLED, lockfile);
}

function build(...filters) {
  console.log('Building what has changed (the first time takes a few minutes)');
  run('turbo', ['run', 'build', '--output-logs=new-only', ...filters]);
}

/** In this very process, so that signals reach the server. */
async function windoor(...words) {
  process.argv.splice(2, Infinity, ...words);
  await import('../services/api/dist/windoor.mjs');
}

/** npm signals only the shell that it started, which would leave the server running unseen. */
function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 250).unref();
}

const commands = {
  async start() {
    stopWithParent();
    build();
    await windoor('start', ...args);
  },
  async windoor() {
    build('--filter=@windoor/api');
    await windoor(...args);
  },
  bench() {
    build();
    run('pnpm', ['--filter', '@windoor/bench', 'bench', ...args]);
  },
  dev: () => run('tsx', ['scripts/dev.ts', ...args]),
  test: () => run('tsx', ['scripts/test.ts', ...args]),
};

install();
await commands[command]();
