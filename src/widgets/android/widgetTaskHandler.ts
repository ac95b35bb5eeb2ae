import type { WidgetTaskHandler, WidgetTaskHandlerProps } from 'react-native-android-widget';
import { z } from 'zod';

import { idSchema } from '../../core/schema';
import type { Services } from '../../services/types';
import { getRuntime, type Runtime } from '../../state/runtime';
import { loadApp } from '../../state/startup';
import { appendPendingAction } from '../pendingActions';
import { OPEN_APP_MODEL } from '../widgetModel';
import { syncWidgets } from '../widgetSync';
import { renderAndroidWidget } from './renderAndroidWidget';
import { MARK_PRESENT_ACTION } from './widgetConstants';

const tapSchema = z.object({
  helperId: idSchema,
  // Added by the library patch. Android can run the task hours after the tap.
  tapTime: z.coerce.date().optional(),
});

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
  const tap = parseTap(task);
  if (loadResult.ok && tap) await appendPendingAction(runtime, tap.helperId, tap.tapTime);

  // Publishing redraws every placed widget. One that is never drawn stays transparent.
  const isPublished = await syncWidgets(runtime);
  if (!isPublished) task.renderWidget(renderAndroidWidget(OPEN_APP_MODEL, task.widgetInfo));
}

function parseTap({
  clickAction,
  clickActionData,
}: WidgetTaskHandlerProps): z.infer<typeof tapSchema> | null {
  if (clickAction !== MARK_PRESENT_ACTION) return null;
  return tapSchema.safeParse(clickActionData).data ?? null;
}
