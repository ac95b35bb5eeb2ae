import { groupBy } from '../../core/collections';
import { groupByLocation } from '../../core/payslip/groupByLocation';
import type { OpenReportItem } from '../../core/reports/calculateReport';

/** One checkbox, for a helper, a location or everyone, with the periods that it selects. */
export interface SelectionRow {
  type: 'group' | 'helper';
  key: string;
  label: string;
  items: readonly OpenReportItem[];
}

function buildHelperRows(items: readonly OpenReportItem[]): SelectionRow[] {
  const itemsByHelper = groupBy(items, (item) => item.helper);
  return Array.from(itemsByHelper, ([helper, helperItems]) => ({
    type: 'helper',
    key: helper.id,
    label: helper.name,
    items: helperItems,
  }));
}

export function buildSelectionRows(items: readonly OpenReportItem[]): SelectionRow[] {
  const groups = groupByLocation(items);
  const rows =
    groups.length > 1
      ? groups.flatMap(({ key, title, sources }): SelectionRow[] => [
          { type: 'group', key: `location/${key}`, label: title, items: sources },
          ...buildHelperRows(sources),
        ])
      : buildHelperRows(items);
  return rows.length > 1
    ? [{ type: 'group', key: 'everyone', label: 'Everyone', items }, ...rows]
    : rows;
}
