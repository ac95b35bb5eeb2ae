import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '../../../components/FilterChip';
import { SPACING } from '../../../constants/tokens';
import type { Helper } from '../../../core/schema';

interface HelperFilterProps {
  helpers: readonly Helper[];
  /** Empty selects everyone. */
  selectedIds: readonly string[];
  onChange: (selectedIds: readonly string[]) => void;
}

/** The chips also serve as the legend of the dot colours. */
export function HelperFilter({ helpers, selectedIds, onChange }: HelperFilterProps): ReactElement {
  function toggleHelper(helperId: string): void {
    onChange(
      selectedIds.includes(helperId)
        ? selectedIds.filter((id) => id !== helperId)
        : [...selectedIds, helperId],
    );
  }

  return (
    <View style={styles.row}>
      <FlashList
        horizontal
        data={helpers}
        keyExtractor={(helper) => helper.id}
        ListHeaderComponent={
          <FilterChip
            label="Everyone"
            isSelected={selectedIds.length === 0}
            onPress={() => onChange([])}
          />
        }
        renderItem={({ item }) => (
          <View style={styles.item}>
            <FilterChip
              label={item.name}
              dotColor={item.color}
              isSelected={selectedIds.includes(item.id)}
              onPress={() => toggleHelper(item.id)}
            />
          </View>
        )}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  content: { paddingHorizontal: SPACING.lg },
  item: { paddingLeft: SPACING.sm },
});
