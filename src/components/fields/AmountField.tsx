import { type ReactElement, useState } from 'react';

import { describeError } from '../../core/messages/describeError';
import { getCurrencySymbol } from '../../core/money/currencies';
import { formatMoney } from '../../core/money/formatMoney';
import { parseAmount } from '../../core/money/parseAmount';
import { useSettings } from '../../hooks/useAppData';
import { useServices } from '../../hooks/useRuntime';
import { joinLabels } from '../joinLabels';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps extends Omit<TextFieldProps, 'keyboardType' | 'leading' | 'multiline'> {
  /** Defaults to the currency in the settings. */
  currency?: string;
}

/** `value` is the typed text. The field shows the amount that `parseAmount` reads from it. */
export function AmountField({
  currency: currencyOverride,
  hint,
  errorMessage,
  onBlur,
  ...fieldProps
}: AmountFieldProps): ReactElement {
  const { locale } = useServices();
  const settings = useSettings();
  const currency = currencyOverride ?? settings.currency;
  const { value } = fieldProps;
  const amount = parseAmount(value, { currency, decimalSeparator: locale.decimalSeparator });

  // Incomplete text such as "1,00,0" is invalid, so a parse error is shown only after a blur.
  const [blurredValue, setBlurredValue] = useState('');
  const isInputComplete = value !== '' && value === blurredValue;
  const parseErrorMessage =
    !amount.ok && isInputComplete ? describeError(amount.error, locale) : undefined;

  function handleBlur(): void {
    setBlurredValue(value);
    onBlur?.();
  }

  return (
    <TextField
      {...fieldProps}
      keyboardType="decimal-pad"
      autoCorrect={false}
      leading={
        <Text color="muted" aria-hidden>
          {getCurrencySymbol(currency)}
        </Text>
      }
      hint={joinLabels([amount.ok && formatMoney(amount.value, currency, locale), hint], ' · ')}
      errorMessage={errorMessage ?? parseErrorMessage}
      onBlur={handleBlur}
    />
  );
}
