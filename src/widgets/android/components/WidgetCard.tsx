'use no memo';

import type { JSX, ReactNode } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { Palette } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { OPEN_TODAY_PROPS } from '../widgetConstants';

export const CARD_PADDING = SPACING.md;

interface WidgetCardProps {
  /** The widget is one bitmap, so a screen reader gets only this label and those of the toggles. */
  accessibilityLabel: string;
  colors: Palette;
  style?: FlexWidgetStyle;
  children: ReactNode;
}

/** The root of every widget. A tap outside a toggle opens Today. */
export function WidgetCard({
  accessibilityLabel,
  colors,
  style,
  children,
}: WidgetCardProps): JSX.Element {
  return (
    <FlexWidget
      {...OPEN_TODAY_PROPS}
      accessibilityLabel={accessibilityLabel}
      style={{ ...CARD_STYLE, backgroundColor: colors.surface, ...style }}
    >
      {children}
    </FlexWidget>
  );
}

const CARD_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  padding: CARD_PADDING,
  borderRadius: RADIUS.hero,
};
