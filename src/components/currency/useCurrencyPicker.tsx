import { useState, type ReactElement } from 'react';

import { getCurrency, type Currency } from '../../core/money/currencies';
import { useAppData } from '../../hooks/useAppData';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useProgressDialog } from '../../hooks/useProgressDialog';
import { useRuntime } from '../../hooks/useRuntime';
import { changeCurrency, listRoundedAmounts } from '../../state/commands/currency';
import { CurrencyPickerSheet } from './CurrencyPickerSheet';
import { RoundingSheet, type PendingCurrencyChange } from './RoundingSheet';

interface CurrencyPicker {
  selectedCurrency: Currency;
  openPicker: () => void;
  pickerOverlays: ReactElement;
}

/** Changes `settings.currency`, after a confirmation when the change rounds an amount. */
export function useCurrencyPicker(): CurrencyPicker {
  const runtime = useRuntime();
  const selectedCode = useAppData((data) => data.settings.currency);
  const { showError } = useErrorMessages();
  const { runWithProgress, progressDialog } = useProgressDialog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pendingChange, setPendingChange] = useState<PendingCurrencyChange | null>(null);

  async function applyCurrency(currency: string): Promise<void> {
    setPendingChange(null);
    const result = await runWithProgress('Changing the currency…', (onProgress) =>
      changeCurrency(runtime, currency, onProgress),
    );
    if (!result.ok) showError(result.error);
  }

  async function selectCurrency(currency: string): Promise<void> {
    setIsPickerOpen(false);
    if (currency === selectedCode) return;

    const result = await listRoundedAmounts(runtime, currency);
    if (!result.ok) return showError(result.error);
    if (result.value.length === 0) return applyCurrency(currency);
    setPendingChange({ currency, roundedAmounts: result.value });
  }

  const pickerOverlays = (
    <>
      {isPickerOpen ? (
        <CurrencyPickerSheet
          selectedCode={selectedCode}
          onSelect={selectCurrency}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
      {pendingChange ? (
        <RoundingSheet
          {...pendingChange}
          onConfirm={() => applyCurrency(pendingChange.currency)}
          onClose={() => setPendingChange(null)}
        />
      ) : null}
      {progressDialog}
    </>
  );
  return {
    selectedCurrency: getCurrency(selectedCode),
    openPicker: () => setIsPickerOpen(true),
    pickerOverlays,
  };
}
