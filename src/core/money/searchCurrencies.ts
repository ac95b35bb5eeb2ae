import { getSearchKey } from '../text';
import { listCurrencies, type Currency } from './currencies';

const NO_MATCH = -1;
const MIN_STEM_LENGTH = 4;

/** Common search words that the ISO 4217 names of these currencies and their countries lack. */
const SEARCH_ALIASES: Partial<Record<string, string>> = {
  AED: 'Dubai Abu Dhabi',
  CNY: 'Chinese RMB',
  GBP: 'UK British England',
  KRW: 'South',
  QAR: 'riyal',
  TRY: 'Turkey',
  USD: 'USA',
};

/** A search word matches the start of a word, or extends one: "japanese", "rupees". */
function matchesEveryWord({ code, name, countries }: Currency, searchKey: string): boolean {
  const words = getSearchKey([name, ...countries, SEARCH_ALIASES[code]].join(' ')).split(/\W+/);
  return searchKey
    .split(' ')
    .every((searchWord) =>
      words.some(
        (word) =>
          word.startsWith(searchWord) ||
          (word.length >= MIN_STEM_LENGTH && searchWord.startsWith(word)),
      ),
    );
}

/** Returns 0 for the closest kind of match, a higher number for a looser one, or NO_MATCH. */
function getMatchRank(currency: Currency, searchKey: string): number {
  const { code, symbol, name } = currency;
  return [
    getSearchKey(code) === searchKey || getSearchKey(symbol) === searchKey,
    getSearchKey(code).startsWith(searchKey) || getSearchKey(name).startsWith(searchKey),
    getSearchKey(name).includes(searchKey),
    matchesEveryWord(currency, searchKey),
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
