import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type ColorScheme, type Palette, PALETTES } from '../../constants/colors';

function createPaperTheme(baseTheme: MD3Theme, colors: Palette): MD3Theme {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.scrim,
      // Snackbar draws with the inverse colours.
      inverseSurface: colors.surface,
      inverseOnSurface: colors.text,
      inversePrimary: colors.primary,
    },
  };
}

export const PAPER_THEMES: Record<ColorScheme, MD3Theme> = {
  light: createPaperTheme(MD3LightTheme, PALETTES.light),
  dark: createPaperTheme(MD3DarkTheme, PALETTES.dark),
};
