import { getCurrency, listCurrencies } from './currencies';

const RUPEE_LABELS = ['rs', 're', '₨', 'रु', 'रू', 'रुपये', 'रुपए'];

/** Local spellings that are not the currency's code, symbol or English name. */
const LOCAL_LABELS: Partial<Record<string, string[]>> = {
  AED: ['dh', 'dhs', 'د.إ'],
  BDT: ['tk'],
  BHD: ['bd'],
  BRL: ['reais'],
  CHF: ['fr'],
  CNY: ['元', '￥', 'rmb', 'yuan'],
  HKD: ['hk$'],
  INR: RUPEE_LABELS,
  JPY: ['円', '￥'],
  KES: ['sh', 'kshs'],
  LKR: RUPEE_LABELS,
  MUR: RUPEE_LABELS,
  NGN: ['n'],
  NPR: RUPEE_LABELS,
  OMR: ['ro', '﷼'],
  PHP: ['p'],
  PKR: RUPEE_LABELS,
  QAR: ['qr', '﷼'],
  SAR: ['sr', '﷼', 'ر.س'],
  USD: ['us$'],
};

function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/[. ]/g, '');
}

/** True when `label` is a way to write `currencyCode` beside an amount: "₹", "Rs.", "rupees". */
export function isCurrencyLabel(label: string, currencyCode: string): boolean {
  const { code, symbol, name } = getCurrency(currencyCode);
  const unitName = name.slice(name.lastIndexOf(' ') + 1);
  const unprefixedSymbol = /[$£]/.exec(symbol)?.[0] ?? symbol;
  return [code, symbol, unprefixedSymbol, unitName, `${unitName}s`, ...(LOCAL_LABELS[code] ?? [])]
    .map(normalizeLabel)
    .includes(normalizeLabel(label));
}

export function isAnyCurrencyLabel(label: string): boolean {
  return listCurrencies().some(({ code }) => isCurrencyLabel(label, code));
}
