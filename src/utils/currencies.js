import ISO_CURRENCIES from 'currency-codes/data';
import { normalizeSearchText } from '../../server/src/domain/searchText.js';

export const COMMON_CODES = ['USD', 'CAD', 'EUR', 'GBP', 'AUD', 'MXN'];

// ISO 4217 files metals and test codes under pseudo-countries that start with "Zz".
const CURRENCIES = ISO_CURRENCIES.filter(({ countries }) => !countries[0].startsWith('Zz')).map(
  ({ code, currency, countries }) => ({ code, name: currency, countries }),
);

function getRank({ code }) {
  return COMMON_CODES.includes(code) ? COMMON_CODES.indexOf(code) : COMMON_CODES.length;
}

/** Matches `query` against codes, names and countries. Common currencies come first. */
export function searchCurrencies(query) {
  const searchText = normalizeSearchText(query);
  return CURRENCIES.filter(({ code, name, countries }) =>
    normalizeSearchText([code, name, ...countries].join(' ')).includes(searchText),
  ).sort((first, second) => getRank(first) - getRank(second));
}
