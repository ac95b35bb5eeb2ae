import type { Locale } from 'date-fns';

import type { CalculatedLineKind } from '../../salary/salaryLines';
import type { DayKind, PaymentMethod } from '../../schema';

export interface PluralForms {
  one: string;
  other: string;
}

/** Every word of a payslip in one language. */
export interface PayslipStrings {
  /** The name in the language picker, recognisable to both the helper and the employer. */
  languageName: string;
  dateLocale: Locale;

  payslip: string;
  finalSettlement: string;
  provisionalNotice: string;

  name: string;
  category: string;
  location: string;
  period: string;
  employer: string;

  daysHeading: string;
  payableDays: string;
  unpaidDays: string;
  dayKinds: Record<DayKind, string>;
  unworkedHalfDay: string;

  payHeading: string;
  lineKinds: Record<CalculatedLineKind, string>;
  day: PluralForms;
  sunday: PluralForms;
  grossPay: string;
  netPay: string;

  advanceBalance: string;
  carriedDeductions: string;
  advanceOwed: string;
  deductionsOwed: string;

  paymentsHeading: string;
  paid: string;
  paymentMethods: Record<PaymentMethod, string>;
  credit: string;
  due: string;
  overpaid: string;
  formatAcknowledgement(amountText: string): string;

  helperSignature: string;
  employerSignature: string;
  date: string;
}
