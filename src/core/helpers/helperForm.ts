import { z } from 'zod';

import type { DeviceLocale } from '../locale';
import { describeError } from '../messages/describeError';
import { formatAmountInput, formatDecimal } from '../money/formatMoney';
import { parseAmount } from '../money/parseAmount';
import { parseDecimal } from '../money/parseDecimal';
import type { Result } from '../result';
import {
  type Helper,
  type HelperInput,
  helperInputSchema,
  type IsoDate,
  UNLIMITED_RECOVERY_PERCENT,
} from '../schema';
import { getNextColor } from './helperColors';
import { normalizePhone } from './normalizePhone';

/** Each kind of Sunday premium has its own text, so that "1.5" is never reread as an amount. */
const SUNDAY_PREMIUM_FIELDS = {
  none: null,
  multiplier: 'sundayMultiplier',
  fixedExtra: 'sundayExtra',
} as const;
const DEFAULT_SUNDAY_MULTIPLIER = 1.5;

type HelperTextFieldName =
  | 'name'
  | 'category'
  | 'location'
  | 'phone'
  | 'notes'
  | 'rate'
  | 'sundayMultiplier'
  | 'sundayExtra'
  | 'paidLeavePerMonth'
  | 'recoveryLimitPercent';

/** `HelperInput` with the text that the user typed in place of each number and nullable string. */
export type HelperFormValues = Omit<HelperInput, HelperTextFieldName | 'sundayPremiumValue'> &
  Record<HelperTextFieldName, string>;

/** With daily pay and no weekly off as defaults, `name` and `rate` alone give a correct salary. */
export function createNewHelperValues(
  id: string,
  helpers: readonly Helper[],
  currentDate: IsoDate,
  locale: DeviceLocale,
): HelperFormValues {
  return {
    id,
    name: '',
    category: '',
    location: '',
    phone: '',
    notes: '',
    color: getNextColor(helpers),
    payType: 'daily',
    rate: '',
    sundayPremiumType: 'none',
    sundayMultiplier: formatDecimal(DEFAULT_SUNDAY_MULTIPLIER, locale),
    sundayExtra: '',
    paidLeavePerMonth: '',
    weeklyOff: null,
    startDate: currentDate,
    recoveryLimitPercent: '',
    payslipLanguage: helpers.at(-1)?.payslipLanguage ?? 'en',
    pinnedToWidget: false,
  };
}

export function convertToFormValues(
  helper: Helper,
  currency: string,
  locale: DeviceLocale,
): HelperFormValues {
  // Parsing drops the fields that the form does not edit.
  const { sundayPremiumValue, ...input } = helperInputSchema.parse(helper);
  const { sundayPremiumType, paidLeavePerMonth, recoveryLimitPercent } = input;
  const multiplier =
    sundayPremiumType === 'multiplier' ? sundayPremiumValue : DEFAULT_SUNDAY_MULTIPLIER;
  return {
    ...input,
    location: input.location ?? '',
    phone: input.phone ?? '',
    rate: formatAmountInput(input.rate, currency, locale),
    sundayMultiplier: formatDecimal(multiplier, locale),
    sundayExtra:
      sundayPremiumType === 'fixedExtra'
        ? formatAmountInput(sundayPremiumValue, currency, locale)
        : '',
    paidLeavePerMonth: paidLeavePerMonth === 0 ? '' : String(paidLeavePerMonth),
    recoveryLimitPercent:
      recoveryLimitPercent === UNLIMITED_RECOVERY_PERCENT ? '' : String(recoveryLimitPercent),
  };
}

/** Converts the typed text of `values`, and adds an issue to `context` for each unreadable number. */
function convertToInput(
  values: HelperFormValues,
  currency: string,
  locale: DeviceLocale,
  context: z.RefinementCtx,
): HelperInput {
  function parseField(name: HelperTextFieldName): Result<number> {
    return name === 'rate' || name === 'sundayExtra'
      ? parseAmount(values[name], { currency, decimalSeparator: locale.decimalSeparator })
      : parseDecimal(values[name]);
  }

  function readNumber(name: HelperTextFieldName): number {
    const result = parseField(name);
    if (result.ok) return result.value;
    context.addIssue({
      code: 'custom',
      path: [name],
      message: describeError(result.error, locale),
    });
    // 1 is valid in every numeric field, so the schema goes on to report the other fields' errors.
    return 1;
  }

  function readOptionalNumber(name: HelperTextFieldName, defaultValue: number): number {
    return values[name].trim() === '' ? defaultValue : readNumber(name);
  }

  const premiumField = SUNDAY_PREMIUM_FIELDS[values.sundayPremiumType];
  return {
    ...values,
    location: values.location.trim() || null,
    phone: normalizePhone(values.phone) || null,
    notes: values.notes.trim(),
    rate: readNumber('rate'),
    sundayPremiumValue: premiumField ? readNumber(premiumField) : 0,
    paidLeavePerMonth: values.payType === 'daily' ? 0 : readOptionalNumber('paidLeavePerMonth', 0),
    recoveryLimitPercent: readOptionalNumber('recoveryLimitPercent', UNLIMITED_RECOVERY_PERCENT),
  };
}

/** Reads the visible fields' text, then applies `helperInputSchema`. Issue paths are field names. */
export function createHelperFormSchema(
  currency: string,
  locale: DeviceLocale,
): z.ZodType<HelperInput, HelperFormValues> {
  return z.custom<HelperFormValues>().transform((values, context) => {
    const input = helperInputSchema.safeParse(convertToInput(values, currency, locale, context));
    if (input.success) return input.data;

    const premiumField = SUNDAY_PREMIUM_FIELDS[values.sundayPremiumType];
    for (const { path, message } of input.error.issues) {
      const fieldPath = premiumField && path[0] === 'sundayPremiumValue' ? [premiumField] : path;
      context.addIssue({ code: 'custom', path: fieldPath, message });
    }
    return z.NEVER;
  });
}
