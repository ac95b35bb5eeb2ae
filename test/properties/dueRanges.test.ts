import fc from 'fast-check';

import { createAttendanceDay } from '../../src/core/attendance/attendanceDay';
import { splitIntoChunks } from '../../src/core/collections';
import { listDates, shiftDate } from '../../src/core/dates/calendar';
import { isEmployedOn } from '../../src/core/helpers/employment';
import { extractPayTerms } from '../../src/core/helpers/payTerms';
import { createEmptyLedger } from '../../src/core/ledger/ledger';
import { updateClosedRanges } from '../../src/core/periods/closedRanges';
import type { PeriodContext } from '../../src/core/periods/payPeriods';
import {
  DUE_SCOPE,
  type HelperPeriods,
  listCandidatePeriods,
  listDueRanges,
  selectReportPeriods,
} from '../../src/core/reports/reportPeriods';
import { type DateRange, PAY_TYPES } from '../../src/core/schema';
import { createEntries, createHelper, createSalaryRecord, HELPER_ID } from '../builders';

const START_DATE = '2026-01-01';
const dateArbitrary = fc
  .noBias(fc.integer({ min: 1, max: 240 }))
  .map((dayCount) => shiftDate(START_DATE, dayCount));
const sortedDatesArbitrary = fc
  .uniqueArray(dateArbitrary, { maxLength: 4 })
  .map((dates) => dates.sort());
const rangesArbitrary = sortedDatesArbitrary.map((dates) =>
  splitIntoChunks(dates, 2).map((pair) => ({ startDate: pair[0]!, endDate: pair.at(-1)! })),
);
const helperArbitrary = fc
  .record({
    payTypes: fc.array(fc.constantFrom(...PAY_TYPES), { minLength: 5, maxLength: 5 }),
    termsEndDates: sortedDatesArbitrary,
    creationDate: fc.oneof(fc.constant(START_DATE), dateArbitrary),
    endDate: fc.option(dateArbitrary, { freq: 2 }),
    inactiveRanges: rangesArbitrary,
  })
  .map(({ payTypes, termsEndDates, creationDate, ...employment }) =>
    createHelper({
      ...employment,
      startDate: START_DATE,
      createdAt: `${creationDate}T12:00:00.000Z`,
      payType: payTypes.at(-1),
      previousPayTerms: termsEndDates.map((endDate, index) => ({
        ...extractPayTerms(createHelper({ payType: payTypes[index] })),
        endDate,
      })),
    }),
  );
const contextArbitrary = fc.record<PeriodContext>({
  helpers: fc.tuple(helperArbitrary),
  closedRanges: rangesArbitrary.map(createClosedRanges),
  weekStart: fc.constantFrom(0, 1),
  currentDate: dateArbitrary,
  shouldMergePeriods: fc.constant(false),
});

function createClosedRanges(periods: DateRange[]) {
  const salaryRecords = periods.map(({ startDate, endDate }) =>
    createSalaryRecord({ periodStart: startDate, periodEnd: endDate }),
  );
  return updateClosedRanges(new Map(), [{ ...createEmptyLedger(HELPER_ID), salaryRecords }]);
}

function listDueDates(candidates: HelperPeriods[], context: PeriodContext, markedDates: string[]) {
  const attendanceDays = new Map(
    markedDates.map((date) => [date, createAttendanceDay(date, createEntries('present', date))]),
  );
  return selectReportPeriods(candidates, DUE_SCOPE, context.closedRanges, attendanceDays).flatMap(
    ({ helper, periods }) =>
      periods.flatMap(listDates).filter((date) => isEmployedOn(helper, date)),
  );
}

test('the merged due ranges cover the same days as the due periods', () => {
  fc.assert(
    fc.property(contextArbitrary, sortedDatesArbitrary, (context, markedDates) => {
      const duePeriods = listCandidatePeriods(context.helpers, DUE_SCOPE, context);

      expect(listDueDates(listDueRanges(context), context, markedDates)).toEqual(
        listDueDates(duePeriods, context, markedDates),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('ten unclosed years of weekly pay are one due range', () => {
  const helper = createHelper({
    payType: 'weekly',
    startDate: '2016-06-06',
    createdAt: '2016-06-01T12:00:00.000Z',
  });

  const [dueRanges] = listDueRanges({
    helpers: [helper],
    closedRanges: new Map(),
    weekStart: 1,
    currentDate: '2026-06-30',
  });

  expect(dueRanges?.periods).toEqual([{ startDate: '2016-06-06', endDate: '2026-06-28' }]);
});
