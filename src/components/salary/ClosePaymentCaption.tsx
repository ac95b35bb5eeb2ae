import type { ReactElement } from 'react';

import { FIXED_BOX_MAX_FONT_SCALE } from '../../constants/typography';
import { ENGLISH_STRINGS } from '../../core/payslip/languages/english';
import type { ClosePayment } from '../../core/reports/planClose';
import type { MinorUnits } from '../../core/schema';
import { type MoneyFormatter, useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { Text } from '../Text';

interface ClosePaymentCaptionProps {
  /** Undefined while the typed amount is invalid. */
  payment: Required<ClosePayment> | undefined;
  dueAmount: MinorUnits;
}

function describePayment(
  { payment, dueAmount }: ClosePaymentCaptionProps,
  formatMoney: MoneyFormatter,
): string {
  if (dueAmount === 0) return 'Nothing to pay';
  if (!payment || payment.amount > dueAmount) {
    return `Enter how much of ${formatMoney(dueAmount)} you paid`;
  }
  const remainderText = `${formatMoney(dueAmount - payment.amount)} stays due`;
  if (payment.amount === 0) return remainderText;
  const methodText = ENGLISH_STRINGS.paymentMethods[payment.paymentMethod];
  const detailText = payment.amount < dueAmount ? remainderText : methodText;
  return `Records ${formatMoney(payment.amount)} as paid · ${detailText}`;
}

/** States the payment beside the close button, because its fields can be scrolled out of view. */
export function ClosePaymentCaption(props: ClosePaymentCaptionProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <Text
      variant="caption"
      color="muted"
      align="center"
      maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
    >
      {describePayment(props, formatMoney)}
    </Text>
  );
}
