import { enUS } from 'date-fns/locale/en-US';

import { LINE_LABELS } from '../../salary/salaryLines';
import type { PayslipStrings } from './payslipStrings';

export const ENGLISH_STRINGS: PayslipStrings = {
  languageName: 'English',
  dateLocale: enUS,

  payslip: 'Payslip',
  finalSettlement: 'Final settlement',
  provisionalNotice: 'Provisional: this period is not closed, so the amounts may change.',

  name: 'Name',
  category: 'Work',
  location: 'Location',
  period: 'Period',
  employer: 'Employer',

  daysHeading: 'Days',
  payableDays: 'Payable days',
  unpaidDays: 'Unpaid days',
  dayKinds: {
    present: 'Present',
    halfDay: 'Half day',
    halfDayOnWeeklyOff: 'Half day on a weekly off',
    holiday: 'Paid holiday',
    weeklyOff: 'Weekly off',
    paidLeave: 'Paid leave',
    unpaidLeave: 'Unpaid leave',
    unpaidWeeklyOff: 'Weekly off',
    absent: 'Absent',
    unmarked: 'Unmarked',
  },
  unworkedHalfDay: 'Half day not worked',

  payHeading: 'Pay',
  lineKinds: LINE_LABELS,
  day: { one: 'day', other: 'days' },
  sunday: { one: 'Sunday', other: 'Sundays' },
  grossPay: 'Gross pay',
  netPay: 'Net pay',

  advanceBalance: 'Advance balance',
  carriedDeductions: 'Deductions carried forward',
  advanceOwed: 'Advance still owed to the employer',
  deductionsOwed: 'Deductions still owed to the employer',

  paymentsHeading: 'Payments',
  paid: 'Paid',
  paymentMethods: {
    cash: 'Cash',
    bankTransfer: 'Bank transfer',
    mobilePayment: 'Mobile payment',
    other: 'Other',
  },
  credit: 'Overpaid in another period',
  due: 'Still due',
  overpaid: 'Overpaid',
  formatAcknowledgement: (amountText) => `I have received ${amountText}.`,

  helperSignature: 'Helper’s signature',
  employerSignature: 'Employer’s signature',
  date: 'Date',
};
