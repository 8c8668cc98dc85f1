import { noop } from '@tanstack/react-query';
import { createRealtime } from '@windoor/client';
import type { OrderStatusEvent } from '@windoor/contract';
import { AppState } from 'react-native';
import { watchConnection } from '@/platform/network';
import { useConnection } from '@/stores/connection';
import { setAccount, useSession } from '@/stores/session';
import { api } from './api';
import { ESSENTIAL_READS, queryClient, refreshReads } from './cache';
import { useQueue } from './queue/store';
import { readOf } from './reads';

/** Events can be lost while the socket stays up, so nothing on screen gets older than this. */
const CATCH_UP_EVERY_MS = 60_000;
/** Changes come in bursts, and one read covers them all. */
const GATHER_CHANGES_MS = 150;

function showOrderStatus({ orderId, status, revision }: OrderStatusEvent): void {
  queryClient.setQueryData(readOf('getOrder', { params: { id: orderId } }).queryKey, (order) =>
    order && order.revision < revision ? { ...order, status, revision } : order,
  );
}

async function refreshAccount(token: string | null): Promise<void> {
  const account = await api.getAccount().catch(() => undefined);
  if (account && token === useSession.getState().token) await setAccount(account);
}

/** Keeps what is on screen in step with the server, until the result is called. */
export function stayInStep(): () => void {
  const { server, token, account } = useSession.getState();
  let gathering: ReturnType<typeof setTimeout> | undefined;

  function refreshSoon() {
    gathering ??= setTimeout(() => {
      gathering = undefined;
      void refreshReads();
    }, GATHER_CHANGES_MS);
  }

  function readEssentials() {
    if (account?.user.role === 'mfr_admin') return;
    for (const name of ESSENTIAL_READS) queryClient.query(readOf(name)).catch(noop);
  }

  function catchUp() {
    void useQueue.getState().queue?.drain();
    void refreshAccount(token);
    readEssentials();
    refreshSoon();
  }

  const stopListening = createRealtime(server, { token: token ?? undefined })({
    onLiveChange(live) {
      useConnection.setState({ live });
      // The server drops the socket of a user who was disabled, and their next call says so.
      if (live) catchUp();
      else void refreshAccount(token);
    },
    'order:status'(event) {
      showOrderStatus(event);
      refreshSoon();
    },
    changed({ resource }) {
      if (resource === 'session') void refreshAccount(token);
      if (resource === 'catalogue') readEssentials();
      refreshSoon();
    },
  });
  const stopWatching = watchConnection(server, (connected) => {
    useConnection.setState({ connected });
    if (connected) catchUp();
  });
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && catchUp(),
  );
  const timer = setInterval(catchUp, CATCH_UP_EVERY_MS);

  return () => {
    stopListening();
    stopWatching();
    foreground.remove();
    clearInterval(timer);
    clearTimeout(gathering);
    useConnection.setState({ live: false });
  };
}
