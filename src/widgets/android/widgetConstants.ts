import type { ClickActionProps } from 'react-native-android-widget';

import { TODAY_URL } from '../../navigation/routes';

/** Must equal the widget names in app.config.ts. */
export const WIDGET_NAMES = { small: 'SummaryWidget', medium: 'AttendanceWidget' } as const;

export const MARK_PRESENT_ACTION = 'MARK_PRESENT';

/** The library opens the link natively, without calling the task handler. */
export const OPEN_TODAY_PROPS: ClickActionProps = {
  clickAction: 'OPEN_URI',
  clickActionData: { uri: TODAY_URL },
};
