import { unescapeFormula } from '../../exports/formulaEscaping.js';

const CONTROL_CHARACTERS = /(?![\t\r\n])\p{Cc}/gu;
const PLACEHOLDER = /^([$€£]? *[-–—]+|[-–—?]*|n\/?a|tb[acd]|none|unknown)$/i;

/** @param {import('../sheets/readSheets.js').Cell} [cell] */
export function getCellText(cell = '') {
  return unescapeFormula(
    String(cell).toWellFormed().replace(CONTROL_CHARACTERS, '').normalize().trim(),
  );
}

/** True for empty text and for what people type in place of a value, such as "TBD". */
export function isPlaceholder(text) {
  return PLACEHOLDER.test(text);
}

/** Cuts `text` to `maxLength` code points, the last of which is an ellipsis. */
export function shortenText(text, maxLength) {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

/** A key for comparing names that ignores letter case, accents, punctuation and spacing. */
export function toMatchKey(text) {
  const key = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  return key || text;
}

/**
 * Turns `{ value: 'synonym, synonym' }` into a function from text to its value or undefined.
 * A plural matches its singular.
 */
export function createSynonymLookup(synonymsByValue) {
  const toSingularKey = (text) => toMatchKey(text).replace(/s$/, '');
  const valuesByKey = new Map(
    Object.entries(synonymsByValue).flatMap(([value, synonyms]) =>
      synonyms.split(',').map((synonym) => [toSingularKey(synonym), value]),
    ),
  );
  return (text) => valuesByKey.get(toSingularKey(text));
}
