import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Replaces `hint` while it is set. */
  errorMessage?: string;
}

/** Puts a label above a control, and its hint or error message below it. */
export function Field({
  label,
  isOptional,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">
        {label}
        {isOptional ? (
          <Text variant="bodySmall" color="muted">
            {' '}
            (optional)
          </Text>
        ) : null}
      </Text>
      {children}
      {errorMessage ? (
        <Text variant="caption" color="danger" accessibilityRole="alert" aria-live="polite">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
