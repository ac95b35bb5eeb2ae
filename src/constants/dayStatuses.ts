import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { DisplayStatus } from '../core/attendance/roster';
import type { Tone } from './colors';

export interface StatusPresentation {
  label: string;
  icon: IoniconsIconName;
  tone: Tone;
}

/** Each status has its own icon shape, so that colour is never the only signal. */
export const STATUS_PRESENTATIONS: Record<DisplayStatus, StatusPresentation> = {
  present: { label: 'Present', icon: 'checkmark-circle', tone: 'success' },
  absent: { label: 'Absent', icon: 'close-circle', tone: 'danger' },
  leave: { label: 'Leave', icon: 'airplane', tone: 'warning' },
  halfDay: { label: 'Half day', icon: 'contrast', tone: 'primary' },
  holiday: { label: 'Holiday', icon: 'star', tone: 'secondary' },
  unmarked: { label: 'Unmarked', icon: 'ellipse-outline', tone: 'muted' },
  weeklyOff: { label: 'Weekly off', icon: 'moon-outline', tone: 'muted' },
  notEmployed: { label: 'Not employed', icon: 'remove', tone: 'muted' },
};
