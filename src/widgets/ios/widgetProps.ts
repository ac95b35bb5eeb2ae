import type { ImageProps } from '@expo/ui/swift-ui';

import { PALETTES } from '../../constants/colors';
import { STATUS_PRESENTATIONS } from '../../constants/dayStatuses';
import { ICON_SIZE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/tokens';
import { PRESENT_STATUSES } from '../../core/attendance/roster';
import type { DayStatus, PendingAction } from '../../core/schema';
import { TODAY_URL } from '../../navigation/routes';
import type { WidgetModel } from '../widgetModel';

/** The SF Symbols closest to the app's icons, whose font the widget extension does not contain. */
const STATUS_SYMBOLS: Record<DayStatus, NonNullable<ImageProps['systemName']>> = {
  present: 'checkmark.circle.fill',
  absent: 'xmark.circle.fill',
  leave: 'airplane',
  halfDay: 'circle.lefthalf.filled',
  holiday: 'star.fill',
  unmarked: 'circle',
};

/** The layout cannot read module constants, so it receives them as props. */
const LAYOUT_CONSTANTS = {
  ICON_SIZE,
  MIN_TOUCH_SIZE,
  PALETTES,
  PRESENT_STATUSES,
  RADIUS,
  SPACING,
  STATUS_PRESENTATIONS,
  STATUS_SYMBOLS,
  TODAY_URL,
};

/** The props of one timeline entry. UserDefaults stores them, so no value may be null or undefined. */
export interface WidgetProps {
  model: WidgetModel;
  /** The taps made while this entry was on screen. */
  pendingActions: PendingAction[];
  constants: typeof LAYOUT_CONSTANTS;
}

export function createWidgetProps(model: WidgetModel): WidgetProps {
  return { model, pendingActions: [], constants: LAYOUT_CONSTANTS };
}
