// Text that already has apostrophes before a formula character gets one more, which makes the
// escaping reversible. csv-stringify's own escaping is not.
const FORMULA_START = /^'*\s*[=+\-@＝＋－＠]/;

/** Prefixes an apostrophe to text that a spreadsheet program would evaluate. */
export function escapeFormula(text) {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
