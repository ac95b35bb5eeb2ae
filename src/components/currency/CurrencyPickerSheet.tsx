import type { ReactElement } from 'react';

import { SPACING } from '../../constants/tokens';
import type { Currency } from '../../core/money/currencies';
import { searchCurrencies } from '../../core/money/searchCurrencies';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useServices } from '../../hooks/useRuntime';
import { Icon } from '../Icon';
import { joinLabels } from '../joinLabels';
import { SearchSheet } from '../overlays/SearchSheet';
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
  const preferredCodes = [selectedCode, locale.currencyCode ?? selectedCode];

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
    <SearchSheet
      title="Currency"
      subtitle="Amounts are not converted."
      searchLabel="Search currencies"
      noMatchesMessage="Try a country, a name like rupee, or a code like EUR."
      findItems={(query) => searchCurrencies(query, preferredCodes)}
      getItemKey={({ code }) => code}
      renderItem={renderCurrency}
      onClose={onClose}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { marginHorizontal: SPACING.sm },
  selectedRow: { backgroundColor: colors.tints.primary },
}));
