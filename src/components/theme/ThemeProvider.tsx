import { Ionicons } from '@react-native-vector-icons/ionicons';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ComponentProps, type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { PALETTES } from '../../constants/colors';
import type { ThemePreference } from '../../core/schema';
import { ColorSchemeContext } from '../../hooks/useTheme';
import type { IconName } from '../Icon';
import { PAPER_THEMES } from './paperTheme';
import { ThemeFade } from './ThemeFade';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons aria-hidden name={name as IconName} color={color} size={size} />
  ),
};

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemColorScheme : preference;

  // The native root view is visible behind the keyboard and during screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={PAPER_THEMES[colorScheme]} settings={PAPER_SETTINGS}>
        {children}
        <ThemeFade />
      </PaperProvider>
    </ColorSchemeContext>
  );
}
