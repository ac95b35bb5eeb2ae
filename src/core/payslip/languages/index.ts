import type { PayslipLanguage } from '../../schema';
import { ENGLISH_STRINGS } from './english';
import { FILIPINO_STRINGS } from './filipino';
import { HINDI_STRINGS } from './hindi';
import { INDONESIAN_STRINGS } from './indonesian';
import type { PayslipStrings } from './payslipStrings';
import { PORTUGUESE_STRINGS } from './portuguese';
import { SPANISH_STRINGS } from './spanish';

export type { PayslipStrings, PluralForms } from './payslipStrings';

/** Every table except English is model-translated. */
export const PAYSLIP_STRINGS: Record<PayslipLanguage, PayslipStrings> = {
  en: ENGLISH_STRINGS,
  hi: HINDI_STRINGS,
  es: SPANISH_STRINGS,
  pt: PORTUGUESE_STRINGS,
  id: INDONESIAN_STRINGS,
  fil: FILIPINO_STRINGS,
};

export function getPayslipLanguageName(language: PayslipLanguage): string {
  return PAYSLIP_STRINGS[language].languageName;
}
