import { useState } from "react";

/** Props for a refresh control that spins only for a pull, and not for background refetches. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void Promise.resolve(refresh?.()).finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
