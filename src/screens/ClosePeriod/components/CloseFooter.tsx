import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ShareSheet } from '../../../components/salary/ShareSheet';
import { Text } from '../../../components/Text';
import { FIXED_BOX_MAX_FONT_SCALE } from '../../../constants/typography';
import { ENGLISH_STRINGS } from '../../../core/payslip/languages/english';
import type { OpenReportItem } from '../../../core/reports/calculateReport';
import type { ClosePayment } from '../../../core/reports/planClose';
import type { MinorUnits } from '../../../core/schema';
import { useAmountInput } from '../../../hooks/useAmountInput';
import { useDoubleTapDelay } from '../../../hooks/useDoubleTapDelay';
import { type MoneyFormatter, useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { createPaymentFormSchema, type PaymentFormControl } from '../paymentForm';

interface CloseFooterProps {
  item: OpenReportItem;
  paymentControl: PaymentFormControl;
  onSubmit: () => Promise<void>;
}

/** `payment` is undefined while the typed amount is invalid. */
function describePayment(
  payment: Required<ClosePayment> | undefined,
  dueAmount: MinorUnits,
  formatMoney: MoneyFormatter,
): string {
  if (dueAmount === 0) return 'Nothing to pay';
  if (!payment || payment.amount > dueAmount)
    return `Enter how much of ${formatMoney(dueAmount)} you paid`;
  const remainderText = `${formatMoney(dueAmount - payment.amount)} stays due`;
  if (payment.amount === 0) return remainderText;
  const methodText = ENGLISH_STRINGS.paymentMethods[payment.paymentMethod];
  return `Records ${formatMoney(payment.amount)} as paid · ${payment.amount < dueAmount ? remainderText : methodText}`;
}

/** States the payment beside the button, because the payment fields can be scrolled out of view. */
export function CloseFooter({ item, paymentControl, onSubmit }: CloseFooterProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { amountTextSchema } = useAmountInput();
  const isDelayed = useDoubleTapDelay();
  const [isSharing, setIsSharing] = useState(false);
  const { dueAmount } = item.paymentStatus;
  const paymentValues = useWatch({ control: paymentControl });
  const payment = createPaymentFormSchema(amountTextSchema, dueAmount).safeParse(
    paymentValues,
  ).data;
  return (
    <>
      <Text
        variant="caption"
        color="muted"
        align="center"
        maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
      >
        {describePayment(payment, dueAmount, formatMoney)}
      </Text>
      <ButtonRow>
        <Button
          label="Share"
          icon="share-outline"
          variant="secondary"
          onPress={() => setIsSharing(true)}
        />
        <Button label="Close & save" disabled={isDelayed} onPress={onSubmit} />
      </ButtonRow>
      {isSharing ? <ShareSheet sources={[item]} onClose={() => setIsSharing(false)} /> : null}
    </>
  );
}
