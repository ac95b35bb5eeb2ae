import type { ReactElement } from 'react';

import { useAdjustmentEditor } from '../../../components/adjustments/useAdjustmentEditor';
import type { HelperLedger } from '../../../components/HelperLedgerLoader';
import { LoadFallback } from '../../../components/LoadFallback';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { getMonth } from '../../../core/dates/calendar';
import { getEmploymentRange } from '../../../core/helpers/employment';
import type { IsoMonth } from '../../../core/schema';
import { useCurrentDate } from '../../../hooks/useAppData';
import { usePaySummary } from '../../../hooks/usePaySummary';
import { AdjustmentsSection } from './AdjustmentsSection';
import { AttendanceSection } from './AttendanceSection';
import { DetailFooter } from './DetailFooter';
import { KeptPaymentsSection } from './KeptPaymentsSection';
import { PayOverview } from './PayOverview';
import { PayTermsSection } from './PayTermsSection';
import { ProfileCard } from './ProfileCard';
import { RecordsSection } from './RecordsSection';

interface DetailSectionsProps extends HelperLedger {
  /** Defaults to the current month, or that of the last working day. */
  month?: IsoMonth;
  onMonthChange: (month: IsoMonth) => void;
}

export function DetailSections({
  helper,
  ledger,
  month,
  onMonthChange,
}: DetailSectionsProps): ReactElement {
  const latestMonth = getMonth(getEmploymentRange(helper, useCurrentDate()).endDate);
  const paySummary = usePaySummary(helper, ledger);
  const adjustmentEditor = useAdjustmentEditor(helper, ledger);
  const itemToClose = paySummary.value?.itemToClose ?? null;
  const onAddAdjustment = helper.archived ? null : adjustmentEditor.openEmptyForm;
  return (
    <ScreenScrollView
      footer={
        itemToClose || onAddAdjustment ? (
          <DetailFooter itemToClose={itemToClose} onAddAdjustment={onAddAdjustment} />
        ) : null
      }
    >
      <ProfileCard helper={helper} />
      {paySummary.value ? (
        <PayOverview helper={helper} ledger={ledger} summary={paySummary.value} />
      ) : (
        <LoadFallback loadState={paySummary} />
      )}
      <AttendanceSection
        helper={helper}
        month={month ?? latestMonth}
        onMonthChange={onMonthChange}
      />
      <AdjustmentsSection helper={helper} ledger={ledger} editor={adjustmentEditor} />
      <KeptPaymentsSection ledger={ledger} />
      <RecordsSection ledger={ledger} />
      <PayTermsSection helper={helper} ledger={ledger} />
      {adjustmentEditor.sheet}
    </ScreenScrollView>
  );
}
