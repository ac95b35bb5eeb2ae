import { getPeriodContext } from '../../src/core/appData';
import { getMonthRange, listDates, listMonths } from '../../src/core/dates/calendar';
import { getNextColor } from '../../src/core/helpers/helperColors';
import { listOpenPeriods } from '../../src/core/periods/payPeriods';
import type { Helper, HelperInput, IsoDate } from '../../src/core/schema';
import type { Services } from '../../src/services/types';
import { saveAdjustment } from '../../src/state/commands/adjustments';
import { saveAttendanceDetails, setAttendanceStatus } from '../../src/state/commands/attendance';
import { markDaysPresent } from '../../src/state/commands/bulkAttendance';
import { closePeriod } from '../../src/state/commands/closing';
import { confirmExport } from '../../src/state/commands/exportBackup';
import { archiveHelper, saveHelper } from '../../src/state/commands/helpers';
import { getRuntime, type Runtime } from '../../src/state/runtime';
import { loadApp } from '../../src/state/startup';
import { createHelper, unwrapResult } from '../../test/builders';
import { SAMPLE_RANGE, type SampleHelper } from './sample';

// Every 17th working day is missed, alternately as leave and as an absence.
const MISSED_DAY_INTERVAL = 17;
const LAST_EXPORT_DATE = '2026-06-01';

export function getSampleTime(date: IsoDate): Date {
  return new Date(`${date}T09:00`);
}

async function addHelper(runtime: Runtime, { fields, raise }: SampleHelper): Promise<Helper> {
  const input: HelperInput = createHelper({
    id: runtime.services.createId(),
    color: getNextColor(runtime.dataStore.getState().helpers),
    startDate: SAMPLE_RANGE.startDate,
    ...fields,
  });
  const helper = unwrapResult(await saveHelper(runtime, { input }));
  if (!raise) return helper;
  const { rate, effectiveDate } = raise;
  return unwrapResult(await saveHelper(runtime, { input: { ...input, rate }, effectiveDate }));
}

async function addAttendance(
  runtime: Runtime,
  helperId: string,
  { markedDays = [] }: SampleHelper,
): Promise<void> {
  const pastDays = listDates(SAMPLE_RANGE)
    .slice(0, -1)
    .map((date) => ({ helperId, date }));
  const { changes } = unwrapResult(await markDaysPresent(runtime, pastDays));

  const offset = (5 * runtime.dataStore.getState().helpers.length) % MISSED_DAY_INTERVAL;
  const missedDays = changes.filter((_change, index) => index % MISSED_DAY_INTERVAL === offset);
  for (const [index, { date }] of missedDays.entries()) {
    const status = index % 2 === 0 ? 'leave' : 'absent';
    unwrapResult(await setAttendanceStatus(runtime, { helperId, date, status }));
  }
  for (const day of markedDays) {
    unwrapResult(await saveAttendanceDetails(runtime, { helperId, note: '', ...day }));
  }
}

async function addAdjustments(
  runtime: Runtime,
  helperId: string,
  { adjustments = [] }: SampleHelper,
): Promise<void> {
  for (const { instalment = null, ...fields } of adjustments) {
    const advanceRecovery = instalment === null ? 'full' : 'instalment';
    const recovery = fields.kind === 'advance' ? advanceRecovery : null;
    const id = runtime.services.createId();
    unwrapResult(await saveAdjustment(runtime, { ...fields, id, helperId, recovery, instalment }));
  }
}

/** Stores `sampleHelpers` in the repository of `services` by running the app's own commands. */
export async function buildSample(
  services: Services,
  sampleHelpers: SampleHelper[],
): Promise<void> {
  // Each command runs on the day that it would have run, which gives realistic timestamps.
  let currentDate = SAMPLE_RANGE.startDate;
  const runtime = getRuntime({ ...services, clock: { getNow: () => getSampleTime(currentDate) } });
  unwrapResult(await loadApp(runtime));

  for (const sampleHelper of sampleHelpers) {
    const { lastWorkingDay, lastClosedDate = '', lastPaymentAmount } = sampleHelper;
    currentDate = sampleHelper.fields.startDate ?? SAMPLE_RANGE.startDate;
    let helper = await addHelper(runtime, sampleHelper);
    const helperId = helper.id;

    currentDate = SAMPLE_RANGE.endDate;
    if (lastWorkingDay) {
      helper = unwrapResult(await archiveHelper(runtime, { helperId, lastWorkingDay }));
    }
    await addAttendance(runtime, helperId, sampleHelper);
    await addAdjustments(runtime, helperId, sampleHelper);

    const periodContext = getPeriodContext(runtime.dataStore.getState(), currentDate);
    const periods = listMonths(SAMPLE_RANGE)
      .flatMap((month) => listOpenPeriods(helper, getMonthRange(month), periodContext))
      .filter(({ endDate }) => endDate <= lastClosedDate);
    for (const period of periods) {
      currentDate = period.endDate;
      const amount = period === periods.at(-1) ? lastPaymentAmount : undefined;
      unwrapResult(await closePeriod(runtime, { helperId, period, payment: { amount } }));
    }
  }

  const exportedAt = getSampleTime(LAST_EXPORT_DATE).toISOString();
  if (sampleHelpers.length > 0) unwrapResult(await confirmExport(runtime, { exportedAt }));
}
