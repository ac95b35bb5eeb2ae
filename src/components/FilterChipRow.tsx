import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../constants/tokens';
import { FilterChip } from './FilterChip';
import type { Option, OptionValue } from './option';

interface FilterChipRowProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Expects a parent with the standard gutter, which it cancels to scroll from edge to edge. */
export function FilterChipRow<Value extends OptionValue>({
  options,
  value,
  onChange,
}: FilterChipRowProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <FilterChip
          key={JSON.stringify(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
