import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/tokens';
import type { LocationChips } from '../hooks/useLocationFilter';
import { FilterChipRow } from './FilterChipRow';

/** The chips of `useLocationFilter`, fixed between a tab's header and its content. */
export function LocationFilterBar(locationChips: LocationChips): ReactElement {
  return (
    <View style={styles.bar}>
      <FilterChipRow {...locationChips} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
