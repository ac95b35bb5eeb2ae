import { registerRootComponent } from 'expo';

import { App } from './App';
import { createDeviceRepository } from './src/services/createDeviceRepository';
import { createDeviceServices } from './src/services/createDeviceServices';
import { attendanceWidget } from './src/widgets/ios/attendanceWidget';
import { createIosWidgetBridge } from './src/widgets/ios/iosWidgetBridge';

const services = createDeviceServices({
  repository: createDeviceRepository(),
  widgetBridge: createIosWidgetBridge(attendanceWidget),
});

registerRootComponent(() => <App services={services} />);
