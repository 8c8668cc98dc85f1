import { type ReactNode, useEffect, useState } from 'react';
import { openCache } from '@/data/cache';
import { stayInStep } from '@/data/live';
import { openQueue } from '@/data/queue/open-queue';
import { ownerOf, useSession } from '@/stores/session';
import { restoreWorkingCopies } from '@/stores/working-copies';

async function open(owner: string): Promise<() => void> {
  const [closeCache, closeQueue] = await Promise.all([
    openCache(owner),
    openQueue(),
    restoreWorkingCopies(owner),
  ]);
  const stop = stayInStep();
  return () => {
    stop();
    closeQueue();
    closeCache();
  };
}

/** One workspace closes before the next one opens. */
let lastClosed = Promise.resolve();

/** Holds its screens back until this user's cached reads, queue and working copies are loaded. */
export function Workspace({ children }: { children: ReactNode }) {
  const owner = useSession(ownerOf);
  const [openFor, setOpenFor] = useState<string>();
  useEffect(() => {
    const opened = lastClosed.then(() => open(owner));
    void opened.then(() => setOpenFor(owner));
    return () => {
      lastClosed = opened.then((close) => close());
    };
  }, [owner]);
  return openFor === owner ? children : null;
}
