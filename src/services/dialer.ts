import { Linking, Platform } from 'react-native';

import { callDevice } from './callDevice';
import type { Dialer } from './types';

async function openIosDialer(url: string): Promise<void> {
  if (!(await Linking.canOpenURL(url))) throw new Error('no application handles the tel scheme');
  // openURL also rejects when the user cancels the call prompt, which is not a failure.
  await Linking.openURL(url).catch(() => undefined);
}

// On Android 11 and later, canOpenURL can be false although a dialer is installed.
async function openAndroidDialer(url: string): Promise<void> {
  await Linking.openURL(url);
}

const openDialer = Platform.OS === 'ios' ? openIosDialer : openAndroidDialer;

export const dialer: Dialer = {
  callNumber: (phone) =>
    callDevice({ code: 'dialerUnavailable' }, () => openDialer(`tel:${phone}`)),
};
