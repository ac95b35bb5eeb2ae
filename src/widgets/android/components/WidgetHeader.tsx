'use no memo';

import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { Palette } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/tokens';
import { TEXT_VARIANTS } from '../../../constants/typography';
import type { AttendanceModel } from '../../widgetModel';
import { WidgetText } from './WidgetText';

export const HEADER_HEIGHT = 22;

interface WidgetHeaderProps {
  model: AttendanceModel;
  colors: Palette;
  caption?: string;
}

/** In a narrow widget the caption shrinks to fit, or the date where there is no caption. */
export function WidgetHeader({ model, colors, caption }: WidgetHeaderProps): JSX.Element {
  return (
    <FlexWidget style={styles.header}>
      {caption ? (
        <WidgetText text={model.dateLabel} variant="captionStrong" color={colors.text} />
      ) : null}
      <FlexWidget style={styles.flexibleColumn}>
        {caption ? (
          <WidgetText
            text={caption}
            variant="footnote"
            color={colors.muted}
            style={styles.caption}
          />
        ) : (
          <WidgetText
            text={model.dateLabel}
            variant="captionStrong"
            color={colors.text}
            style={SHRINKING_TEXT_STYLE}
          />
        )}
      </FlexWidget>
      <WidgetText
        text={model.currencySymbol}
        variant="captionStrong"
        color={colors.primary}
        style={{ ...styles.currency, backgroundColor: colors.tints.primary }}
      />
    </FlexWidget>
  );
}

const SHRINKING_TEXT_STYLE = {
  width: 'match_parent',
  height: TEXT_VARIANTS.captionStrong.lineHeight,
  adjustsFontSizeToFit: true,
} as const;

const styles = {
  header: {
    width: 'match_parent',
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: SPACING.sm,
  },
  flexibleColumn: { width: 0, flex: 1 },
  caption: { ...SHRINKING_TEXT_STYLE, textAlign: 'right' },
  currency: { paddingHorizontal: SPACING.sm, borderRadius: RADIUS.tag },
} as const;
