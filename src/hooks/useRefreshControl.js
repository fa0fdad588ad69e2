import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from './useColors';

/** Returns the pull-to-refresh element of a scroll view, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function runRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={runRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
