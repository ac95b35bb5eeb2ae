import { data as isoCurrencies } from 'currency-codes';
import getSymbolFromCurrency from 'currency-symbol-map';

export interface Currency {
  /** ISO 4217. */
  code: string;
  name: string;
  symbol: string;
  /** The number of decimals: one major unit is 10 ** exponent minor units. */
  exponent: number;
  countries: string[];
}

// Introduced in 2025, after the ISO 4217 edition that currency-codes contains.
const CARIBBEAN_GUILDER = {
  code: 'XCG',
  currency: 'Caribbean Guilder',
  digits: 2,
  countries: ['Curaçao', 'Sint Maarten'],
};

const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW', 'VED'];
const ACCOUNTING_UNIT_CODES = ['XBA', 'XBB', 'XBC', 'XBD', 'XDR', 'XSU', 'XUA'];
const METAL_CODES = ['XAG', 'XAU', 'XPD', 'XPT'];
const TEST_CODES = ['XTS', 'XXX'];
const WITHDRAWN_CODES = ['ANG', 'BGN', 'CUC'];
const HIDDEN_CODES = new Set(
  [FUND_CODES, ACCOUNTING_UNIT_CODES, METAL_CODES, TEST_CODES, WITHDRAWN_CODES].flat(),
);

/** Replaces the entries of currency-symbol-map that are outdated or belong to another currency. */
const SYMBOL_OVERRIDES: Partial<Record<string, string>> = {
  BOB: 'Bs',
  CUP: '$',
  EGP: 'E£',
  KGS: 'сом',
  PEN: 'S/',
  RWF: 'FRw',
  UZS: 'soʻm',
  XCG: 'Cg',
};

// A right-to-left symbol reverses the operands of a left-to-right formula. English text uses the
// ISO code for these currencies.
const ARABIC_SCRIPT = /[\u0600-\u06ff\ufb50-\ufdff]/;

function resolveSymbol(code: string): string {
  const symbol = SYMBOL_OVERRIDES[code] ?? getSymbolFromCurrency(code) ?? code;
  return ARABIC_SCRIPT.test(symbol) ? code : symbol;
}

const currenciesByCode = new Map<string, Currency>(
  [...isoCurrencies, CARIBBEAN_GUILDER].map(({ code, currency, digits, countries }) => [
    code,
    { code, name: currency.trim(), symbol: resolveSymbol(code), exponent: digits, countries },
  ]),
);

/** True for every code that stored data may hold, including withdrawn currencies. */
export function isKnownCurrency(code: string): boolean {
  return currenciesByCode.has(code);
}

/** True for the currencies that wages are paid in today. */
export function isSelectableCurrency(code: string): boolean {
  return isKnownCurrency(code) && !HIDDEN_CODES.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = currenciesByCode.get(code);
  if (!currency) throw new RangeError(`code must be an ISO 4217 currency code, received ${code}`);
  return currency;
}

export function getCurrencyExponent(code: string): number {
  return getCurrency(code).exponent;
}

export function getCurrencySymbol(code: string): string {
  return getCurrency(code).symbol;
}

/** Lists the selectable currencies in code order. */
export function listCurrencies(): Currency[] {
  return [...currenciesByCode.keys()].filter(isSelectableCurrency).sort().map(getCurrency);
}
