import { isWeeklyOff } from '../attendance/attendanceRules';
import { extractPayTerms, getPayTermsOn } from '../helpers/payTerms';
import type { DayStatus, Helper, IsoDate } from '../schema';
import { formatCount } from '../text';

/** Returns the user-facing text for what `status` pays under the helper's terms on `date`. */
export function describeStatusPay(status: DayStatus, helper: Helper, date: IsoDate): string {
  const { payType, paidLeavePerMonth } = extractPayTerms(getPayTermsOn(helper, date));
  const isPaidWeeklyOff = payType !== 'daily' && isWeeklyOff(helper, date);
  switch (status) {
    case 'present':
      return 'Paid as a full day.';
    case 'absent':
      return 'Not paid.';
    case 'leave':
      return paidLeavePerMonth > 0
        ? `Paid for up to ${formatCount(paidLeavePerMonth, 'day')} a month.`
        : 'Not paid: this helper has no paid leave.';
    case 'halfDay':
      return isPaidWeeklyOff ? 'A weekly off stays paid as a full day.' : 'Paid as half a day.';
    case 'holiday':
      return 'Paid as a full day, and uses no leave.';
    case 'unmarked':
      return isPaidWeeklyOff ? 'An unmarked weekly off is paid.' : 'Not paid until it is marked.';
  }
}
