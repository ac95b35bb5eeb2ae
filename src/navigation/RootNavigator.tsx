import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AdjustmentsScreen } from '../screens/Adjustments';
import { BatchCloseScreen } from '../screens/BatchClose';
import { ClosePeriodScreen } from '../screens/ClosePeriod';
import { HelperDetailScreen } from '../screens/HelperDetail';
import { HelperFormScreen } from '../screens/HelperForm';
import { SalaryRecordScreen } from '../screens/SalaryRecord';
import { SavedRecordsScreen } from '../screens/SavedRecords';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useTodayLink } from './useTodayLink';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'slide_from_right',
  // iOS 26 otherwise goes back on a swipe anywhere, which overrides the month grid's own swipe.
  fullScreenGestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  useTodayLink();

  // Every screen is a card: on iOS a native modal would cover the sheets, dialogs and toast.
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="HelperForm" component={HelperFormScreen} />
      <Stack.Screen name="HelperDetail" component={HelperDetailScreen} />
      <Stack.Screen name="Adjustments" component={AdjustmentsScreen} />
      <Stack.Screen name="ClosePeriod" component={ClosePeriodScreen} />
      <Stack.Screen name="SalaryRecord" component={SalaryRecordScreen} />
      <Stack.Screen name="BatchClose" component={BatchCloseScreen} />
      <Stack.Screen name="SavedRecords" component={SavedRecordsScreen} />
    </Stack.Navigator>
  );
}
