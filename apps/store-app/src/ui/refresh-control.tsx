import { useState } from 'react';
import { RefreshControl } from 'react-native';

/** Spins for a pull only, and not for every read in the background. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = () => {
    setRefreshing(true);
    void Promise.resolve(onRefresh()).finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}
