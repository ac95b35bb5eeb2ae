import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type Palette, PALETTES } from '../constants/colors';
import { useTheme } from './useTheme';

/** Returns a hook for the active palette's style sheet. `createStyles` runs once per palette. */
export function createStyleHook<Styles extends Record<string, ViewStyle | TextStyle>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(PALETTES.light)),
    dark: StyleSheet.create(createStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
