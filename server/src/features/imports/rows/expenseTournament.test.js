import { describe, expect, it } from 'vitest';
import { MAYA, previewSheet } from '../../../../test/previewSheet.js';

const HEADER = 'Tournament,Date,Amount';
const DESERT_OPEN = {
  id: 'desert',
  playerId: MAYA.id,
  name: 'Désert Open',
  division: '',
  startDate: '2027-01-23',
  endDate: '2027-01-25',
};

const previewLines = (lines, { tournaments = [DESERT_OPEN], answers } = {}) =>
  previewSheet('expenses', [HEADER, ...lines], { seasonData: { tournaments }, answers });
const listTournamentIds = ({ records }) => records.map((record) => record.tournamentId);

describe('a named tournament', () => {
  const lines = ['desert open,2027-01-23,5'];

  it('is the nearest of that name, whatever its division', async () => {
    const tournaments = [
      { ...DESERT_OPEN, id: 'december', startDate: '2026-12-12' },
      { ...DESERT_OPEN, division: 'G14' },
    ];
    expect(listTournamentIds(await previewLines(lines, { tournaments }))).toEqual(['desert']);
  });

  it.each([
    ['last year’s edition', { startDate: '2026-01-24' }, 'distant_tournament'],
    ['another player’s', { playerId: 'leo-id' }, 'unknown_tournament'],
  ])('is not %s', async (_, fields, code) => {
    const { rows } = await previewLines(lines, { tournaments: [{ ...DESERT_OPEN, ...fields }] });
    expect(rows[0]).toMatchObject({
      record: { tournamentId: null, note: 'desert open' },
      issues: [{ code }],
    });
  });
});

describe('an empty cell', () => {
  const lines = ['Desert Open,2027-01-23,5', ',2027-01-24,6', ',2027-03-01,7'];

  it('raises a question on the dates of the tournament above', async () => {
    const { questions } = await previewLines(lines);
    expect(questions).toEqual([{ id: 'emptyTournament', example: 'Désert Open', answer: null }]);
  });

  it.each([
    ['above', ['desert', 'desert', null]],
    ['none', ['desert', null, null]],
  ])('follows the answer %s', async (emptyTournament, expectedIds) => {
    const preview = await previewLines(lines, { answers: { emptyTournament } });
    expect(listTournamentIds(preview)).toEqual(expectedIds);
  });

  it('takes the tournament of the heading above, up to the next total', async () => {
    const preview = await previewLines([
      'Desert Open',
      ',2026-12-20,5',
      'Total,,5',
      ',2027-01-24,6',
    ]);
    expect(listTournamentIds(preview)).toEqual(['desert', null]);
  });
});

it('flags an expense whose tournament name fits two divisions', async () => {
  const dates = { startDate: '2027-01-23', endDate: '2027-01-24' };
  const tournaments = ['G14', 'G16'].map((division) => ({
    ...dates,
    id: division,
    playerId: MAYA.id,
    name: 'Open',
    division,
  }));
  const lines = ['Date,Amount,Tournament', '2027-01-23,40,Open'];
  const { rows } = await previewSheet('expenses', lines, { seasonData: { tournaments } });
  expect(rows[0].issues).toMatchObject([{ code: 'ambiguous_tournament' }]);
});
