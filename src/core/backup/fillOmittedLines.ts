import { sumBy } from '../collections';
import { buildAdjustmentLine } from '../salary/salaryLines';
import type { AdjustmentKind, MinorUnits, SalaryRecord } from '../schema';

/** When `record.lines` sum to `gross`, adds one line per adjustment total so they sum to `net`. */
export function fillOmittedLines(record: SalaryRecord): SalaryRecord {
  const linesTotal = sumBy(record.lines, ({ total }) => total);
  if (linesTotal === record.net || linesTotal !== record.gross) return record;

  const totals: [AdjustmentKind, MinorUnits][] = [
    ['bonus', record.bonuses],
    ['deduction', record.deductions],
    ['advance', record.advanceRecovered],
  ];
  const adjustmentLines = totals
    .filter(([, amount]) => amount > 0)
    .map(([kind, amount]) =>
      buildAdjustmentLine({ kind, date: record.periodEnd, reason: '' }, amount),
    );
  return { ...record, lines: [...record.lines, ...adjustmentLines] };
}
