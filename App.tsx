import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { OverlayHost } from './src/components/overlays/OverlayHost';
import { ThemeProvider } from './src/components/theme/ThemeProvider';
import { DISPLAY_FONT_FAMILY } from './src/constants/typography';
import { useAppData } from './src/hooks/useAppData';
import { RuntimeContext } from './src/hooks/useRuntime';
import { useStartup } from './src/hooks/useStartup';
import { useTheme } from './src/hooks/useTheme';
import { NAVIGATION_THEMES } from './src/navigation/navigationThemes';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RecoveryScreen } from './src/screens/Recovery';
import type { Services } from './src/services/types';
import { getRuntime } from './src/state/runtime';

const FONTS = {
  [DISPLAY_FONT_FAMILY]: Fredoka_500Medium,
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeContext value={getRuntime(services)}>
            <AppLoader />
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen visible until the fonts and the stored data have loaded or failed. */
function AppLoader(): ReactElement | null {
  const startupStatus = useStartup();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const themePreference = useAppData((data) => data.settings.themePreference);
  const isLoading = startupStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <ThemeProvider preference={themePreference}>
      <ErrorBoundary>
        <AppContent hasStartupFailed={startupStatus === 'failed'} />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function AppContent({ hasStartupFailed }: { hasStartupFailed: boolean }): ReactElement {
  const { colorScheme } = useTheme();
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[colorScheme]}>
      <OverlayHost>{hasStartupFailed ? <RecoveryScreen /> : <RootNavigator />}</OverlayHost>
    </NavigationContainer>
  );
}
