import type { ReactElement } from 'react';

import { SPACING } from '../../constants/tokens';
import { useCurrentDate } from '../../hooks/useAppData';
import type { BatchPayment } from '../../state/commands/batchPayment';
import { DateField } from '../fields/DateField';
import { TwoColumnRow } from '../TwoColumnRow';
import { PaymentMethodField } from './PaymentMethodField';

interface BatchPaymentFieldsProps {
  value: BatchPayment;
  onChange: (payment: BatchPayment) => void;
}

/** The method and date of one payment, or of every payment in a batch. */
export function PaymentDetailsFields({ value, onChange }: BatchPaymentFieldsProps): ReactElement {
  const currentDate = useCurrentDate();
  return (
    <TwoColumnRow gap={SPACING.md}>
      <PaymentMethodField
        value={value.paymentMethod}
        onChange={(paymentMethod) => onChange({ ...value, paymentMethod })}
      />
      <DateField
        label="Paid on"
        value={value.date}
        maxDate={currentDate}
        onChange={(date) => onChange({ ...value, date })}
      />
    </TwoColumnRow>
  );
}
