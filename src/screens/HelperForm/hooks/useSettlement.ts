import { useMemo } from 'react';

import { calculateSettlement, type Settlement } from '../../../core/ledger/settlement';
import type { ReportScope } from '../../../core/reports/reportPeriods';
import type { Helper } from '../../../core/schema';
import { useSettings } from '../../../hooks/useAppData';
import { useReport } from '../../../hooks/useReport';
import { combineLoadStates, type Loadable, useLedger } from '../../../hooks/useStoredData';

const UNCLOSED_SCOPE: ReportScope = { kind: 'unclosed' };

/** `helper` must be memoised. It can differ from the stored helper, to preview a last working day. */
export function useSettlement(helper: Helper): Loadable<Settlement> {
  const { currency } = useSettings();
  const helpers = useMemo(() => [helper], [helper]);
  const report = useReport(helpers, UNCLOSED_SCOPE);
  const ledger = useLedger(helper.id);

  const openSalaries = report.value?.map((item) => item.breakdown);
  const value =
    ledger.value && openSalaries ? calculateSettlement(ledger.value, openSalaries, currency) : null;
  return { ...combineLoadStates(report, ledger), value };
}
