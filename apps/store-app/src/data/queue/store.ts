import { useMemo } from 'react';
import { create } from 'zustand';
import type { Entry } from './queue-storage';
import type { WriteQueue } from './write-queue';
import { isSave, recordOf } from './writes';

interface QueueState {
  queue?: WriteQueue;
  waiting: Entry[];
  /** Acknowledged, but not yet in the lists that were read from the server. */
  justSent: Entry[];
}

export const useQueue = create<QueueState>(() => ({ waiting: [], justSent: [] }));

export function currentQueue(): WriteQueue {
  const { queue } = useQueue.getState();
  if (!queue) throw new Error('Only members of an organisation can save');
  return queue;
}

export const useWaitingWrites = () => useQueue((state) => state.waiting);

/** The entries that a list read from the server may be missing. */
export function useRecentWrites(): Entry[] {
  const { waiting, justSent } = useQueue();
  return useMemo(
    () => [...justSent.filter((sent) => !waiting.some(({ id }) => id === sent.id)), ...waiting],
    [waiting, justSent],
  );
}

/** The server has never heard of this record, so there is nothing to read. */
export const isOnlyOnDevice = (waiting: Entry[], id: string): boolean =>
  waiting.some(({ write }) => isSave(write) && recordOf(write) === id && !write.body.baseRevision);
