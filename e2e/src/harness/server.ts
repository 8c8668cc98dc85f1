import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const WINDOOR = fileURLToPath(new URL('../../../services/api/dist/windoor.mjs', import.meta.url));

/** The developer's own settings must never lead a test to real data. */
const environment = (settings: Record<string, string> = {}) => ({
  ...process.env,
  DATABASE_URL: '',
  PUBLIC_URL: '',
  RATE_LIMIT_PER_MINUTE: '1000000',
  ...settings,
});

export const runWindoor = (args: string[]): string =>
  execFileSync(process.execPath, [WINDOOR, ...args], { env: environment(), encoding: 'utf8' });

export interface Server {
  url: string;
  /** What it printed up to and including its addresses. */
  output: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the built `windoor start`, on a free port unless `args` names one. */
export function startServer(args: string[], settings?: Record<string, string>): Promise<Server> {
  const child = spawn(process.execPath, [WINDOOR, 'start', '--port', '0', ...args], {
    env: environment(settings),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  async function stop(signal?: NodeJS.Signals) {
    child.kill(signal);
    await exited;
  }
  return new Promise((resolve, reject) => {
    let output = '';
    let url: string | undefined;
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        if (url) process.stderr.write(text);
        output += text;
        url ??= /ready at (\S+)\n/.exec(output)?.[1];
        if (url) resolve({ url, output, stop });
      });
    }
    void exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });
}
