import type { ReactElement } from 'react';

import { LoadFallback } from '../../../components/LoadFallback';
import { SalaryBreakdownCard } from '../../../components/salary/SalaryBreakdownCard';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { type CloseFormOptions, useCloseForm } from '../useCloseForm';
import { AddAdjustmentButton } from './AddAdjustmentButton';
import { CloseBanners } from './CloseBanners';
import { CloseFooter } from './CloseFooter';
import { NetPayCard } from './NetPayCard';
import { PaymentSection } from './PaymentSection';
import { PeriodCard } from './PeriodCard';
import { PeriodErrorBanner } from './PeriodErrorBanner';
import { RecoverySection } from './RecoverySection';

export function CloseReview(options: CloseFormOptions): ReactElement {
  const { helper } = options;
  const form = useCloseForm(options);
  const { item, period, periodError, paymentControl } = form;
  return (
    <ScreenScrollView
      footer={
        item && (
          <CloseFooter item={item} paymentControl={paymentControl} onSubmit={form.submitForm} />
        )
      }
    >
      <PeriodCard helper={helper} period={period} onChange={form.setPeriod} />
      {periodError ? (
        <PeriodErrorBanner
          helper={helper}
          period={period}
          error={periodError}
          onChange={form.setPeriod}
        />
      ) : null}
      {!periodError && !item ? <LoadFallback loadState={form.loadState} /> : null}
      {item ? (
        <>
          <NetPayCard item={item} />
          <CloseBanners item={item} />
          <SalaryBreakdownCard source={item} />
          <AddAdjustmentButton item={item} />
          <RecoverySection item={item} choices={form.choices} onChange={form.setChoices} />
          {item.paymentStatus.dueAmount > 0 ? <PaymentSection control={paymentControl} /> : null}
        </>
      ) : null}
    </ScreenScrollView>
  );
}
