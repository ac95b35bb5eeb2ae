import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ClosePaymentCaption } from '../../../components/salary/ClosePaymentCaption';
import { ShareSheet } from '../../../components/salary/ShareSheet';
import type { OpenReportItem } from '../../../core/reports/calculateReport';
import { useAmountInput } from '../../../hooks/useAmountInput';
import { useDoubleTapDelay } from '../../../hooks/useDoubleTapDelay';
import { createPaymentFormSchema, type PaymentFormControl } from '../paymentForm';

interface CloseFooterProps {
  item: OpenReportItem;
  paymentControl: PaymentFormControl;
  onSubmit: () => Promise<void>;
}

export function CloseFooter({ item, paymentControl, onSubmit }: CloseFooterProps): ReactElement {
  const { amountTextSchema } = useAmountInput();
  const isDelayed = useDoubleTapDelay();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const { dueAmount } = item.paymentStatus;
  const paymentValues = useWatch({ control: paymentControl });
  const formSchema = createPaymentFormSchema(amountTextSchema, dueAmount);
  const payment = formSchema.safeParse(paymentValues).data;
  return (
    <>
      <ClosePaymentCaption payment={payment} dueAmount={dueAmount} />
      <ButtonRow>
        <Button
          label="Share"
          icon="share-outline"
          variant="secondary"
          onPress={() => setIsShareSheetOpen(true)}
        />
        <Button label="Close & save" disabled={isDelayed} onPress={onSubmit} />
      </ButtonRow>
      {isShareSheetOpen ? (
        <ShareSheet sources={[item]} onClose={() => setIsShareSheetOpen(false)} />
      ) : null}
    </>
  );
}
