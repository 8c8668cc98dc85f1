import { ApiError } from '@windoor/client';
import { v4 as newId } from 'uuid';
import { type Entry, type KeyValueStore, QUEUE_FORMAT, queueStorage } from './queue-storage';
import { basedOn, dependenciesOf, isSave, recordOf, type Write } from './writes';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const WORTH_RETRYING = [401, 408, 429];

export interface QueueOptions {
  userId: string;
  server: string;
  store: KeyValueStore;
  /** Makes the call, and answers with the changed lead or quote. */
  send: (write: Write, idempotencyKey: string) => Promise<{ revision: number }>;
  onChange?: (entries: Entry[]) => void;
  /** The server has acknowledged this entry. */
  onSent?: (entry: Entry) => void;
  /** Everything that can be sent for now has been. */
  onIdle?: () => void;
}

/** Photos go in a lane of their own, so that a slow upload never holds up a quote. */
type Lane = 'records' | 'photos';
const laneOf = ({ write }: Entry): Lane => (write.name === 'addPhoto' ? 'photos' : 'records');

const waitsFor = (entry: Entry, earlier: Entry) =>
  isSave(earlier.write) && entry.dependencies.includes(recordOf(earlier.write));

const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.problem.status < 500 &&
  !WORTH_RETRYING.includes(error.problem.status);

/** Stores each change on the device, sends it in order, and forgets it only once it is acknowledged. */
export class WriteQueue {
  entries: Entry[] = [];
  private readonly storage;
  private readonly workers: Record<Lane, Promise<void>> = {
    records: Promise.resolve(),
    photos: Promise.resolve(),
  };
  private lastEdit: Promise<unknown> = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private closed = false;

  constructor(private readonly options: QueueOptions) {
    this.storage = queueStorage(options.store, options.userId, options.server);
  }

  async open(): Promise<void> {
    this.publish(await this.storage.readEntries());
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once the write is safe on the device. */
  async add(write: Write): Promise<void> {
    await this.edit(() => this.put(this.collapsed(write) ?? this.newEntry(write)));
    void this.drain();
  }

  /** Sends a refused entry again, as it was or corrected. */
  async retry(id: string, corrected?: Write): Promise<void> {
    await this.edit(async () => {
      const entry = this.entries.find((candidate) => candidate.id === id);
      if (entry?.refusal)
        await this.put({ ...entry, write: corrected ?? entry.write, refusal: undefined });
    });
    await this.drain();
  }

  async discard(entry: Entry): Promise<void> {
    await this.edit(() => this.remove(entry));
    void this.drain();
  }

  /** Sends what can be sent. It never fails: what is left is tried again later. */
  async drain(): Promise<void> {
    await this.work('records');
    await this.work('photos');
  }

  /** Sends a record's saves now, and says how that went. */
  async flush(recordId: string): Promise<'sent' | 'waiting' | 'refused'> {
    await this.work('records');
    const left = this.entries.filter(({ write }) => isSave(write) && recordOf(write) === recordId);
    if (left.length === 0) return 'sent';
    const refused = this.entries.filter((entry) => entry.refusal);
    return left.some((entry) => refused.some((other) => waitsFor(entry, other)))
      ? 'refused'
      : 'waiting';
  }

  private newEntry(write: Write): Entry {
    const { userId, server } = this.options;
    return {
      format: QUEUE_FORMAT,
      id: newId(),
      userId,
      server,
      position: (this.entries.at(-1)?.position ?? 0) + 1,
      savedAt: new Date().toISOString(),
      write,
      dependencies: dependenciesOf(write),
    };
  }

  /** A newer save takes the place of one that the server cannot have applied. */
  private collapsed(write: Write): Entry | undefined {
    if (!isSave(write)) return undefined;
    const last = this.entries.findLast(
      (entry) => entry.write.name === write.name && recordOf(entry.write) === recordOf(write),
    );
    if (!last || last.idempotencyKey || !isSave(last.write)) return undefined;
    // A field that the newer save leaves out keeps the value that the older one gave it.
    const given = Object.entries(write.body).filter(
      ([, value]: [string, unknown]) => value !== undefined,
    );
    const merged = {
      ...write,
      body: { ...last.write.body, ...Object.fromEntries(given) },
    } as typeof write;
    return { ...last, write: basedOn(merged, last.write.body.baseRevision), refusal: undefined };
  }

  private work(lane: Lane): Promise<void> {
    return (this.workers[lane] = this.workers[lane].then(async () => {
      try {
        for (let entry; (entry = await this.edit(() => this.claim(lane)));) await this.send(entry);
      } catch {
        this.retryLater();
      }
      if (!this.closed) this.options.onIdle?.();
    }));
  }

  /** Picks the next entry that waits for nothing, and fixes its body and key before it leaves. */
  private async claim(lane: Lane): Promise<Entry | undefined> {
    const next = this.entries.find(
      (entry, index, all) =>
        laneOf(entry) === lane &&
        !entry.refusal &&
        !all.slice(0, index).some((earlier) => waitsFor(entry, earlier)),
    );
    if (this.closed || !next) return undefined;
    if (next.idempotencyKey) return next;
    const entry = { ...next, write: await this.rebased(next.write), idempotencyKey: newId() };
    await this.put(entry);
    return entry;
  }

  /** Revisions that this device made itself are no conflict, so a save skips over them. */
  private async rebased(write: Write): Promise<Write> {
    if (!isSave(write)) return write;
    const own = await this.storage.readRevisions(recordOf(write));
    const base = write.body.baseRevision ?? 0;
    return own && base >= own.from && base < own.to ? basedOn(write, own.to) : write;
  }

  private async send(entry: Entry): Promise<void> {
    try {
      const { revision } = await this.options.send(entry.write, entry.idempotencyKey ?? entry.id);
      await this.edit(() => this.acknowledge(entry, revision));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { code, detail, errors } = error.problem;
      const refusal = { code, message: errors?.[0]?.message ?? detail };
      await this.edit(() => this.put({ ...entry, idempotencyKey: undefined, refusal }));
    }
    this.failures = 0;
  }

  private async acknowledge(entry: Entry, revision: number): Promise<void> {
    if (isSave(entry.write)) {
      const recordId = recordOf(entry.write);
      const own = await this.storage.readRevisions(recordId);
      const base = entry.write.body.baseRevision ?? 0;
      const from = own && base <= own.to ? own.from : base;
      await this.storage.writeRevisions(recordId, { from, to: revision });
    }
    if (!this.closed) this.options.onSent?.(entry);
    await this.remove(entry);
  }

  private retryLater(): void {
    clearTimeout(this.retryTimer);
    if (this.closed) return;
    const delay = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    this.retryTimer = setTimeout(() => void this.drain(), delay * (0.5 + Math.random() / 2));
  }

  /** Edits run one at a time, so that a save cannot collapse into an entry that is just leaving. */
  private edit<T>(change: () => Promise<T>): Promise<T> {
    const done = this.lastEdit.then(change);
    this.lastEdit = done.catch(() => undefined);
    return done;
  }

  private async put(entry: Entry): Promise<void> {
    await this.storage.writeEntry(entry);
    const others = this.entries.filter(({ id }) => id !== entry.id);
    this.publish([...others, entry].sort((a, b) => a.position - b.position));
  }

  private async remove(entry: Entry): Promise<void> {
    await this.storage.removeEntry(entry);
    this.publish(this.entries.filter(({ id }) => id !== entry.id));
  }

  private publish(entries: Entry[]): void {
    this.entries = entries;
    if (!this.closed) this.options.onChange?.(entries);
  }
}
