import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSession } from '../../app/context';
import { COLORS } from '../../constants/theme';

/** Pull to refresh, which syncs. */
export function useRefresh() {
  const { sync } = useSession();
  const [isRefreshing, setRefreshing] = useState(false);
  function refresh() {
    setRefreshing(true);
    void sync.now().then(() => setRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[COLORS.plum]}
      tintColor={COLORS.plum}
    />
  );
}
