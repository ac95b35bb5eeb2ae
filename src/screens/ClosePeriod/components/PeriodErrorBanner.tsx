import type { ReactElement } from 'react';

import { OpenPartsBanner } from '../../../components/salary/OpenPartsBanner';
import { intersectRanges } from '../../../core/dates/ranges';
import type { ClosingError } from '../../../core/errors';
import { listOpenParts } from '../../../core/periods/payPeriods';
import type { DateRange, Helper } from '../../../core/schema';
import { usePeriodContext } from '../../../hooks/useAppData';
import { useErrorMessages } from '../../../hooks/useErrorMessages';

interface PeriodErrorBannerProps {
  helper: Helper;
  period: DateRange;
  error: ClosingError;
  onChange: (period: DateRange) => void;
}

/** Shows `error`, and a button for each open part of `period`. */
export function PeriodErrorBanner({
  helper,
  period,
  error,
  onChange,
}: PeriodErrorBannerProps): ReactElement {
  const periodContext = usePeriodContext();
  const { getErrorMessage } = useErrorMessages();
  const range =
    error.code === 'periodSpansPayPeriods' ? intersectRanges(period, error.payPeriod) : period;
  const openParts = range ? listOpenParts(helper, range, periodContext) : [];
  return (
    <OpenPartsBanner
      tone="danger"
      title="Choose other dates"
      message={getErrorMessage(error)}
      openParts={openParts}
      onSelect={onChange}
    />
  );
}
