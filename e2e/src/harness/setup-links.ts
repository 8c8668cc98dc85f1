import { mkdirSync, readdirSync, rmdirSync } from 'node:fs';
import { join } from 'node:path';
import { runWindoor } from './server';

const ENOUGH_FOR_A_RUN = 300;

/** The embedded database admits one process, so links are issued before the server starts. */
export function stockSetupLinks(dataDir: string): void {
  const folder = (process.env.E2E_SETUP_LINKS = join(dataDir, 'setup-links'));
  const printed = runWindoor(['setup-link', '--data', dataDir, '--count', `${ENOUGH_FOR_A_RUN}`]);
  for (const token of printed.match(/(?<=token=)\S+/g) ?? [])
    mkdirSync(join(folder, token), { recursive: true });
}

/** Workers share the stock; whoever removes a token's entry has it. */
export function takeSetupToken(): string {
  const folder = process.env.E2E_SETUP_LINKS ?? '';
  for (const token of readdirSync(folder)) {
    try {
      rmdirSync(join(folder, token));
      return token;
    } catch {
      continue;
    }
  }
  throw new Error(`This run has used all its ${ENOUGH_FOR_A_RUN} set-up links.`);
}
