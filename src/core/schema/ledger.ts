import { z } from 'zod';

import { adjustmentSchema } from './adjustment';
import { paymentSchema } from './payment';
import { idSchema } from './primitives';
import { salaryRecordSummarySchema } from './salaryRecord';

/** One helper's money history. */
export const ledgerSchema = z.object({
  helperId: idSchema,
  /** In creation order. */
  adjustments: z.array(adjustmentSchema),
  /** In creation order. */
  payments: z.array(paymentSchema),
  /** In `periodStart` order. */
  salaryRecords: z.array(salaryRecordSummarySchema),
});

export type Ledger = z.infer<typeof ledgerSchema>;
