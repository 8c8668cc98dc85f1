import { createRealtime } from '@windoor/client';
import { useEffect, useState } from 'react';
import { refresh } from '@/lib/api';

/** Reads the page again on every event, and after every gap. Returns false while cut off. */
export function useLiveUpdates(): boolean {
  const [live, setLive] = useState(true);
  useEffect(() => {
    const reread = () => void refresh();
    return createRealtime(location.origin)({
      changed: reread,
      'order:status': reread,
      onLiveChange: (isLive) => {
        setLive(isLive);
        // The server also hangs up when a session ends, which reading again finds out.
        reread();
      },
    });
  }, []);
  return live;
}
