import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useRuntime } from '../hooks/useRuntime';
import { selectCurrentDate } from '../state/currentDate';
import { TODAY_URL } from './routes';

/** Handles `TODAY_URL` while the app runs. A cold start opens on Today without it. */
export function useTodayLink(): void {
  const navigation = useNavigation();
  const runtime = useRuntime();

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (!url.startsWith(TODAY_URL)) return;
      selectCurrentDate(runtime);
      // `pop` closes the screens above the tabs. One with unsaved edits asks first.
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    });
    return () => subscription.remove();
  }, [navigation, runtime]);
}
