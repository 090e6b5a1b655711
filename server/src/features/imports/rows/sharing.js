import { getPayerName, PAYERS } from '../../../domain/sharedCosts.js';
import { toMatchKey } from '../cells/text.js';
import { findBooleanWord } from '../cells/vocabulary.js';

const NO_PAYER = { payer: null, firstPayerPercent: null };
const PERCENTAGE = /^(100|\d\d?)(?:[.,]0+)?\s?(%?)$/;

/** A sheet without a payer column asks once for all its rows. An empty cell means no payer. */
function readPayer(row, { agreement, questions }) {
  const name = row.getLine('payer');
  const isNamed = (payer) => toMatchKey(getPayerName(agreement, payer)) === toMatchKey(name);
  const namedPayers = PAYERS.filter(isNamed);
  if (namedPayers.length === 1) {
    return namedPayers[0];
  }
  if ('payer' in row.section.columnIndexes && !row.getValue('payer')) {
    return null;
  }
  const id = name ? `payer:${toMatchKey(name)}` : 'payer';
  const answer = questions.ask(id, { example: name, choices: [...PAYERS, 'none'] });
  if (name && answer === 'none') {
    row.keepInNotes('payer');
  }
  return PAYERS.includes(answer) ? answer : null;
}

/** The cell holds the payer's own percentage, or answers "Shared?". A bare number may be money. */
function readFirstPayerPercent(row, payer, agreement) {
  const text = row.getValue('payerPercent');
  const word = /\d/.test(text) ? undefined : findBooleanWord(text || 'yes');
  if (word) {
    return word === 'yes' ? agreement.firstPayerPercent : null;
  }
  return row.readOptional('payerPercent', () => {
    const [, digits, sign] = PERCENTAGE.exec(text) ?? [];
    const isPercentage = digits && (sign || row.getHeader('payerPercent').includes('%'));
    return isPercentage ? { first: Number(digits), second: 100 - digits }[payer] : null;
  });
}

/**
 * @param {import('./rowReader.js').RowReader} row
 * @returns {{payer: 'first' | 'second' | null, firstPayerPercent: number | null}}
 */
export function readSharing(row, context) {
  if (!context.agreement?.isEnabled) {
    if (row.getValue('payer')) {
      row.moveToNotes('payer', 'shared_costs_off');
      row.keepInNotes('payerPercent');
    }
    return NO_PAYER;
  }
  const payer = readPayer(row, context);
  return {
    payer,
    firstPayerPercent: payer && readFirstPayerPercent(row, payer, context.agreement),
  };
}
