import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import type { HelperLedger } from '../../../components/HelperLedgerLoader';
import { LabelValueRow } from '../../../components/LabelValueRow';
import { LoadFallback } from '../../../components/LoadFallback';
import { SummaryPanel } from '../../../components/SummaryPanel';
import { formatSum } from '../../../core/payslip/totals';
import { calculateSettlement } from '../../../core/reports/settlement';
import type { Helper } from '../../../core/schema';
import { useSettings } from '../../../hooks/useAppData';
import { useServices } from '../../../hooks/useRuntime';
import { useLedger } from '../../../hooks/useStoredData';
import { usePaySummary } from '../../../hooks/usePaySummary';

/** Shows the totals of `calculateSettlement`. `helper` must be memoised. */
export function SettlementSummary({ helper }: { helper: Helper }): ReactElement {
  const ledger = useLedger(helper.id);
  if (!ledger.value) return <LoadFallback loadState={ledger} />;
  return <SettlementAmounts helper={helper} ledger={ledger.value} />;
}

function SettlementAmounts({ helper, ledger }: HelperLedger): ReactElement {
  const { locale } = useServices();
  const settings = useSettings();
  const summary = usePaySummary(helper, ledger);
  if (!summary.value) return <LoadFallback loadState={summary} />;

  const { owedToHelper, owedByHelper } = calculateSettlement(summary.value, settings.currency);
  if (owedToHelper.length + owedByHelper.length === 0) {
    return <Banner tone="success" message="Nothing is owed either way." />;
  }

  return (
    <SummaryPanel>
      {owedToHelper.length > 0 ? (
        <LabelValueRow
          label="You owe"
          value={formatSum(owedToHelper, locale)}
          valueColor="primary"
          caption="Still to pay, after any advances and deductions"
        />
      ) : null}
      {owedByHelper.length > 0 ? (
        <LabelValueRow
          label="Owed to you"
          value={formatSum(owedByHelper, locale)}
          valueColor="warning"
          caption="What their final pay does not cover"
        />
      ) : null}
    </SummaryPanel>
  );
}
