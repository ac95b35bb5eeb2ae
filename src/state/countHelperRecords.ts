import { getEmploymentRange } from '../core/helpers/employment';
import { createSuccess, type Result } from '../core/result';
import type { Helper } from '../core/schema';
import { refreshCurrentDate } from './currentDate';
import { readLedger } from './loadData';
import { readMarkedDates } from './readMarkedDates';
import { runQuery } from './runCommand';
import type { Runtime } from './runtime';

export interface HelperRecordCounts {
  entryCount: number;
  adjustmentCount: number;
  salaryRecordCount: number;
  paymentCount: number;
}

/** Counts the records that deleting `helper` would remove. */
export function countHelperRecords(
  runtime: Runtime,
  helper: Helper,
): Promise<Result<HelperRecordCounts>> {
  return runQuery(runtime, async () => {
    const ledger = await readLedger(runtime, helper.id);
    if (!ledger.ok) return ledger;
    const employmentRange = getEmploymentRange(helper, refreshCurrentDate(runtime));
    const markedDates = await readMarkedDates(runtime, helper.id, employmentRange);
    if (!markedDates.ok) return markedDates;

    return createSuccess({
      entryCount: markedDates.value.length,
      adjustmentCount: ledger.value.adjustments.length,
      salaryRecordCount: ledger.value.salaryRecords.length,
      paymentCount: ledger.value.payments.length,
    });
  });
}
