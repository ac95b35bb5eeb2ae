import type { Widget, WidgetTimelineEntry } from 'expo-widgets';

import { getStartOfDay, listDates, shiftDate } from '../../core/dates/calendar';
import type { WidgetSnapshot } from '../../core/schema';
import type { WidgetBridge } from '../../services/types';
import { buildWidgetModel, OPEN_APP_MODEL } from '../widgetModel';
import { createWidgetProps, type WidgetProps } from './widgetProps';

/** How long the widget works without the app. WidgetKit renders every entry again after each tap. */
const TIMELINE_DAY_COUNT = 21;

export function createIosWidgetBridge(
  widget: Pick<Widget<WidgetProps>, 'getTimeline' | 'updateTimeline'>,
): WidgetBridge {
  return {
    async publishSnapshot(snapshot) {
      widget.updateTimeline(buildTimeline(snapshot));
    },

    // A tap is stored only in the entry that was on screen, which can be one of an earlier day.
    async readPendingActions() {
      const timeline = await widget.getTimeline();
      return timeline.flatMap((entry) => entry.props.pendingActions);
    },
  };
}

/** Returns one entry per local midnight. The last one asks the user to open the app. */
function buildTimeline(snapshot: WidgetSnapshot): WidgetTimelineEntry<WidgetProps>[] {
  const expiryDate = shiftDate(snapshot.date, TIMELINE_DAY_COUNT);
  return listDates({ startDate: snapshot.date, endDate: expiryDate }).map((date) => ({
    date: getStartOfDay(date),
    props: createWidgetProps(date < expiryDate ? buildWidgetModel(snapshot, date) : OPEN_APP_MODEL),
  }));
}
