import { useState } from 'react';

import { getPeriodRange } from '../../core/dates/ranges';
import type { OpenReportItem } from '../../core/reports/calculateReport';
import { useCurrentDate } from '../../hooks/useAppData';
import { useRuntime } from '../../hooks/useRuntime';
import type { BatchPayment } from '../../state/commands/batchPayment';
import { closePeriods, type CloseOutcome } from '../../state/commands/closing';

export interface BatchChoices {
  /**
   * Helpers are selected whole: each period's amounts assume that the same helper's earlier
   * periods are closed with it.
   */
  excludedHelperIds: ReadonlySet<string>;
  paymentTiming: 'now' | 'later';
  payment: BatchPayment;
}

interface BatchClose {
  step: 'review' | 'closing' | 'result';
  choices: BatchChoices;
  /** The records of every attempt so far, and the failures of the latest one. */
  outcome: CloseOutcome;
  updateChoices: (changes: Partial<BatchChoices>) => void;
  closeItems: (items: readonly OpenReportItem[]) => Promise<void>;
  returnToReview: () => void;
}

export function useBatchClose(): BatchClose {
  const runtime = useRuntime();
  const currentDate = useCurrentDate();
  const [step, setStep] = useState<BatchClose['step']>('review');
  const [outcome, setOutcome] = useState<CloseOutcome>({ salaryRecords: [], failures: [] });
  const [choices, setChoices] = useState<BatchChoices>({
    excludedHelperIds: new Set(),
    paymentTiming: 'now',
    payment: { paymentMethod: 'cash', date: currentDate },
  });

  async function closeItems(items: readonly OpenReportItem[]): Promise<void> {
    const payment = choices.paymentTiming === 'now' ? choices.payment : { amount: 0 };
    const requests = items.map(({ helper, breakdown }) => ({
      helperId: helper.id,
      period: getPeriodRange(breakdown),
      payment,
    }));
    setStep('closing');
    const result = await closePeriods(runtime, requests);
    // The command fails as a whole only on a storage error, which it reports itself.
    if (!result.ok) return setStep('review');
    const { salaryRecords, failures } = result.value;
    setOutcome({ salaryRecords: [...outcome.salaryRecords, ...salaryRecords], failures });
    setStep('result');
  }

  return {
    step,
    choices,
    outcome,
    updateChoices: (changes) => setChoices((previous) => ({ ...previous, ...changes })),
    closeItems,
    returnToReview: () => setStep('review'),
  };
}
