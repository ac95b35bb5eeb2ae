// Commands on the ledger of the default helper, for tests without a UI.
import type { ClosePayment } from '../src/core/reports/planClose';
import type { SalaryRecord } from '../src/core/schema';
import { closePeriod, reopenPeriod } from '../src/state/commands/closing';
import type { Runtime } from '../src/state/runtime';
import { HELPER_ID, unwrapResult } from './builders';

export function getLedger(runtime: Runtime) {
  return runtime.dataStore.getState().ledgers.get(HELPER_ID)!;
}

export async function closeDates(
  runtime: Runtime,
  startDate: string,
  endDate: string,
  payment?: ClosePayment,
) {
  return unwrapResult(
    await closePeriod(runtime, { helperId: HELPER_ID, period: { startDate, endDate }, payment }),
  );
}

export async function reopenRecord(
  runtime: Runtime,
  { id, helperId }: SalaryRecord,
  { keepPayments = false } = {},
) {
  unwrapResult(await reopenPeriod(runtime, { helperId, salaryRecordId: id, keepPayments }));
}
