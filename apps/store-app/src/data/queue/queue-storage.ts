import { DeviceFullError } from '../errors';
import type { Write } from './writes';

export const QUEUE_FORMAT = 1;

export interface Entry {
  format: typeof QUEUE_FORMAT;
  id: string;
  userId: string;
  server: string;
  /** Entries are sent in this order. */
  position: number;
  savedAt: string;
  write: Write;
  dependencies: string[];
  /** Set at the first attempt. From then on the write stays as it is until it is answered. */
  idempotencyKey?: string;
  /** Why the server said no. The entry then waits for the user. */
  refusal?: { code: string; message: string };
}

/** A run of revisions of one record that this device made itself. */
export interface OwnRevisions {
  from: number;
  to: number;
}

/** The part of async-storage that the queue needs. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One row for each entry, so that a save costs the same however many are waiting. */
export function queueStorage(store: KeyValueStore, userId: string, server: string) {
  const entryPrefix = `queue:${userId}@${server}:`;
  const revisionsPrefix = `revisions:${userId}@${server}:`;

  async function read<T>(key: string): Promise<T | null> {
    return JSON.parse((await store.getItem(key)) ?? 'null') as T | null;
  }

  async function write(key: string, value: unknown): Promise<void> {
    try {
      await store.setItem(key, JSON.stringify(value));
    } catch (cause) {
      throw new DeviceFullError('The device refused to store a change', { cause });
    }
  }

  return {
    async readEntries(): Promise<Entry[]> {
      const keys = (await store.getAllKeys()).filter((key) => key.startsWith(entryPrefix));
      const entries = await Promise.all(keys.map((key) => read<Entry>(key)));
      return entries.filter((entry) => entry !== null).sort((a, b) => a.position - b.position);
    },
    writeEntry: (entry: Entry) => write(entryPrefix + entry.id, entry),
    removeEntry: (entry: Entry) => store.removeItem(entryPrefix + entry.id),
    readRevisions: (recordId: string) => read<OwnRevisions>(revisionsPrefix + recordId),
    writeRevisions: (recordId: string, run: OwnRevisions) => write(revisionsPrefix + recordId, run),
  };
}
