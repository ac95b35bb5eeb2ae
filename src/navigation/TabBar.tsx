import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { applyAlpha } from '../constants/colors';
import { SPACING, TAB_BAR_HEIGHT } from '../constants/tokens';
import { createStyleHook } from '../hooks/createStyleHook';
import { useTheme } from '../hooks/useTheme';
import type { TabParamList } from './routes';
import { TabButton } from './TabButton';

const TAB_ICONS = {
  Today: 'today',
  Calendar: 'calendar',
  Helpers: 'people',
  Reports: 'document-text',
  Settings: 'cog',
} as const satisfies Record<keyof TabParamList, string>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { background } = useTheme().colors;
  const height = TAB_BAR_HEIGHT + insets.bottom;

  function selectTab(route: { key: string; name: string }): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <LinearGradient
      role="tablist"
      // The fade ends above the buttons, so that scrolled text never shows between them.
      colors={[applyAlpha(background, 'transparent'), background]}
      locations={[0, SPACING.xl / height]}
      style={[styles.bar, { height, paddingBottom: insets.bottom + SPACING.sm }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name as keyof TabParamList];
        return (
          <TabButton
            key={route.key}
            label={route.name}
            icon={isSelected ? icon : `${icon}-outline`}
            isSelected={isSelected}
            onPress={() => selectTab(route)}
          />
        );
      })}
    </LinearGradient>
  );
}

const useStyles = createStyleHook(() => ({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
  },
}));
