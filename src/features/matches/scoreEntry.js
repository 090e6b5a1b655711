import { getIsWinBySets } from '../../../server/src/domain/match.js';

/** @import { Match, MatchResult } from '../../api/types' */

/**
 * The state of the score keypad.
 *
 * @typedef {object} ScoreEntry
 * @property {string[]} cells The typed digits: for each set, the player's and then the opponent's.
 * @property {number} cellIndex The cell that takes the next digit; `cells.length` after the last.
 * @property {boolean} isTwoDigit Whether the user chose two digits for that cell.
 * @property {boolean} isAppending Whether the next digit is that cell's second.
 * @property {boolean[]} tiebreaks Whether each set is a match tiebreak.
 * @property {MatchResult['ending']} ending
 * @property {boolean | null} chosenIsWin Counts only when the sets do not decide the winner.
 */

export const SET_INDEXES = [0, 1, 2];

// In a match tiebreak, a score of 2 is more common than one in the twenties.
const TIEBREAK_TENS_DIGIT = '1';

const getSetIndex = (cellIndex) => Math.floor(cellIndex / 2);
const getSetCells = ({ cells }, setIndex) => cells.slice(setIndex * 2, setIndex * 2 + 2);
const replaceAt = (values, index, value) => values.map((old, i) => (i === index ? value : old));

/**
 * @param {MatchResult | null} result
 * @param {Match[]} playerMatches Oldest first. A third set starts as the last one among them did.
 * @returns {ScoreEntry}
 */
export function createScoreEntry(result, playerMatches) {
  const sets = result?.sets ?? [];
  const lastThirdSet = playerMatches.findLast((match) => match.result?.sets[2])?.result.sets[2];
  const defaultTiebreaks = [false, false, lastThirdSet?.isMatchTiebreak ?? false];
  return {
    cells: SET_INDEXES.flatMap((index) =>
      sets[index] ? [`${sets[index].playerScore}`, `${sets[index].opponentScore}`] : ['', ''],
    ),
    cellIndex: sets.length * 2,
    isTwoDigit: false,
    isAppending: false,
    tiebreaks: SET_INDEXES.map((index) => sets[index]?.isMatchTiebreak ?? defaultTiebreaks[index]),
    ending: result?.ending ?? 'played_out',
    chosenIsWin: result?.isWin ?? null,
  };
}

/** @param {ScoreEntry} entry */
export const selectCell = (entry, cellIndex) => ({
  ...entry,
  cellIndex,
  isTwoDigit: false,
  isAppending: false,
});

/**
 * Makes the current cell take two digits, as in a set of 10–8, or undoes that.
 *
 * @param {ScoreEntry} entry
 */
export const toggleTwoDigit = (entry) => ({
  ...entry,
  isTwoDigit: !entry.isTwoDigit,
  isAppending: false,
});

/** Whether an ordinary set holds single digits that a match tiebreak would read differently. */
function isMistypedTiebreak(entry, setIndex) {
  const setCells = getSetCells(entry, setIndex);
  return (
    !entry.tiebreaks[setIndex] &&
    setCells.includes(TIEBREAK_TENS_DIGIT) &&
    setCells.every((text) => text.length <= 1)
  );
}

/** Reads the set's digits again as a match tiebreak: 1 and 0 become 10. */
function retypeAsTiebreak(entry, setIndex) {
  const emptiedEntry = {
    ...selectCell(entry, setIndex * 2),
    cells: entry.cells.map((text, index) => (getSetIndex(index) === setIndex ? '' : text)),
    tiebreaks: replaceAt(entry.tiebreaks, setIndex, true),
  };
  return [...getSetCells(entry, setIndex).join('')].reduce(typeDigit, emptiedEntry);
}

/**
 * A digit after the last cell shows that the third set is a match tiebreak, as in 8, 1, 0.
 *
 * @param {ScoreEntry} entry
 */
export function typeDigit(entry, digit) {
  const { cells, cellIndex, isTwoDigit, isAppending, tiebreaks } = entry;
  if (cellIndex === cells.length) {
    const setIndex = SET_INDEXES.at(-1);
    return isMistypedTiebreak(entry, setIndex)
      ? typeDigit(retypeAsTiebreak(entry, setIndex), digit)
      : entry;
  }
  const text = isAppending ? cells[cellIndex] + digit : digit;
  const typedEntry = { ...entry, cells: replaceAt(cells, cellIndex, text) };
  const isTensDigit =
    isTwoDigit || (tiebreaks[getSetIndex(cellIndex)] && digit === TIEBREAK_TENS_DIGIT);
  return isTensDigit && !isAppending
    ? { ...typedEntry, isAppending: true }
    : selectCell(typedEntry, cellIndex + 1);
}

/**
 * Empties the current cell, or the previous one when the current one is empty.
 *
 * @param {ScoreEntry} entry
 */
export function eraseCell(entry) {
  const cellIndex = entry.cells[entry.cellIndex]
    ? entry.cellIndex
    : Math.max(entry.cellIndex - 1, 0);
  return { ...selectCell(entry, cellIndex), cells: replaceAt(entry.cells, cellIndex, '') };
}

/** @param {ScoreEntry} entry */
export function toggleTiebreak(entry, setIndex) {
  const isLastTyped = getSetIndex(entry.cellIndex - 1) === setIndex;
  if (isLastTyped && isMistypedTiebreak(entry, setIndex)) {
    return retypeAsTiebreak(entry, setIndex);
  }
  const tiebreaks = replaceAt(entry.tiebreaks, setIndex, !entry.tiebreaks[setIndex]);
  return { ...entry, isAppending: false, tiebreaks };
}

/** The sets that have both scores. A walkover has none. */
function listSets(entry) {
  const indexes = entry.ending === 'walkover' ? [] : SET_INDEXES;
  return indexes
    .filter((index) => getSetCells(entry, index).every(Boolean))
    .map((index) => {
      const [playerScore, opponentScore] = getSetCells(entry, index).map(Number);
      return { playerScore, opponentScore, isMatchTiebreak: entry.tiebreaks[index] };
    });
}

/**
 * @param {ScoreEntry} entry
 * @returns {{isWin: boolean | null, isAsked: boolean}} `isAsked` unless the sets decide it.
 */
export function getWinner(entry) {
  const isWinBySets = entry.ending === 'played_out' ? getIsWinBySets(listSets(entry)) : null;
  return { isWin: isWinBySets ?? entry.chosenIsWin, isAsked: isWinBySets === null };
}

/**
 * @param {ScoreEntry} entry
 * @returns {string | null} What the user must add before the result can be saved.
 */
export function describeMissingInput(entry) {
  const halfSetIndex = SET_INDEXES.findIndex(
    (index) => getSetCells(entry, index).filter(Boolean).length === 1,
  );
  if (halfSetIndex !== -1 && entry.ending !== 'walkover') {
    return `Set ${halfSetIndex + 1} needs both scores.`;
  }
  return getWinner(entry).isWin === null ? 'Who won? Tap “Won” beside a name.' : null;
}

/**
 * @param {ScoreEntry} entry
 * @returns {MatchResult}
 */
export const buildResult = (entry) => ({
  isWin: getWinner(entry).isWin,
  ending: entry.ending,
  sets: listSets(entry),
});
