import type { ReactElement } from 'react';

import { ENGLISH_STRINGS } from '../../core/payslip/languages/english';
import { PAYMENT_METHODS, type PaymentMethod } from '../../core/schema';
import { SelectField } from '../fields/SelectField';

interface PaymentMethodFieldProps {
  value: PaymentMethod;
  onChange: (paymentMethod: PaymentMethod) => void;
}

const METHOD_OPTIONS = PAYMENT_METHODS.map((value) => ({
  value,
  label: ENGLISH_STRINGS.paymentMethods[value],
}));

export function PaymentMethodField({ value, onChange }: PaymentMethodFieldProps): ReactElement {
  return <SelectField label="Paid by" options={METHOD_OPTIONS} value={value} onChange={onChange} />;
}
