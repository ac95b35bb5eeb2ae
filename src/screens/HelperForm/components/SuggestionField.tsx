import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField, type TextFieldProps } from '../../../components/fields/TextField';
import { FilterChipRow } from '../../../components/FilterChipRow';
import { SPACING } from '../../../constants/tokens';
import { groupHelpersByLocation } from '../../../core/helpers/helperLists';
import { getSearchKey } from '../../../core/text';
import { useHelpers } from '../../../hooks/useAppData';

const PRESET_CATEGORIES = [
  'Housekeeper',
  'Cook',
  'Driver',
  'Gardener',
  'Nanny',
  'Caregiver',
  'Guard',
];

export function CategoryField(fieldProps: TextFieldProps): ReactElement {
  const categories = useHelpers().map((helper) => helper.category);
  return <SuggestionField {...fieldProps} suggestions={[...PRESET_CATEGORIES, ...categories]} />;
}

export function LocationField(fieldProps: TextFieldProps): ReactElement {
  const locations = groupHelpersByLocation(useHelpers()).map((group) => group.location);
  return <SuggestionField {...fieldProps} suggestions={locations} />;
}

interface SuggestionFieldProps extends TextFieldProps {
  /** Duplicates and empty values are ignored. */
  suggestions: readonly (string | null)[];
}

/** A text field above a row of chips that set its value. */
function SuggestionField({ suggestions, ...fieldProps }: SuggestionFieldProps): ReactElement {
  const labelsByKey = new Map<string, string>();
  for (const label of suggestions) {
    if (label && !labelsByKey.has(getSearchKey(label))) labelsByKey.set(getSearchKey(label), label);
  }
  const options = Array.from(labelsByKey.values(), (label) => ({ value: label, label }));
  const selectedLabel = labelsByKey.get(getSearchKey(fieldProps.value)) ?? '';

  return (
    <View style={styles.field}>
      <TextField {...fieldProps} />
      {options.length > 0 ? (
        <FilterChipRow options={options} value={selectedLabel} onChange={fieldProps.onChangeText} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
