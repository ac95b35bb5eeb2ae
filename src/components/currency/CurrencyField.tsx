import type { ReactElement } from 'react';

import { BORDER_WIDTH, SPACING } from '../../constants/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Field } from '../fields/Field';
import { Icon } from '../Icon';
import { CurrencyRow } from './CurrencyRow';
import { useCurrencyPicker } from './useCurrencyPicker';

/** Shows the app's currency inside a form. A choice is saved at once, not with the form. */
export function CurrencyField(): ReactElement {
  const styles = useStyles();
  const { selectedCurrency, openPicker, pickerOverlays } = useCurrencyPicker();
  return (
    <Field label="Currency" hint="For all helpers. You can change it later in Settings.">
      <CurrencyRow
        currency={selectedCurrency}
        accessibilityLabel={`Currency: ${selectedCurrency.code}`}
        trailing={<Icon name="chevron-down" color="muted" />}
        onPress={openPicker}
        style={styles.trigger}
      />
      {pickerOverlays}
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  trigger: { paddingLeft: SPACING.sm, borderWidth: BORDER_WIDTH.thin, borderColor: colors.outline },
}));
