import { formatDate, formatDateRange } from '../dates/formatDate';
import type {
  AdjustmentError,
  AttendanceError,
  ClosingError,
  HelperError,
  InvalidFieldError,
  RecoveryLimitCause,
} from '../errors';
import { formatMoney } from '../money/formatMoney';
import type { MessageTable } from './messageTable';

type RuleError = AdjustmentError | AttendanceError | ClosingError | HelperError | InvalidFieldError;

const RECOVERY_LIMIT_MESSAGES: Record<RecoveryLimitCause, string> = {
  balance: "That's more than is left of this advance.",
  netPay: 'That would take the net pay below zero.',
  recoveryLimit: "That's above the recovery limit you set for this helper.",
};

export const RULE_MESSAGES: MessageTable<RuleError> = {
  invalidField: ({ message }) => message,

  futureDate: () => "That day hasn't come yet.",
  beforeStartDate: ({ startDate }) =>
    `That day is before the start date, ${formatDate(startDate)}.`,
  outsideEmployment: ({ date }) => `This helper wasn't working for you on ${formatDate(date)}.`,
  periodClosed: ({ date }) =>
    `${formatDate(date)} is in a closed period. Reopen it to change this day.`,
  invalidDateRange: () => "The last day can't be before the first day.",
  dateRangeTooLong: ({ maxDayCount }) => `Mark at most ${maxDayCount} days at a time.`,

  helperNotFound: () => 'This helper has been deleted.',
  colorTaken: ({ helperName }) => `${helperName} already has this colour. Choose another.`,
  excludesMarkedDay: ({ date }) =>
    `That would leave out ${formatDate(date)}, which is marked. Clear that day first.`,
  excludesClosedDay: ({ date }) =>
    `That would leave out ${formatDate(date)}, which is in a closed period. Reopen it first.`,
  endDateBeforeStartDate: ({ startDate, endDate }) =>
    `The last working day, ${formatDate(endDate)}, can't be before the start date, ${formatDate(startDate)}.`,
  returnDateBeforeEndDate: ({ endDate }) =>
    `The return date can't be before the last working day, ${formatDate(endDate)}.`,
  payTermsInClosedPeriod: ({ date }) =>
    `Pay is closed up to ${formatDate(date)}. Choose a later day, or reopen that period first.`,

  adjustmentNotFound: () => 'This entry has been deleted.',
  adjustmentInSalaryRecord: ({ period }) =>
    `The salary for ${formatDateRange(period)} uses this. Reopen it to make changes.`,
  adjustmentHasRepayments: () =>
    "This change doesn't fit what was already repaid or written off. Remove that first.",
  amountAboveBalance: ({ balance, currency }, locale) =>
    `That's more than the balance of ${formatMoney(balance, currency, locale)}.`,

  emptyPeriod: () => 'This period has no days to pay.',
  periodOverlapsRecord: ({ period }) =>
    `${formatDateRange(period)} is already closed, and overlaps this period.`,
  periodSpansPayPeriods: ({ payPeriod }) =>
    `Close one pay period at a time. The first is ${formatDateRange(payPeriod)}.`,
  recoveryRefused: ({ cause, maxAmount, currency }, locale) =>
    `${RECOVERY_LIMIT_MESSAGES[cause]} Recover at most ${formatMoney(maxAmount, currency, locale)}.`,
  salaryRecordNotFound: () => 'This period has been reopened.',
  paymentAboveDue: ({ dueAmount, currency }, locale) =>
    `That's more than the ${formatMoney(dueAmount, currency, locale)} that is due.`,
};
