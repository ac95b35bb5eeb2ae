import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ComponentProps, type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../fields/SearchField';
import { BottomSheet } from './BottomSheet';

interface SearchSheetProps<Item> extends Pick<
  ComponentProps<typeof BottomSheet>,
  'title' | 'subtitle' | 'onClose'
> {
  searchLabel: string;
  noMatchesMessage: string;
  findItems: (query: string) => readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A tall sheet with a search field above a virtualised list of the matching items. */
export function SearchSheet<Item>({
  searchLabel,
  noMatchesMessage,
  findItems,
  getItemKey,
  renderItem,
  ...sheetProps
}: SearchSheetProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [query, setQuery] = useState('');

  function handleQueryChange(newQuery: string): void {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <BottomSheet {...sheetProps} layout="list">
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChangeText={handleQueryChange} />
      </View>
      <FlashList
        ref={listRef}
        data={findItems(query)}
        keyExtractor={getItemKey}
        renderItem={({ item }) => renderItem(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title="No matches" message={noMatchesMessage} />
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});
