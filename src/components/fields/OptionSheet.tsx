import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { getSearchKey } from '../../core/text';
import { EmptyState } from '../EmptyState';
import { joinLabels } from '../joinLabels';
import type { Option, OptionValue } from '../option';
import { BottomSheet } from '../overlays/BottomSheet';
import { MAX_SHORT_LIST_LENGTH } from '../overlays/ListSheet';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';

export interface SelectOption<Value extends OptionValue> extends Option<Value> {
  caption?: string;
  dotColor?: string;
}

interface OptionSheetProps<Value extends OptionValue> {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A long list is virtualised and gets a search field. */
export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');

  function selectOption(option: SelectOption<Value>): void {
    onClose();
    onChange(option.value);
  }

  function renderOption(option: SelectOption<Value>): ReactElement {
    return (
      <OptionRow
        {...option}
        isSelected={option.value === value}
        onPress={() => selectOption(option)}
      />
    );
  }

  if (options.length <= MAX_SHORT_LIST_LENGTH) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <View style={styles.shortList}>
          {options.map((option) => (
            <View key={JSON.stringify(option.value)}>{renderOption(option)}</View>
          ))}
        </View>
      </BottomSheet>
    );
  }

  const searchKey = getSearchKey(query);
  const matchingOptions = options.filter(({ label, caption }) =>
    getSearchKey(joinLabels([label, caption], ' ')).includes(searchKey),
  );
  return (
    <BottomSheet title={title} onClose={onClose} layout="list">
      <View style={styles.search}>
        <SearchField label="Search" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matchingOptions}
        keyExtractor={(option) => JSON.stringify(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No matches"
            message="Check the spelling or try fewer letters."
          />
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  shortList: { marginHorizontal: -SPACING.xl },
  search: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});
