'use no memo';

import type { JSX } from 'react';
import { PixelRatio } from 'react-native';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import type { HexColor } from '../../../constants/colors';
import {
  FIXED_BOX_MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../../constants/typography';

interface WidgetTextProps {
  text: string;
  variant: Exclude<TextVariant, 'display'>;
  color: HexColor;
  maxLines?: number;
  style?: TextWidgetStyle;
}

export function WidgetText({
  text,
  variant,
  color,
  maxLines = 1,
  style,
}: WidgetTextProps): JSX.Element {
  const { fontSize, fontWeight } = TEXT_VARIANTS[variant];
  // A widget cannot grow or scroll, and the library's own font scaling has no upper limit.
  const fontScale = Math.min(PixelRatio.getFontScale(), FIXED_BOX_MAX_FONT_SCALE);
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate={style?.adjustsFontSizeToFit ? undefined : 'END'}
      allowFontScaling={false}
      style={{ color, fontSize: fontSize * fontScale, fontWeight, ...style }}
    />
  );
}
