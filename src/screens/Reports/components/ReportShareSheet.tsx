import type { ReactElement } from 'react';

import { ShareOption } from '../../../components/salary/ShareOption';
import { ShareSheet } from '../../../components/salary/ShareSheet';
import { SectionHeading } from '../../../components/SectionHeading';
import { getMinDate } from '../../../core/dates/ranges';
import { clipToEmployment } from '../../../core/helpers/employment';
import { getCoveredRange } from '../../../core/payslip/coverage';
import type { ReportItem } from '../../../core/reports/calculateReport';
import type { Result } from '../../../core/result';
import { useCurrentDate } from '../../../hooks/useAppData';
import { useFilteredHelpers } from '../../../hooks/useFilteredHelpers';
import { useRuntime } from '../../../hooks/useRuntime';
import { shareAttendanceCsv, shareSalaryCsv } from '../../../state/commands/sharing';
import type { ReportFilter } from '../useReportFilter';

interface ReportShareSheetProps {
  /** Must not be empty. */
  items: readonly ReportItem[];
  filter: ReportFilter;
  onClose: () => void;
}

/** The share sheet of a whole report, which adds the two spreadsheets. */
export function ReportShareSheet({ items, filter, onClose }: ReportShareSheetProps): ReactElement {
  const runtime = useRuntime();
  const currentDate = useCurrentDate();
  const filteredHelpers = useFilteredHelpers(filter.helperId);

  function shareAttendance(): Promise<Result> {
    const { startDate, endDate } =
      filter.scope.kind === 'range' ? filter.scope.range : getCoveredRange(items);
    const range = { startDate, endDate: getMinDate(endDate, currentDate) };
    // A helper can have worked in the range without a period that ends in it.
    const helpers = filteredHelpers.filter((helper) =>
      clipToEmployment(helper, range, currentDate),
    );
    return shareAttendanceCsv(runtime, { helpers, range });
  }

  return (
    <ShareSheet sources={items} onClose={onClose}>
      <SectionHeading title="For your accountant" />
      <ShareOption
        icon="calculator-outline"
        title="Salaries CSV"
        subtitle="A row for each salary line"
        onShare={() => shareSalaryCsv(runtime, items)}
        onSuccess={onClose}
      />
      <ShareOption
        icon="grid-outline"
        title="Attendance CSV"
        subtitle="A column for each day"
        onShare={shareAttendance}
        onSuccess={onClose}
      />
    </ShareSheet>
  );
}
