// Random sequences of real commands on three helpers, one of each pay type. Many are refused.
import fc from 'fast-check';

import { shiftDate } from '../../src/core/dates/calendar';
import { getPayPeriod, listOpenParts } from '../../src/core/periods/payPeriods';
import { getPeriodContext } from '../../src/core/appData';
import { ADJUSTMENT_KINDS, ATTENDANCE_STATUSES, PAY_TYPES } from '../../src/core/schema';
import {
  deleteAdjustment,
  deleteRepayment,
  recordRepayment,
  saveAdjustment,
} from '../../src/state/commands/adjustments';
import { saveAttendanceDetails } from '../../src/state/commands/attendance';
import { markDateRange } from '../../src/state/commands/bulkAttendance';
import { closePeriod, reopenPeriod } from '../../src/state/commands/closing';
import { changeCurrency } from '../../src/state/commands/currency';
import {
  archiveHelper,
  deleteHelper,
  moveReturnDate,
  moveStartDate,
  restoreHelper,
  saveHelper,
} from '../../src/state/commands/helpers';
import { deletePayment, recordPayment } from '../../src/state/commands/payments';
import { updateSettings } from '../../src/state/commands/settings';
import { loadData } from '../../src/state/loadData';
import type { Helper, Ledger } from '../../src/core/schema';
import { createEntries, createHelper, unwrapResult } from '../builders';
import { createTestRuntime, type TestRuntime } from '../createTestRuntime';

const PROPERTY_OPTIONS = { seed: 20260601, numRuns: 50 };
export const WHOLE_RANGE = { startDate: '2026-06-01', endDate: '2026-08-10' };

/** Every command takes the arguments that it needs from one such record. */
const argumentsArbitrary = fc.record({
  helperId: fc.constantFrom(...PAY_TYPES),
  date: fc.noBias(fc.nat(72)).map((offset) => shiftDate(WHOLE_RANGE.startDate, offset)),
  dayCount: fc.nat(12),
  index: fc.nat(20),
  flag: fc.boolean(),
  amount: fc.noBias(
    fc.oneof(fc.integer({ min: 1, max: 900_00 }), fc.integer({ min: 1, max: 20000_00 })),
  ),
  text: fc.string({ unit: 'binary', maxLength: 8 }),
  status: fc.constantFrom(...ATTENDANCE_STATUSES, 'unmarked' as const),
});

type GeneratedValue<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

type CommandArguments = GeneratedValue<typeof argumentsArbitrary> & {
  helper: Helper;
  ledger: Ledger;
};
type Command = (runtime: TestRuntime, commandArguments: CommandArguments) => Promise<unknown>;

function pickItem<T>(items: readonly T[], index: number) {
  return items[index % items.length]!;
}

function pickId(items: readonly { id: string }[], index: number) {
  return items.length > 0 ? pickItem(items, index).id : 'missing';
}

