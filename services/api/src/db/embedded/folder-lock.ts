import { join } from 'node:path';
import lockfile from 'proper-lockfile';

const STALE_AFTER_MS = 10_000;
const POLL_MS = 500;

/**
 * Two engines on one folder lose rows. A live holder keeps its lock fresh, so waiting a little
 * longer than the lock takes to go stale tells it apart from a crashed one.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  try {
    return await lockfile.lock(folder, {
      lockfilePath: join(folder, 'lock'),
      stale: STALE_AFTER_MS,
      update: 1000,
      retries: { retries: STALE_AFTER_MS / POLL_MS + 4, factor: 1, minTimeout: POLL_MS },
    });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
    throw new Error(`Another Windoor is using ${folder}. Stop it, or choose another --data.`, {
      cause: error,
    });
  }
}
