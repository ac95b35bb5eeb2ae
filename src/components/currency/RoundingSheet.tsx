import type { ReactElement } from 'react';

import { AMOUNT_KIND_LABELS } from '../../core/messages/moneyMessages';
import { getCurrencyExponent } from '../../core/money/currencies';
import type { RoundedAmount } from '../../core/money/planCurrencyChange';
import { formatCount } from '../../core/text';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { Button } from '../Button';
import { LabelValueRow } from '../LabelValueRow';
import { BottomSheet } from '../overlays/BottomSheet';
import { Text } from '../Text';

export interface PendingCurrencyChange {
  currency: string;
  roundedAmounts: RoundedAmount[];
}

interface RoundingSheetProps extends PendingCurrencyChange {
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

const MAX_ROW_COUNT = 50;

export function RoundingSheet({
  currency,
  roundedAmounts,
  onConfirm,
  onClose,
}: RoundingSheetProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const exponent = getCurrencyExponent(currency);
  const explanation = `${currency} has ${exponent === 0 ? 'no' : exponent} decimals. Changing back won't undo the rounding.`;
  const hiddenRowCount = roundedAmounts.length - MAX_ROW_COUNT;
  return (
    <BottomSheet
      title={`Round ${formatCount(roundedAmounts.length, 'amount')}?`}
      onClose={onClose}
      footer={
        <>
          <Button label={`Round and use ${currency}`} onPress={onConfirm} />
          <Button label="Cancel" variant="cancel" onPress={onClose} />
        </>
      }
    >
      <Text variant="bodySmall" color="muted">
        {explanation}
      </Text>
      {roundedAmounts
        .slice(0, MAX_ROW_COUNT)
        .map(({ helperName, amountKind, amount, newAmount }, index) => (
          <LabelValueRow
            key={index}
            label={`${helperName}'s ${AMOUNT_KIND_LABELS[amountKind]}`}
            value={formatMoney(newAmount, currency)}
            caption={`Rounded from ${formatMoney(amount)}`}
          />
        ))}
      {hiddenRowCount > 0 ? <Text color="muted">And {hiddenRowCount} more.</Text> : null}
    </BottomSheet>
  );
}
