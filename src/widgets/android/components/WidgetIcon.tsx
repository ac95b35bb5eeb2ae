'use no memo';

import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';
import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { JSX } from 'react';
import { TextWidget } from 'react-native-android-widget';

import type { HexColor } from '../../../constants/colors';
import { ICON_SIZE } from '../../../constants/tokens';

/** The base name of the font file that app.config.ts copies for the widgets. */
const ICON_FONT_FAMILY = 'Ionicons';

interface WidgetIconProps {
  name: IoniconsIconName;
  color: HexColor;
}

/** Drawn as text, because the library's IconWidget always grows with the system font scale. */
export function WidgetIcon({ name, color }: WidgetIconProps): JSX.Element {
  return (
    <TextWidget
      text={String.fromCodePoint(glyphMap[name])}
      allowFontScaling={false}
      style={{ color, fontFamily: ICON_FONT_FAMILY, fontSize: ICON_SIZE.xl }}
    />
  );
}