const COMMANDS: Record<string, Command> = {
  markDay: (runtime, { helperId, date, status, text }) =>
    saveAttendanceDetails(runtime, { helperId, date, status, note: text }),
  markRange: (runtime, { helperId, date, dayCount, status }) =>
    markDateRange(runtime, {
      helperId,
      range: { startDate: date, endDate: shiftDate(date, dayCount) },
      status,
    }),
  addAdjustment: (runtime, { helperId, date, amount, text, index, flag }) =>
    saveAdjustment(runtime, {
      id: runtime.services.createId(),
      helperId,
      kind: pickItem(ADJUSTMENT_KINDS, index),
      amount,
      date,
      reason: text,
      recovery: flag ? 'instalment' : 'full',
      instalment: Math.ceil(amount / 3),
    }),
  deleteAdjustment: (runtime, { helperId, ledger, index }) =>
    deleteAdjustment(runtime, { helperId, adjustmentId: pickId(ledger.adjustments, index) }),
  recordRepayment: (runtime, { helperId, ledger, index, amount, date, flag }) =>
    recordRepayment(runtime, {
      helperId,
      adjustmentId: pickId(ledger.adjustments, index),
      kind: flag ? 'repayment' : 'writeOff',
      amount,
      date,
    }),
  deleteRepayment: (runtime, { helperId, ledger, index }) =>
    deleteRepayment(runtime, {
      helperId,
      adjustmentId: pickId(ledger.adjustments, index),
      allocationIndex: 0,
    }),
  closeRange: (runtime, { helperId, date, dayCount, ledger, index, amount, flag }) =>
    closePeriod(runtime, {
      helperId,
      period: { startDate: date, endDate: shiftDate(date, dayCount) },
      includedAdvanceIds: ledger.adjustments
        .filter(({ kind }) => flag && kind === 'advance')
        .map(({ id }) => id),
      recoveryOverrides: new Map([[pickId(ledger.adjustments, index), flag ? amount : 0]]),
    }),
  closePayPeriod: (runtime, { helper, date, index, amount }) => {
    const context = getPeriodContext(runtime.dataStore.getState(), WHOLE_RANGE.endDate);
    const payPeriod = getPayPeriod(helper, date, context.weekStart);
    const [period = payPeriod] = listOpenParts(helper, payPeriod, context);
    return closePeriod(runtime, {
      helperId: helper.id,
      period,
      payment: pickItem([{}, { amount: 0 }, { amount }], index),
    });
  },
  reopenPeriod: (runtime, { helperId, ledger, index, flag }) =>
    reopenPeriod(runtime, {
      helperId,
      salaryRecordId: pickId(ledger.salaryRecords, index),
      keepPayments: flag,
    }),
  recordPayment: (runtime, { helperId, ledger, index, amount, date }) =>
    recordPayment(runtime, {
      id: runtime.services.createId(),
      helperId,
      salaryRecordId: pickId(ledger.salaryRecords, index),
      amount,
      date,
      paymentMethod: 'bankTransfer',
    }),
  deletePayment: (runtime, { helperId, ledger, index }) =>
    deletePayment(runtime, { helperId, paymentId: pickId(ledger.payments, index) }),
  changePayTerms: (runtime, { helper, amount, date, index }) =>
    saveHelper(runtime, {
      input: {
        ...helper,
        rate: amount,
        payType: pickItem(PAY_TYPES, index),
        paidLeavePerMonth: index % 4,
        recoveryLimitPercent: index * 5,
      },
      effectiveDate: date,
    }),
  moveStartDate: (runtime, { helper, dayCount, flag }) =>
    moveStartDate(runtime, {
      helperId: helper.id,
      startDate: shiftDate(helper.startDate, flag ? dayCount : -dayCount),
    }),
  moveReturnDate: (runtime, { helperId, date }) =>
    moveReturnDate(runtime, { helperId, returnDate: date }),
  toggleArchived: (runtime, { helper, helperId, dayCount }) =>
    helper.archived
      ? restoreHelper(runtime, { helperId, returnDate: shiftDate(helper.endDate!, dayCount) })
      : archiveHelper(runtime, {
          helperId,
          lastWorkingDay: shiftDate(WHOLE_RANGE.endDate, -2 * dayCount),
        }),
  changeCurrency: (runtime, { index }) =>
    changeCurrency(runtime, pickItem(['INR', 'EUR', 'JPY', 'KWD'], index)),
  changeWeekStart: (runtime, { flag }) => updateSettings(runtime, { weekStart: flag ? 0 : 1 }),
  deleteHelper: (runtime, { helperId, index }) =>
    deleteHelper(runtime, index === 10 ? helperId : 'missing'),
};

const commandNameArbitrary = fc.noBias(
  fc.oneof(
    fc.constantFrom(...Object.keys(COMMANDS)),
    fc.constantFrom('markRange', 'addAdjustment', 'closePayPeriod', 'reopenPeriod'),
  ),
);

const commandSequenceArbitrary = fc.array(fc.tuple(commandNameArbitrary, argumentsArbitrary), {
  maxLength: 80,
  size: 'max',
});

type CommandSequence = GeneratedValue<typeof commandSequenceArbitrary>;

async function runCommandSequence(sequence: CommandSequence) {
  const runtime = await createTestRuntime({
    currentDate: WHOLE_RANGE.endDate,
    helpers: PAY_TYPES.map((payType) =>
      createHelper({
        id: payType,
        payType,
        rate: 4999_99,
        paidLeavePerMonth: 2,
        weeklyOff: 3,
        sundayPremiumType: 'multiplier',
        sundayPremiumValue: 1.15,
      }),
    ),
    attendanceEntries: PAY_TYPES.flatMap((id) =>
      createEntries('present', '2026-06-05', '2026-07-15', id),
    ),
  });
  for (const [name, commandArguments] of sequence) {
    const { helperId } = commandArguments;
    const data = unwrapResult(await loadData(runtime, { ledgerHelperIds: [helperId] }));
    const helper = data.helpers.find(({ id }) => id === helperId);
    if (!helper) continue;
    const ledger = data.ledgers.get(helperId)!;
    await COMMANDS[name]!(runtime, { ...commandArguments, helper, ledger });
  }
  return runtime;
}

/** Calls `checkState` with the runtime at the end of each of many seeded random sequences. */
export function checkReachableStates(checkState: (runtime: TestRuntime) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(commandSequenceArbitrary, async (sequence) =>
      checkState(await runCommandSequence(sequence)),
    ),
    PROPERTY_OPTIONS,
  );
}
