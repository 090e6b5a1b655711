import { buildMatch, buildTournament } from '../../../dev/jest/builders';
import { formatTournamentDay, getPhase, isAwaitingCompletion } from './phase';

const buildEvent = (fields) =>
  buildTournament({ startDate: '2027-01-23', endDate: '2027-01-25', status: 'entered', ...fields });

it.each([
  ['entered', '2027-01-22', 'before'],
  ['entered', '2027-01-23', 'during'],
  ['entered', '2027-01-25', 'during'],
  ['entered', '2027-01-26', 'after'],
  ['completed', '2027-01-24', 'after'],
  ['withdrawn', '2027-01-24', 'before'],
])('puts a tournament that is %s on %s in the phase %s', (status, today, phase) => {
  expect(getPhase(buildEvent({ status }), today)).toBe(phase);
});

it('counts the days of a tournament from 1', () => {
  expect(formatTournamentDay(buildEvent(), '2027-01-24')).toBe('Day 2 of 3');
});

it.each([
  [{ status: 'entered' }, '2027-01-26', false, true],
  [{ status: 'entered' }, '2027-01-25', true, false],
  [{ status: 'planned' }, '2027-01-26', true, true],
  [{ status: 'planned' }, '2027-01-26', false, false],
  [{ isAlternate: true }, '2027-01-26', false, false],
  [{ status: 'completed' }, '2027-01-26', true, false],
])('%j on %s, with matches: %s, awaits completion: %s', (fields, today, hasMatches, expected) => {
  const matches = hasMatches ? [buildMatch()] : [];

  expect(isAwaitingCompletion(buildEvent(fields), { today, matches })).toBe(expected);
});

it('does not await completion while rain has moved a match past the last day', () => {
  const matches = [buildMatch({ date: '2027-01-26' })];

  expect(isAwaitingCompletion(buildEvent(), { today: '2027-01-26', matches })).toBe(false);
});
