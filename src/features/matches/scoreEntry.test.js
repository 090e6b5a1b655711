import { formatScore } from '../../../server/src/domain/matchText.js';
import { buildMatch } from '../../../dev/jest/builders';
import {
  buildResult,
  createScoreEntry,
  describeMissingInput,
  eraseCell,
  getWinner,
  selectCell,
  toggleTiebreak,
  toggleTwoDigit,
  typeDigit,
} from './scoreEntry';

const emptyEntry = createScoreEntry(null, []);
const tiebreakEntry = toggleTiebreak(emptyEntry, 2);

const typeDigits = (digits, entry = emptyEntry) => [...digits].reduce(typeDigit, entry);
const getScore = (entry) => formatScore(buildResult(entry));

it.each([
  ['6475', '6–4 7–5', true],
  ['1626', '1–6 2–6', false],
  ['85', '8–5', true],
  ['4663759', '4–6 6–3 7–5', true],
  ['466361', '4–6 6–3 6–1', true],
  ['6446810', '6–4 4–6 [8–10]', false],
  ['6446107', '6–4 4–6 [10–7]', true],
  ['64461210', '6–4 4–6 [12–10]', true],
])('reads the keys %s as %s', (digits, score, isWin) => {
  const entry = typeDigits(digits);

  expect([getScore(entry), buildResult(entry).isWin]).toEqual([score, isWin]);
});

it.each([
  ['107', '[10–7]'],
  ['710', '[7–10]'],
  ['101', '[10–1]'],
  ['1214', '[12–14]'],
  ['210', '[2–10]'],
])('reads the keys %s in a match tiebreak as %s', (digits, score) => {
  expect(getScore(typeDigits(`4663${digits}`, tiebreakEntry))).toBe(`4–6 6–3 ${score}`);
});

it('takes a lone 1 in a match tiebreak when the next cell is tapped', () => {
  const entry = typeDigits('10', selectCell(typeDigits('46631', tiebreakEntry), 5));

  expect(getScore(entry)).toBe('4–6 6–3 [1–10]');
});

it.each([
  ['10–8 6–1', typeDigits('10861', toggleTwoDigit(emptyEntry))],
  ['8–10', typeDigits('10', toggleTwoDigit(typeDigits('8')))],
  ['4–6 6–3 [20–18]', typeDigits('2018', toggleTwoDigit(typeDigits('4663', tiebreakEntry)))],
])('takes two digits on request, for %s', (score, entry) => {
  expect(getScore(entry)).toBe(score);
});

it.each([
  ['a match tiebreak', typeDigits('4663107', tiebreakEntry), true],
  ['a full set', typeDigits('466375'), false],
])('starts a third set as %s when the last one was', (_title, lastEntry, isTiebreak) => {
  const matches = [lastEntry, typeDigits('6161')].map((entry) =>
    buildMatch({ result: buildResult(entry) }),
  );

  expect(createScoreEntry(null, matches).tiebreaks).toEqual([false, false, isTiebreak]);
});

it('rereads a 1 and a 0 as 10 when the set is marked a match tiebreak afterwards', () => {
  const entry = typeDigits('7', toggleTiebreak(typeDigits('644610'), 2));

  expect(getScore(entry)).toBe('6–4 4–6 [10–7]');
});

it('keeps an earlier set’s digits when its heading is tapped', () => {
  expect(toggleTiebreak(typeDigits('1663'), 0).cells.join()).toBe('1,6,6,3,,');
});

it('replaces an erased digit', () => {
  expect(getScore(typeDigits('3', eraseCell(typeDigits('6464'))))).toBe('6–4 6–3');
});

it('reopens a saved result unchanged', () => {
  const result = buildResult(typeDigits('4663107', tiebreakEntry));

  expect(buildResult(createScoreEntry(result, []))).toEqual(result);
});

it.each([
  ['the sets are level', typeDigits('6446')],
  ['a player retired', { ...typeDigits('6420'), ending: 'retired' }],
])('asks who won when %s', (_title, entry) => {
  expect(describeMissingInput(entry)).toMatch(/^Who won/);
});

it('lets the sets overrule an earlier answer', () => {
  expect(getWinner({ ...typeDigits('6464'), chosenIsWin: false }).isWin).toBe(true);
});

it('names a set that has one score', () => {
  expect(describeMissingInput(typeDigits('646'))).toBe('Set 2 needs both scores.');
});

it('saves a walkover without the typed sets', () => {
  const entry = { ...typeDigits('646'), ending: 'walkover', chosenIsWin: true };

  expect(buildResult(entry)).toEqual({ isWin: true, ending: 'walkover', sets: [] });
});
