import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';

/** Zero inside a tab, where the tab bar already covers the home indicator. */
export function useBottomInset() {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInTab ? 0 : bottom;
}

/** The `contentContainerStyle` of a list that fills a `Screen`. */
export function useListContentStyle({ hasAddButton = false } = {}) {
  const addButtonClearance = hasAddButton ? sizes.addButton + spacing.lg : 0;
  const paddingBottom = useBottomInset() + spacing.lg + addButtonClearance;
  return { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom };
}
