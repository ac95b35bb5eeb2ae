import type { ReactElement } from 'react';

import { useCurrentDate } from '../../hooks/useAppData';
import type { BatchPayment } from '../../state/commands/batchPayment';
import { DateField } from '../fields/DateField';
import { FieldRow } from '../fields/FieldRow';
import { PaymentMethodField } from './PaymentMethodField';

interface BatchPaymentFieldsProps {
  value: BatchPayment;
  onChange: (payment: BatchPayment) => void;
}

/** The method and date that several payments share. */
export function BatchPaymentFields({ value, onChange }: BatchPaymentFieldsProps): ReactElement {
  const currentDate = useCurrentDate();
  return (
    <FieldRow>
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
    </FieldRow>
  );
}
