import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { LabelValueRow } from '../../../components/LabelValueRow';
import { LoadFallback } from '../../../components/LoadFallback';
import type { CurrencyAmount } from '../../../core/ledger/balances';
import { calculateSettlement } from '../../../core/reports/settlement';
import type { Helper, Ledger } from '../../../core/schema';
import { useSettings } from '../../../hooks/useAppData';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useLedger } from '../../../hooks/useStoredData';
import { usePaySummary } from '../../../hooks/usePaySummary';
import { SummaryPanel } from './SummaryPanel';

/** Shows what is owed in each direction. `helper` must be memoised. */
export function SettlementSummary({ helper }: { helper: Helper }): ReactElement {
  const ledger = useLedger(helper.id);
  if (!ledger.value) return <LoadFallback loadState={ledger} />;
  return <SettlementAmounts helper={helper} ledger={ledger.value} />;
}

function SettlementAmounts({ helper, ledger }: { helper: Helper; ledger: Ledger }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const settings = useSettings();
  const summary = usePaySummary(helper, ledger);
  if (!summary.value) return <LoadFallback loadState={summary} />;

  const { owedToHelper, owedByHelper } = calculateSettlement(summary.value, settings.currency);
  if (owedToHelper.length + owedByHelper.length === 0) {
    return <Banner tone="success" message="Nothing is owed either way." />;
  }

  function formatAmounts(amounts: CurrencyAmount[]): string {
    return amounts.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ');
  }

  return (
    <SummaryPanel>
      {owedToHelper.length > 0 ? (
        <LabelValueRow
          label="You owe"
          value={formatAmounts(owedToHelper)}
          valueColor="primary"
          caption="Still to pay, after any advances and deductions"
        />
      ) : null}
      {owedByHelper.length > 0 ? (
        <LabelValueRow
          label="Owed to you"
          value={formatAmounts(owedByHelper)}
          valueColor="warning"
          caption="What their final pay does not cover"
        />
      ) : null}
    </SummaryPanel>
  );
}
