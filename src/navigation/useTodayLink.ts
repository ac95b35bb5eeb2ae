import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { dismissOverlays, useOverlayStack } from '../components/overlays/overlayStack';
import { useRuntime } from '../hooks/useRuntime';
import { selectCurrentDate } from '../state/currentDate';
import { TODAY_URL } from './routes';

/** Handles `TODAY_URL` while the app runs. A cold start opens on Today without it. */
export function useTodayLink(): void {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const overlayStack = useOverlayStack();

  useEffect(() => {
    async function openToday(): Promise<void> {
      if (!(await dismissOverlays(overlayStack))) return;
      selectCurrentDate(runtime);
      // `pop` closes the screens above the tabs. One with unsaved edits asks first.
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }

    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(TODAY_URL)) void openToday();
    });
    return () => subscription.remove();
  }, [navigation, overlayStack, runtime]);
}
