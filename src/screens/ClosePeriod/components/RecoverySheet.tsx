import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { FormAmountField } from '../../../components/fields/FormAmountField';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { findRecoveryError } from '../../../core/ledger/closing';
import type { AdvanceRecovery } from '../../../core/salary/allocateAdjustments';
import type { MinorUnits } from '../../../core/schema';
import { useAmountInput } from '../../../hooks/useAmountInput';
import { useSettings } from '../../../hooks/useAppData';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';

interface RecoverySheetProps {
  recovery: AdvanceRecovery;
  onChange: (amount: MinorUnits) => void;
  onClose: () => void;
}

export function RecoverySheet({ recovery, onChange, onClose }: RecoverySheetProps): ReactElement {
  const { currency } = useSettings();
  const formatMoney = useMoneyFormatter();
  const { getErrorMessage } = useErrorMessages();
  const { amountTextSchema, formatAmountText } = useAmountInput();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { amount: formatAmountText(recovery.amount) },
    resolver: zodResolver(z.object({ amount: amountTextSchema })),
  });

  function applyAmount({ amount }: { amount: MinorUnits }): void {
    const error = findRecoveryError(recovery, amount, currency);
    if (error) return setError('amount', { message: getErrorMessage(error) });
    onChange(amount);
    onClose();
  }

  return (
    <BottomSheet
      title="Change recovery"
      subtitle="For this payday only"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Apply" onPress={handleSubmit(applyAmount)} />}
    >
      <FormAmountField
        control={control}
        name="amount"
        label="Amount to recover"
        hint={`At most ${formatMoney(recovery.maxAmount)}`}
        autoFocus
        selectTextOnFocus
      />
    </BottomSheet>
  );
}
