import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { AmountTextSchema } from '../../core/money/amountTextSchema';
import type { ClosePayment } from '../../core/reports/planClose';
import { type MinorUnits, type Payment, paymentSchema } from '../../core/schema';

export interface PaymentFormValues {
  mode: 'full' | 'part' | 'later';
  /** The typed text. Only the mode `part` uses it. */
  amount: string;
  details: Pick<Payment, 'paymentMethod' | 'date'>;
}

export type PaymentFormControl = Control<PaymentFormValues, unknown, Required<ClosePayment>>;

export function createPaymentFormSchema(
  amountTextSchema: AmountTextSchema,
  dueAmount: MinorUnits,
): z.ZodType<Required<ClosePayment>, PaymentFormValues> {
  return z
    .custom<PaymentFormValues>()
    .transform(({ mode, amount, details }) => ({
      ...details,
      defaultAmount: mode === 'later' ? 0 : dueAmount,
      // With nothing due the amount field is hidden, so its text must not block the close.
      amount: mode === 'part' && dueAmount > 0 ? amount : null,
    }))
    .pipe(
      paymentSchema.pick({ paymentMethod: true, date: true }).extend({
        defaultAmount: z.int(),
        amount: amountTextSchema.pipe(paymentSchema.shape.amount).nullable(),
      }),
    )
    .transform(({ amount, defaultAmount, ...details }) => ({
      ...details,
      amount: amount ?? defaultAmount,
    }));
}
