// Records with defaults: INR, and June 2026, which has 30 days and Sundays on 7, 14, 21 and 28.
import { createDefaultSettings } from '../src/core/appData';
import { listDates } from '../src/core/dates/calendar';
import { replaceAllocations } from '../src/core/ledger/adjustments';
import { createEmptyLedger } from '../src/core/ledger/ledger';
import type { DeviceLocale } from '../src/core/locale';
import type { Result } from '../src/core/result';
import {
  type Adjustment,
  type Allocation,
  type AttendanceEntry,
  type AttendanceStatus,
  createEmptyDataset,
  type Dataset,
  type Helper,
  type Ledger,
  type Payment,
  type SalaryRecord,
  salaryRecordSchema,
  type Settings,
} from '../src/core/schema';

export const HELPER_ID = 'helper-1';
export const TIMESTAMP = '2026-06-01T12:00:00.000Z';
export const JUNE = { startDate: '2026-06-01', endDate: '2026-06-30' };

export const INDIAN_LOCALE: DeviceLocale = {
  currencyCode: 'INR',
  regionCode: 'IN',
  decimalSeparator: '.',
  groupSeparator: ',',
  weekStart: 1,
};

export const DECIMAL_COMMA_LOCALE: DeviceLocale = {
  ...INDIAN_LOCALE,
  decimalSeparator: ',',
  groupSeparator: '.',
};

/** Asha, a cook at 500.00 a day from 1 June 2026. */
export function createHelper(overrides: Partial<Helper> = {}): Helper {
  return {
    id: HELPER_ID,
    name: 'Asha',
    category: 'Cook',
    location: null,
    phone: null,
    notes: '',
    color: '#e5484d',
    payType: 'daily',
    rate: 500_00,
    sundayPremiumType: 'none',
    sundayPremiumValue: 0,
    paidLeavePerMonth: 0,
    weeklyOff: null,
    startDate: JUNE.startDate,
    recoveryLimitPercent: 100,
    payslipLanguage: 'en',
    pinnedToWidget: false,
    archived: false,
    endDate: null,
    inactiveRanges: [],
    previousPayTerms: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** One entry for each day from `startDate` to `endDate`. */
export function createEntries(
  status: AttendanceStatus,
  startDate: string,
  endDate = startDate,
  helperId = HELPER_ID,
): AttendanceEntry[] {
  return listDates({ startDate, endDate }).map((date) => ({
    id: `${helperId}-${date}`,
    helperId,
    date,
    status,
    note: null,
    updatedAt: TIMESTAMP,
  }));
}

/** An advance of 1,000.00 on 1 June, recovered in full. */
export function createAdjustment(overrides: Partial<Adjustment> = {}): Adjustment {
  const { kind = 'advance', allocations = [] } = overrides;
  return replaceAllocations(
    {
      id: `${kind}-1`,
      helperId: HELPER_ID,
      kind,
      amount: 1000_00,
      date: JUNE.startDate,
      reason: '',
      recovery: kind === 'advance' ? 'full' : null,
      instalment: null,
      ...overrides,
    },
    allocations,
  );
}

/** An amount that the default record of `createSalaryRecord` took from an adjustment. */
export function createSalaryAllocation(amount: number, date = JUNE.endDate): Allocation {
  return { kind: 'salary', salaryRecordId: 'record-1', date, amount };
}

export function createRepayment(amount: number, date = JUNE.endDate): Allocation {
  return { kind: 'repayment', salaryRecordId: null, date, amount };
}

/** A record for June with no lines and a net pay of zero. */
export function createSalaryRecord(overrides: Partial<SalaryRecord> = {}): SalaryRecord {
  return salaryRecordSchema.parse({
    id: 'record-1',
    helperId: HELPER_ID,
    currency: 'INR',
    periodStart: JUNE.startDate,
    periodEnd: JUNE.endDate,
    lines: [],
    gross: 0,
    bonuses: 0,
    deductions: 0,
    advanceRecovered: 0,
    net: 0,
    closedAt: TIMESTAMP,
    ...overrides,
  });
}

/** 1,000.00 in cash for June. */
export function createPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    helperId: HELPER_ID,
    periodStart: JUNE.startDate,
    periodEnd: JUNE.endDate,
    date: JUNE.endDate,
    amount: 1000_00,
    currency: 'INR',
    paymentMethod: 'cash',
    ...overrides,
  };
}

export function createLedger(overrides: Partial<Ledger> = {}): Ledger {
  return { ...createEmptyLedger(HELPER_ID), ...overrides };
}

export function createSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...createDefaultSettings(INDIAN_LOCALE), ...overrides };
}

export function createDataset(overrides: Partial<Dataset> = {}): Dataset {
  return { ...createEmptyDataset(createSettings()), ...overrides };
}

/** Returns the value of a success, and fails the test with the error of a failure. */
export function unwrapResult<T>(result: Result<T>): T {
  if (!result.ok) throw new Error(`expected a success, received ${JSON.stringify(result.error)}`);
  return result.value;
}
