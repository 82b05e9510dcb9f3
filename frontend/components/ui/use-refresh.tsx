import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';

/** Pull to refresh, which reads again all that is in view. Browsers have their own. */
export function useRefreshControl() {
  const queries = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  function refresh(): void {
    setRefreshing(true);
    void queries.refetchQueries({ type: 'active' }).finally(() => setRefreshing(false));
  }
  return Platform.OS === 'web' ? undefined : <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}
