import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/tokens';

export function FormSection({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.lg, marginBottom: SPACING.sm },
});
