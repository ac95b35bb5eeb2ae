import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { Text } from '../Text';

export interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint` while it is set. */
  errorMessage?: string;
}

export interface FieldProps extends FieldMessageProps {
  label: string;
  isOptional?: boolean;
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
      <FieldMessage hint={hint} errorMessage={errorMessage} />
    </View>
  );
}

export function FieldMessage({ hint, errorMessage }: FieldMessageProps): ReactElement | null {
  if (errorMessage) {
    return (
      <Text variant="caption" color="danger" accessibilityRole="alert" aria-live="polite">
        {errorMessage}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="muted">
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
