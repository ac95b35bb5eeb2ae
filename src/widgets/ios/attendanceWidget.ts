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
