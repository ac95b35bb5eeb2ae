import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { LabelValueRow } from '../../../components/LabelValueRow';
import { LoadFallback } from '../../../components/LoadFallback';
import type { CurrencyAmount } from '../../../core/ledger/balances';
import type { Helper } from '../../../core/schema';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useSettlement } from '../hooks/useSettlement';
import { SummaryPanel } from './SummaryPanel';

/** Shows what is owed in each direction. `helper` must be memoised. */
export function SettlementSummary({ helper }: { helper: Helper }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const settlement = useSettlement(helper);
  if (!settlement.value) return <LoadFallback loadState={settlement} />;

  const { owedToHelper, owedByHelper } = settlement.value;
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
          caption="What their remaining pay does not cover"
        />
      ) : null}
    </SummaryPanel>
  );
}
