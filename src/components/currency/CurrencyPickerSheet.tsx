import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import type { Currency } from '../../core/money/currencies';
import { searchCurrencies } from '../../core/money/searchCurrencies';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useServices } from '../../hooks/useRuntime';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../fields/SearchField';
import { Icon } from '../Icon';
import { joinLabels } from '../joinLabels';
import { BottomSheet } from '../overlays/BottomSheet';
import { CurrencyRow } from './CurrencyRow';

interface CurrencyPickerSheetProps {
  selectedCode: string;
  onSelect: (code: string) => void;
  onClose: () => void;
}

export function CurrencyPickerSheet({
  selectedCode,
  onSelect,
  onClose,
}: CurrencyPickerSheetProps): ReactElement {
  const styles = useStyles();
  const { locale } = useServices();
  const listRef = useRef<FlashListRef<Currency>>(null);
  const [query, setQuery] = useState('');

  function handleQueryChange(newQuery: string): void {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderCurrency(currency: Currency): ReactElement {
    const isSelected = currency.code === selectedCode;
    return (
      <CurrencyRow
        currency={currency}
        accessibilityRole="radio"
        accessibilityLabel={joinLabels([currency.code, currency.name])}
        aria-checked={isSelected}
        trailing={isSelected ? <Icon name="checkmark" color="primary" /> : null}
        onPress={() => onSelect(currency.code)}
        style={[styles.row, isSelected && styles.selectedRow]}
      />
    );
  }

  return (
    <BottomSheet
      title="Currency"
      subtitle="Amounts are not converted."
      layout="list"
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField label="Search currencies" value={query} onChangeText={handleQueryChange} />
      </View>
      <FlashList
        ref={listRef}
        data={searchCurrencies(query, [selectedCode, locale.currencyCode ?? selectedCode])}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => renderCurrency(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No matches"
            message="Try a country, a name like rupee, or a code like EUR."
          />
        }
      />
    </BottomSheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  search: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
  row: { marginHorizontal: SPACING.sm },
  selectedRow: { backgroundColor: colors.tints.primary },
}));
