import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_HEIGHT } from '../constants/tokens';

/** Returns the bottom padding that keeps scrolled content above the safe area inset and the tab bar. */
export function useBottomPadding(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isInsideTabs ? TAB_BAR_HEIGHT : 0) + SPACING.xxl;
}
