'use no memo';

import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { Palette } from '../../../constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/tokens';
import { splitIntoChunks } from '../../../core/collections';
import type { AttendanceModel, WidgetHelper } from '../../widgetModel';
import { HelperTile } from './HelperTile';
import { CARD_PADDING, WidgetCard } from './WidgetCard';
import { HEADER_HEIGHT, WidgetHeader } from './WidgetHeader';

const TILE_GAP = SPACING.xs;

interface AttendanceWidgetProps {
  model: AttendanceModel;
  colors: Palette;
  /** In dp, as the launcher reports it. */
  height: number;
}

/** The medium widget. */
export function AttendanceWidget({ model, colors, height }: AttendanceWidgetProps): JSX.Element {
  const { dateLabel, presentCount, helperCount, hiddenHelperCount } = model;
  const moreText = hiddenHelperCount > 0 ? ` · +${hiddenHelperCount} more` : '';
  const caption = `${presentCount} of ${helperCount} present${moreText}`;
  return (
    <WidgetCard accessibilityLabel={`${dateLabel}, ${caption}`} colors={colors} style={styles.card}>
      <WidgetHeader model={model} colors={colors} caption={caption} />
      {splitIntoRows(model.visibleHelpers, height).map((rowHelpers, rowIndex) => (
        <FlexWidget key={rowIndex} style={styles.row}>
          {rowHelpers.map((helper) => (
            <HelperTile key={helper.id} helper={helper} colors={colors} />
          ))}
        </FlexWidget>
      ))}
    </WidgetCard>
  );
}

/** Uses one column when that leaves every toggle its full touch size, and two otherwise. */
function splitIntoRows(helpers: readonly WidgetHelper[], widgetHeight: number): WidgetHelper[][] {
  const availableHeight = widgetHeight - 2 * CARD_PADDING - HEADER_HEIGHT;
  const singleColumnHeight = helpers.length * (MIN_TOUCH_SIZE + TILE_GAP);
  return splitIntoChunks(helpers, singleColumnHeight <= availableHeight ? 1 : 2);
}

const styles = {
  card: { flexGap: TILE_GAP },
  row: { width: 'match_parent', height: 0, flex: 1, flexDirection: 'row', flexGap: TILE_GAP },
} as const;
