import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/tokens';

/** The distance from the screen's bottom edge to the tab bar or to a footer's buttons. */
export function useBottomMargin(): number {
  const { bottom } = useSafeAreaInsets();
  // Android's inset ends at the navigation bar; the iOS inset already includes a margin.
  const margin = Platform.OS === 'android' ? bottom + spacing.sm : bottom - spacing.sm;
  return Math.max(margin, spacing.md);
}

/** The bottom padding that keeps a tab screen's content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomMargin() + sizes.tabBar + spacing.md;
}
