import type { StatusPresentation } from '../../constants/dayStatuses';
import type { PaymentStatus } from '../../core/ledger/payments';
import type { MoneyFormatter } from '../../hooks/useMoneyFormatter';

/** Returns the words, icon and tone of a saved record's payment status. */
export function getPaymentPresentation(
  { dueAmount, overpaidAmount, paidAmount, creditAmount }: PaymentStatus,
  currency: string,
  formatMoney: MoneyFormatter,
): StatusPresentation {
  if (dueAmount > 0) {
    return { label: `${formatMoney(dueAmount, currency)} due`, icon: 'time', tone: 'warning' };
  }
  if (overpaidAmount > 0) {
    const label = `Overpaid by ${formatMoney(overpaidAmount, currency)}`;
    return { label, icon: 'arrow-up-circle', tone: 'secondary' };
  }
  const label = paidAmount + creditAmount > 0 ? 'Paid' : 'Nothing to pay';
  return { label, icon: 'checkmark-circle', tone: 'success' };
}
