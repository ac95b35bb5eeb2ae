import { sumBy } from '../../src/core/collections';
import { listDates } from '../../src/core/dates/calendar';
import { getPeriodRange } from '../../src/core/dates/ranges';
import { sumAllocations } from '../../src/core/ledger/adjustments';
import type { Dataset, SalaryRecord } from '../../src/core/schema';
import { readStoredDataset } from '../createTestRuntime';
import { checkReachableStates } from './commandSequences';

function checkReachableDatasets(checkDataset: (dataset: Dataset) => void) {
  return checkReachableStates(async ({ services }) =>
    checkDataset(await readStoredDataset(services)),
  );
}

function sumLines(record: SalaryRecord, ...kinds: string[]) {
  return Math.abs(
    sumBy(
      record.lines.filter((line) => kinds.includes(line.kind)),
      (line) => line.total,
    ),
  );
}

test('net pay is never negative', () =>
  checkReachableDatasets(({ salaryRecords }) => {
    expect(salaryRecords.filter((record) => record.net < 0)).toEqual([]);
  }));

test('lines add up to the totals', () =>
  checkReachableDatasets(({ salaryRecords }) => {
    for (const record of salaryRecords) {
      expect(record).toMatchObject({
        gross: sumLines(record, 'base', 'sundayPremium'),
        bonuses: sumLines(record, 'bonus'),
        deductions: sumLines(record, 'deduction'),
        advanceRecovered: sumLines(record, 'advanceRecovery'),
        net: sumBy(record.lines, (line) => line.total),
      });
    }
  }));

test('allocations never exceed an adjustment', () =>
  checkReachableDatasets(({ adjustments }) => {
    expect(
      adjustments.filter(({ allocations, amount }) => sumAllocations(allocations) > amount),
    ).toEqual([]);
  }));

test('no day is paid twice', () =>
  checkReachableDatasets(({ salaryRecords }) => {
    const paidDays = salaryRecords.flatMap((record) =>
      listDates(getPeriodRange(record)).map((date) => `${record.helperId}/${date}`),
    );
    expect(paidDays).toEqual([...new Set(paidDays)]);
  }));
