'use no memo';

import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { Palette } from '../../../constants/colors';
import { SPACING } from '../../../constants/tokens';
import type { AttendanceModel } from '../../widgetModel';
import { WidgetCard } from './WidgetCard';
import { WidgetHeader } from './WidgetHeader';
import { WidgetText } from './WidgetText';

const BAR_HEIGHT = 6;
const COUNT_HEIGHT_RATIO = 0.3;

interface SummaryWidgetProps {
  model: AttendanceModel;
  colors: Palette;
  /** In dp, as the launcher reports it. */
  height: number;
}

/** The small widget. */
export function SummaryWidget({ model, colors, height }: SummaryWidgetProps): JSX.Element {
  const { dateLabel, presentCount, helperCount } = model;
  const countText = `${presentCount} of ${helperCount}`;
  const countColor = presentCount > 0 ? colors.success : colors.muted;
  return (
    <WidgetCard accessibilityLabel={`${dateLabel}, ${countText} present`} colors={colors}>
      <WidgetHeader model={model} colors={colors} />
      <FlexWidget style={styles.body}>
        <WidgetText
          text={countText}
          variant="figure"
          color={countColor}
          style={{ ...styles.count, height: height * COUNT_HEIGHT_RATIO }}
        />
        <WidgetText text="present" variant="caption" color={colors.muted} />
      </FlexWidget>
      <FlexWidget style={{ ...styles.track, backgroundColor: colors.border }}>
        <FlexWidget
          style={{ ...styles.segment, flex: presentCount, backgroundColor: colors.success }}
        />
        <FlexWidget style={{ ...styles.segment, flex: helperCount - presentCount }} />
      </FlexWidget>
    </WidgetCard>
  );
}

const styles = {
  body: {
    width: 'match_parent',
    height: 0,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { width: 'match_parent', textAlign: 'center', adjustsFontSizeToFit: true },
  track: {
    width: 'match_parent',
    flexDirection: 'row',
    borderRadius: BAR_HEIGHT / 2,
    marginBottom: SPACING.xs,
  },
  segment: { width: 0, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
} as const;
