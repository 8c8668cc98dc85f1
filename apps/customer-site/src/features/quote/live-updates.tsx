'use client';

import { createRealtime } from '@windoor/client';
import { useRouter } from 'next/navigation';
import { useEffect } from 'react';

/** Renders the page again whenever its quote or order may have changed. */
export function LiveUpdates({ shareToken }: { shareToken: string }) {
  const router = useRouter();
  useEffect(() => {
    const refresh = () => router.refresh();
    return createRealtime(window.location.origin, { shareToken })({
      changed: refresh,
      onLiveChange: (live) => {
        if (live) refresh();
      },
    });
  }, [router, shareToken]);
  return null;
}
