import { Duplex } from 'node:stream';
import { MessageChannel, type Worker } from 'node:worker_threads';

/** What `pg` takes for a socket: it carries PostgreSQL's wire protocol to the worker and back. */
export class WorkerSocket extends Duplex {
  readonly #port;

  constructor(worker: Worker) {
    super();
    const { port1, port2 } = new MessageChannel();
    this.#port = port1.on('message', (bytes: Uint8Array) => {
      this.push(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
    });
    worker.postMessage(port2, [port2]);
  }

  connect() {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay() {
    return this;
  }

  ref() {
    this.#port.ref();
  }

  override _read() {
    // Answers are pushed as they arrive.
  }

  /** `pg` corks the messages of one query, so they reach the engine together. */
  override _writev(writes: { chunk: Buffer }[], done: () => void) {
    this.#port.postMessage(new Uint8Array(Buffer.concat(writes.map(({ chunk }) => chunk))));
    done();
  }

  override _final(done: () => void) {
    done();
    this.destroy();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void) {
    this.#port.close();
    done(error);
  }
}
