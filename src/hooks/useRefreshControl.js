import { RefreshControl } from 'react-native';
import { useTheme } from '../theme';
import { useRefresh } from './useRefresh';

/** The `refreshControl` of a scroll view: pulling down pulls the server's changes. */
export function useRefreshControl() {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textMuted}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
