'use no memo';

import type { JSX } from 'react';

import type { Palette } from '../../../constants/colors';
import { SPACING } from '../../../constants/tokens';
import type { MessageModel } from '../../widgetModel';
import { WidgetCard } from './WidgetCard';
import { WidgetIcon } from './WidgetIcon';
import { WidgetText } from './WidgetText';

interface MessageWidgetProps {
  model: MessageModel;
  colors: Palette;
}

export function MessageWidget({
  model: { title, message },
  colors,
}: MessageWidgetProps): JSX.Element {
  return (
    <WidgetCard accessibilityLabel={`${title}. ${message}`} colors={colors} style={styles.card}>
      <WidgetIcon name="people-outline" color={colors.primary} />
      <WidgetText
        text={title}
        variant="label"
        color={colors.text}
        maxLines={2}
        style={styles.text}
      />
      <WidgetText
        text={message}
        variant="footnote"
        color={colors.muted}
        maxLines={2}
        style={styles.text}
      />
    </WidgetCard>
  );
}

const styles = {
  card: { alignItems: 'center', justifyContent: 'center', flexGap: SPACING.xs },
  text: { textAlign: 'center' },
} as const;
