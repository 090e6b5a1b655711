import { buildExpense, buildTournament } from '../../../dev/jest/builders';
import { describeSeasonMove, describeSeasons } from './seasonNotes';

const tournament = buildTournament({ startDate: '2027-01-23' });

function describeDeletion(date) {
  const expense = buildExpense({ tournamentId: tournament.id, date });
  const records = {
    tournaments: { [tournament.id]: tournament },
    expenses: { [expense.id]: expense },
  };
  return describeSeasonMove(records, tournament.id);
}

it('names the season that a December fee moves to when its tournament is deleted', () => {
  expect(describeDeletion('2026-12-20')).toBe(
    '1 expense paid in 2026 will move from the 2027 season to 2026.',
  );
});

it('says nothing about an expense that stays in its season', () => {
  expect(describeDeletion('2027-01-02')).toBeNull();
});

it('says nothing about a new expense in the season that was shown', () => {
  expect(describeSeasons([{ name: 'Maya', season: 2027 }], 2027)).toBeNull();
});
