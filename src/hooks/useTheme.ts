import { createContext, useContext } from 'react';

import { type ColorScheme, type Palette, PALETTES } from '../constants/colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: PALETTES[colorScheme] };
}
