import type { WidgetTaskHandler, WidgetTaskHandlerProps } from 'react-native-android-widget';

import { idSchema } from '../../core/schema';
import type { Services } from '../../services/types';
import { getRuntime, type Runtime } from '../../state/runtime';
import { loadApp } from '../../state/startup';
import { appendPendingAction } from '../pendingActions';
import { OPEN_APP_MODEL } from '../widgetModel';
import { syncWidgets } from '../widgetSync';
import { renderAndroidWidget } from './renderAndroidWidget';
import { MARK_PRESENT_ACTION } from './widgetConstants';

/** Pass the same `services` as to `App`, so that the handler and the screens share one runtime. */
export function createWidgetTaskHandler(services: Services): WidgetTaskHandler {
  return async (task) => {
    try {
      await handleWidgetTask(getRuntime(services), task);
    } catch (error) {
      // React Native never reports a rejected task as finished, so it would run until its timeout.
      console.error(`Widget task failed, widgetAction: ${task.widgetAction}`, error);
    }
  };
}

async function handleWidgetTask(runtime: Runtime, task: WidgetTaskHandlerProps): Promise<void> {
  if (task.widgetAction === 'WIDGET_DELETED') return;

  const loadResult = await loadApp(runtime);
  const helperId = getTappedHelperId(task);
  if (loadResult.ok && helperId) await appendPendingAction(runtime, helperId);

  // Publishing redraws every placed widget. One that is never drawn stays transparent.
  const isPublished = await syncWidgets(runtime);
  if (!isPublished) task.renderWidget(renderAndroidWidget(OPEN_APP_MODEL, task.widgetInfo));
}

function getTappedHelperId({
  clickAction,
  clickActionData,
}: WidgetTaskHandlerProps): string | null {
  if (clickAction !== MARK_PRESENT_ACTION) return null;
  return idSchema.safeParse(clickActionData?.helperId).data ?? null;
}
