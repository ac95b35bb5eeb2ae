import { DefaultTheme, type Theme } from '@react-navigation/native';

import { type ColorScheme, PALETTES } from '../constants/colors';

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { primary, background, surface, text, border, danger } = PALETTES[colorScheme];
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary, background, card: surface, text, border, notification: danger },
  };
}

export const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};
