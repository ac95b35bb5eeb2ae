// react-native-android-widget reads its native module on import, so import this file before it.
import { NativeModules } from 'react-native';

export const androidWidgetModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };

NativeModules.AndroidWidget = androidWidgetModule;
