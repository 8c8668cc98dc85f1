import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Api } from '@windoor/client';
import type { Lead, Quote } from '@windoor/contract';
import { dropPhoto, readPhoto } from '@/platform/photo-files';
import { memberOf, useSession } from '@/stores/session';
import { apiFor } from '../api';
import { queryClient, refreshReads } from '../cache';
import { readOf } from '../reads';
import type { Entry } from './queue-storage';
import { currentQueue, useQueue } from './store';
import { WriteQueue } from './write-queue';
import type { Write } from './writes';

async function deliver(api: Api, write: Write, idempotencyKey: string): Promise<Lead | Quote> {
  if (write.name !== 'addPhoto') {
    const call = api[write.name] as (...args: unknown[]) => Promise<Lead | Quote>;
    return call(write, { idempotencyKey });
  }
  const file = await readPhoto(write.params.key);
  const { key } = await api.uploadMedia({ file }, { idempotencyKey });
  return api.attachPhoto({ params: { ...write.params, key } });
}

async function remember(record: Lead | Quote): Promise<void> {
  const { queryKey } = readOf('leadId' in record ? 'getQuote' : 'getLead', {
    params: { id: record.id },
  });
  // A read that began before the write would bring back the old state.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, record);
}

async function dropFilesOf({ write }: Entry): Promise<void> {
  if (write.name === 'addPhoto') await dropPhoto(write.params.key);
}

async function catchUp(): Promise<void> {
  const sent = useQueue.getState().justSent;
  if (sent.length === 0) return;
  await refreshReads();
  useQueue.setState(({ justSent }) => ({
    justSent: justSent.filter((entry) => !sent.includes(entry)),
  }));
  await Promise.all(sent.map(dropFilesOf));
}

export async function discardEntry(entry: Entry): Promise<void> {
  await currentQueue().discard(entry);
  await dropFilesOf(entry);
}

/** Loads the signed-in user's queue and keeps sending it, until the result is called. */
export async function openQueue(): Promise<() => void> {
  const session = useSession.getState();
  const api = apiFor(session);
  const queue: WriteQueue = new WriteQueue({
    userId: memberOf(session.account).user.id,
    server: session.server,
    store: AsyncStorage,
    async send(write, idempotencyKey) {
      const record = await deliver(api, write, idempotencyKey);
      if (useQueue.getState().queue === queue) await remember(record);
      return record;
    },
    onChange: (waiting) => useQueue.setState({ waiting }),
    onSent: (entry) => useQueue.setState(({ justSent }) => ({ justSent: [...justSent, entry] })),
    onIdle: () => void catchUp(),
  });
  useQueue.setState({ queue });
  await queue.open();
  return () => {
    queue.close();
    useQueue.setState({ queue: undefined, waiting: [], justSent: [] });
  };
}
