'use no memo';

// The library calls widget components as plain functions. They cannot use hooks, context or
// Fragment, cannot return null, and must not be compiled by the React Compiler.
import type { JSX } from 'react';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import { type Palette, PALETTES } from '../../constants/colors';
import type { WidgetModel } from '../widgetModel';
import { AttendanceWidget } from './components/AttendanceWidget';
import { MessageWidget } from './components/MessageWidget';
import { SummaryWidget } from './components/SummaryWidget';
import { WIDGET_NAMES } from './widgetConstants';

/** Returns both themes. The launcher shows the one that matches the system's. */
export function renderAndroidWidget(
  model: WidgetModel,
  { widgetName, height }: WidgetInfo,
): WidgetRepresentation {
  function renderTheme(colors: Palette): JSX.Element {
    if (model.kind === 'message') return <MessageWidget model={model} colors={colors} />;
    const SizedWidget = widgetName === WIDGET_NAMES.small ? SummaryWidget : AttendanceWidget;
    return <SizedWidget model={model} colors={colors} height={height} />;
  }

  return { light: renderTheme(PALETTES.light), dark: renderTheme(PALETTES.dark) };
}
