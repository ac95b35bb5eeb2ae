import { requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetBridge } from '../../services/types';
import { buildWidgetModel } from '../widgetModel';
import { renderAndroidWidget } from './renderAndroidWidget';
import { WIDGET_NAMES } from './widgetConstants';

export const androidWidgetBridge: WidgetBridge = {
  async publishSnapshot(snapshot) {
    const model = buildWidgetModel(snapshot);
    await Promise.all(
      Object.values(WIDGET_NAMES).map((widgetName) =>
        requestWidgetUpdate({
          widgetName,
          renderWidget: (widgetInfo) => renderAndroidWidget(model, widgetInfo),
        }),
      ),
    );
  },

  // The task handler stores each tap in the repository, so the widget holds none.
  readPendingActions: () => Promise.resolve([]),
};
