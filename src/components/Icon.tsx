import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import type { ForegroundColor } from '../constants/colors';
import { ICON_SIZE } from '../constants/tokens';
import { useTheme } from '../hooks/useTheme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ForegroundColor;
}

/** Hidden from screen readers: the adjacent text or the parent's label carries the meaning. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={ICON_SIZE[size]} color={colors[color]} />;
}
