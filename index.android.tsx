import { registerRootComponent } from 'expo';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { App } from './App';
import { createDeviceRepository } from './src/services/createDeviceRepository';
import { createDeviceServices } from './src/services/createDeviceServices';
import { androidWidgetBridge } from './src/widgets/android/androidWidgetBridge';
import { createWidgetTaskHandler } from './src/widgets/android/widgetTaskHandler';

const services = createDeviceServices({
  repository: createDeviceRepository(),
  widgetBridge: androidWidgetBridge,
});

registerWidgetTaskHandler(createWidgetTaskHandler(services));
registerRootComponent(() => <App services={services} />);
