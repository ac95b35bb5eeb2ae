import { getSearchKey } from '../text';
import { listCurrencies, type Currency } from './currencies';

const NO_MATCH = -1;

/** Returns 0 for the closest kind of match, a higher number for a looser one, or NO_MATCH. */
function getMatchRank({ code, symbol, name, countries }: Currency, searchKey: string): number {
  return [
    getSearchKey(code) === searchKey || getSearchKey(symbol) === searchKey,
    getSearchKey(code).startsWith(searchKey) || getSearchKey(name).startsWith(searchKey),
    getSearchKey(name).includes(searchKey),
    countries.some((country) => getSearchKey(country).includes(searchKey)),
  ].indexOf(true);
}

/**
 * Lists the selectable currencies whose code, symbol, name or country matches `query`, closest
 * match first. Among equal matches, those in `preferredCodes` come first.
 */
export function searchCurrencies(query: string, preferredCodes: readonly string[]): Currency[] {
  const searchKey = getSearchKey(query);
  return listCurrencies()
    .map((currency) => ({
      currency,
      matchRank: getMatchRank(currency, searchKey),
      preferenceRank: preferredCodes.includes(currency.code) ? 0 : 1,
    }))
    .filter(({ matchRank }) => matchRank !== NO_MATCH)
    .sort(
      (left, right) =>
        left.matchRank - right.matchRank || left.preferenceRank - right.preferenceRank,
    )
    .map(({ currency }) => currency);
}
