import { z } from 'zod';

import { currencySchema, dateSchema, idSchema } from './primitives';

export const PAYMENT_METHODS = ['cash', 'bankTransfer', 'mobilePayment', 'other'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const paymentSchema = z.object({
  id: idSchema,
  helperId: idSchema,
  periodStart: dateSchema,
  periodEnd: dateSchema,
  date: dateSchema,
  // Not bounded by MAX_AMOUNT: a net pay is a multiple of the rate.
  amount: z.int('Enter an amount.').min(1, 'Enter an amount above zero.'),
  currency: currencySchema,
  paymentMethod: z.enum(PAYMENT_METHODS),
});

export type Payment = z.infer<typeof paymentSchema>;
