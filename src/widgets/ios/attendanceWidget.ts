// Xcode also evaluates this module at build time (`initialLayout` in app.config.ts), so that the
// widget has content before the app's first launch.
import { createWidget } from 'expo-widgets';

import { OPEN_APP_MODEL } from '../widgetModel';
import { renderIosWidget } from './renderIosWidget';
import { createWidgetProps } from './widgetProps';

/** Must equal the widget name in app.config.ts. */
const WIDGET_NAME = 'AttendanceWidget';

export const attendanceWidget = createWidget(
  WIDGET_NAME,
  renderIosWidget,
  createWidgetProps(OPEN_APP_MODEL),
);
