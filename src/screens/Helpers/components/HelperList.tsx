import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/fields/SearchField';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { ADD_BUTTON_SIZE, SPACING } from '../../../constants/tokens';
import { listActiveHelpers, searchHelpers } from '../../../core/helpers/helperLists';
import type { Helper } from '../../../core/schema';
import { formatCount } from '../../../core/text';
import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { HelperCard } from './HelperCard';

export function HelperList({ helpers }: { helpers: Helper[] }): ReactElement {
  const [query, setQuery] = useState('');
  const [showsArchived, setShowsArchived] = useState(false);
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlashListRef<Helper>>(null);
  useScrollToTop(listRef);

  const matches = useMemo(() => searchHelpers(helpers, query), [helpers, query]);
  const archivedMatches = matches.filter((helper) => helper.archived);
  // Archived helpers come first, directly under the switch, so that its effect is visible.
  const visibleHelpers = [...(showsArchived ? archivedMatches : []), ...listActiveHelpers(matches)];

  function handleQueryChange(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search helpers" value={query} onChangeText={handleQueryChange} />
      </View>
      <FlashList
        ref={listRef}
        data={visibleHelpers}
        keyExtractor={(helper) => helper.id}
        renderItem={renderHelper}
        ListHeaderComponent={
          <View style={styles.archivedSwitch}>
            <SwitchRow label="Show archived" value={showsArchived} onChange={setShowsArchived} />
          </View>
        }
        ListEmptyComponent={<NoMatchesState archivedCount={archivedMatches.length} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: paddingBottom + ADD_BUTTON_SIZE }}
      />
    </>
  );
}

function renderHelper({ item }: { item: Helper }): ReactElement {
  return <HelperCard helper={item} />;
}

function NoMatchesState({ archivedCount }: { archivedCount: number }): ReactElement {
  if (archivedCount === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No one matches"
        message="Search by name, category or location."
      />
    );
  }
  return (
    <EmptyState
      icon="archive-outline"
      title="Only archived helpers"
      message={`Turn on Show archived to see ${formatCount(archivedCount, 'helper')}.`}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  archivedSwitch: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xs },
});
