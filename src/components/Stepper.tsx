import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface StepperProps {
  title: string;
  /** Completes the arrows' labels: "month" gives "Previous month" and "Next month". */
  unit: string;
  onStep: (offset: -1 | 1) => void;
  hasPrevious?: boolean;
  hasNext?: boolean;
  titleAction?: { label: string; onPress: () => void };
}

/** A title between a previous and a next arrow. */
export function Stepper({
  title,
  unit,
  onStep,
  hasPrevious = true,
  hasNext = true,
  titleAction,
}: StepperProps): ReactElement {
  const titleText = (
    <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.titleText}>
      {title}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {titleAction ? (
        <Pressable
          accessibilityLabel={`${title}, ${titleAction.label}`}
          onPress={titleAction.onPress}
          style={styles.title}
        >
          {titleText}
          <Icon name="chevron-down" size="xs" color="muted" />
        </Pressable>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      <IconButton
        icon="chevron-forward"
        accessibilityLabel={`Next ${unit}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  titleText: { flexShrink: 1 },
});
