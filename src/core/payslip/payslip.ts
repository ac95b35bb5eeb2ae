import type { PaymentStatus } from '../ledger/payments';
import type { DeviceLocale } from '../locale';
import type { Helper, PayslipLanguage, SalaryBreakdown } from '../schema';

/** One helper's salary for one period: a calculated open period or a saved record. */
export interface PayslipSource {
  helper: Helper;
  breakdown: SalaryBreakdown;
  currency: string;
  /** Null while the period is open, which makes the payslip provisional. */
  salaryRecordId: string | null;
  paymentStatus: PaymentStatus;
}

export interface DocumentOptions {
  /** Omitted from the document when empty. */
  employerName: string;
  locale: DeviceLocale;
  /** Defaults to each helper's `payslipLanguage`. */
  language?: PayslipLanguage;
}

export interface PayslipRow {
  label: string;
  value: string;
  /** A formula, an adjustment's date and reason, a payment's date and method, or unpaid dates. */
  detail?: string;
  /** The row sums other rows, so it is not a term of their sum. */
  isTotal?: boolean;
}

/** Translated, formatted and unescaped text. The screen, the chat text and the PDF only lay it out. */
export interface Payslip {
  language: PayslipLanguage;
  title: string;
  provisionalNotice: string | null;
  identityRows: PayslipRow[];
  /** The payable and the unpaid total, each followed by its kinds of day. */
  dayRows: PayslipRow[];
  payRows: PayslipRow[];
  netRow: PayslipRow;
  /** What the helper owes after this salary. */
  balanceRows: PayslipRow[];
  paymentRows: PayslipRow[];
  /** The sentence that the helper signs, which makes the payslip a receipt. */
  acknowledgement: string | null;
}
