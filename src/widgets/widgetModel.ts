// What the widgets of both platforms draw. The iOS timeline stores it, so no value may be null.
import { PRESENT_STATUSES } from '../core/attendance/roster';
import { formatDate } from '../core/dates/formatDate';
import type { IsoDate, WidgetSnapshot } from '../core/schema';

const MAX_VISIBLE_HELPER_COUNT = 4;

export type WidgetHelper = WidgetSnapshot['helpers'][number];

export interface AttendanceModel {
  kind: 'attendance';
  date: IsoDate;
  dateLabel: string;
  currencySymbol: string;
  presentCount: number;
  helperCount: number;
  visibleHelpers: WidgetHelper[];
  hiddenHelperCount: number;
}

export interface MessageModel {
  kind: 'message';
  title: string;
  message: string;
}

export type WidgetModel = AttendanceModel | MessageModel;

const NO_HELPERS_MODEL: MessageModel = {
  kind: 'message',
  title: 'No helpers yet',
  message: 'Tap to add one.',
};

/** Shown when no current snapshot is available. */
export const OPEN_APP_MODEL: MessageModel = {
  kind: 'message',
  title: 'Open Wagenest',
  message: 'Tap to see today’s attendance.',
};

/** The snapshot's statuses hold for its own date only: on any other `date`, everyone is unmarked. */
export function buildWidgetModel(snapshot: WidgetSnapshot, date = snapshot.date): WidgetModel {
  const { helpers, currencySymbol } = snapshot;
  if (helpers.length === 0) return NO_HELPERS_MODEL;

  const isSnapshotDate = date === snapshot.date;
  const presentHelpers = helpers.filter(({ status }) => PRESENT_STATUSES.includes(status));
  const visibleHelpers = helpers
    .slice(0, MAX_VISIBLE_HELPER_COUNT)
    .map((helper): WidgetHelper => (isSnapshotDate ? helper : { ...helper, status: 'unmarked' }));
  return {
    kind: 'attendance',
    date,
    dateLabel: formatDate(date, 'weekdayDayMonth'),
    currencySymbol,
    presentCount: isSnapshotDate ? presentHelpers.length : 0,
    helperCount: helpers.length,
    visibleHelpers,
    hiddenHelperCount: helpers.length - visibleHelpers.length,
  };
}
