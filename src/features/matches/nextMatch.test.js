import { buildMatch, buildTournament } from '../../../dev/jest/builders';
import { buildMatchDraft, describeFollowingMatch } from './nextMatch';

const tournament = buildTournament({ startDate: '2027-01-23', endDate: '2027-01-25' });
const WIN = { isWin: true, ending: 'played_out', sets: [] };
const LOSS = { ...WIN, isWin: false };

const buildDraft = (matches, context) =>
  buildMatchDraft(matches, { tournament, today: '2027-01-23', ...context });

describe('describeFollowingMatch', () => {
  it.each([
    [{ round: 'round_of_32' }, true, 'the round of 16'],
    [{ round: 'quarterfinal' }, true, 'the semifinal'],
    [{ round: 'quarterfinal' }, false, 'a consolation match'],
    [{ round: 'round_robin' }, false, 'the next match'],
    [{ round: null }, true, 'the next match'],
    [{ round: 'final' }, true, null],
    [{ round: 'final' }, false, null],
    [{ round: 'semifinal', isConsolation: true }, false, null],
  ])('follows %j, won: %s, with %s', (fields, isWin, expected) => {
    const match = buildMatch(fields);

    expect(describeFollowingMatch(match, { isWin, matches: [match] })).toBe(expected);
  });

  it('offers nothing when the next round is already there', () => {
    const matches = [buildMatch({ round: 'semifinal' }), buildMatch({ round: 'final' })];

    expect(describeFollowingMatch(matches[0], { isWin: true, matches })).toBeNull();
  });

  it('offers nothing in a tournament with 40 matches', () => {
    const matches = Array.from({ length: 40 }, () => buildMatch());

    expect(describeFollowingMatch(matches.at(-1), { isWin: true, matches })).toBeNull();
  });
});

describe('buildMatchDraft', () => {
  it.each([
    ['before the tournament', '2027-01-20', '2027-01-23'],
    ['during the tournament', '2027-01-24', '2027-01-24'],
    ['after the tournament', '2027-03-01', '2027-01-23'],
  ])('dates a first match that is added %s', (_title, today, date) => {
    expect(buildDraft([], { today })).toMatchObject({ event: 'singles', date });
  });

  it('moves to the next day after two matches of one event', () => {
    expect(buildDraft([buildMatch(), buildMatch()]).date).toBe('2027-01-24');
  });

  it('continues in the consolation draw after a loss', () => {
    const matches = [buildMatch({ round: 'round_of_16', result: LOSS })];

    expect(buildDraft(matches)).toMatchObject({ round: null, isConsolation: true });
  });

  it('follows a round that was played without a time', () => {
    const matches = [
      buildMatch({ round: 'semifinal', result: WIN }),
      buildMatch({ round: 'quarterfinal', time: '09:00', result: WIN }),
    ];

    expect(buildDraft(matches).round).toBe('final');
  });

  it('continues doubles in its own draw, with the same partner', () => {
    const matches = [
      buildMatch({ event: 'doubles', round: 'semifinal', partnerName: 'Priya', result: WIN }),
      buildMatch({ round: 'round_of_16', result: WIN }),
    ];

    expect(buildDraft(matches, { event: 'doubles' })).toMatchObject({
      round: 'final',
      partnerName: 'Priya',
    });
  });
});
