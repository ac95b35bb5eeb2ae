'use no memo';

import type { JSX } from 'react';
import { type ClickActionProps, FlexWidget } from 'react-native-android-widget';

import type { HexColor, Palette } from '../../../constants/colors';
import { STATUS_PRESENTATIONS } from '../../../constants/dayStatuses';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/tokens';
import type { WidgetHelper } from '../../widgetModel';
import { MARK_PRESENT_ACTION, OPEN_TODAY_PROPS } from '../widgetConstants';
import { WidgetIcon } from './WidgetIcon';
import { WidgetText } from './WidgetText';

const DOT_SIZE = 8;

interface HelperTileProps {
  helper: WidgetHelper;
  colors: Palette;
}

export function HelperTile({ helper, colors }: HelperTileProps): JSX.Element {
  const { label, icon, tone } = STATUS_PRESENTATIONS[helper.status];
  return (
    <FlexWidget style={{ ...styles.tile, backgroundColor: colors.tints[tone] }}>
      <FlexWidget style={styles.texts}>
        <WidgetText text={helper.name} variant="label" color={colors.text} />
        <FlexWidget style={styles.status}>
          <FlexWidget style={{ ...styles.dot, backgroundColor: helper.color as HexColor }} />
          <WidgetText text={label} variant="footnote" color={colors[tone]} />
        </FlexWidget>
      </FlexWidget>
      <FlexWidget {...getToggleProps(helper)} style={styles.toggle}>
        <WidgetIcon name={icon} color={colors[tone]} />
      </FlexWidget>
    </FlexWidget>
  );
}

/** A toggle only sets "present", so a repeated tap is harmless. Corrections are made on Today. */
function getToggleProps({ id, name, status }: WidgetHelper): ClickActionProps {
  const description = `${name}, ${STATUS_PRESENTATIONS[status].label}`;
  if (status === 'present') {
    return { ...OPEN_TODAY_PROPS, accessibilityLabel: `${description}. Open Today` };
  }
  return {
    clickAction: MARK_PRESENT_ACTION,
    clickActionData: { helperId: id },
    accessibilityLabel: `${description}. Mark present`,
  };
}

const styles = {
  tile: {
    width: 0,
    flex: 1,
    height: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  texts: { width: 0, flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', flexGap: SPACING.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
} as const;
