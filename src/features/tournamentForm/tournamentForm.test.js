import { buildTournament } from '../../../dev/jest/builders';
import { toTournamentFields, toTournamentValues, tournamentSchema } from './tournamentForm';

const buildValues = (fields, edits) => ({
  ...toTournamentValues(buildTournament(fields), 'America/Los_Angeles'),
  ...edits,
});

describe('toTournamentFields', () => {
  it('reads a deadline in the chosen zone', () => {
    const values = buildValues({}, { entryDeadline: '2027-01-12T14:00', timezone: 'UTC' });

    expect(toTournamentFields(values).entryDeadline).toBe('2027-01-12T14:00:00.000Z');
  });

  it('adds the scheme to a link typed without one', () => {
    const values = buildValues({}, { sourceUrl: ' playtennis.usta.com/t/1 ' });

    expect(toTournamentFields(values).sourceUrl).toBe('https://playtennis.usta.com/t/1');
  });

  it('keeps the pin when only spaces are added to the address', () => {
    const values = buildValues({ address: '1 Main St', lat: 0, lng: 9 }, { address: '1 Main St ' });

    expect(toTournamentFields(values)).toMatchObject({ lat: 0, lng: 9 });
  });

  it('drops the alternate mark when the status is not entered', () => {
    const values = buildValues({ status: 'entered', isAlternate: true }, { status: 'planned' });

    expect(toTournamentFields(values).isAlternate).toBe(false);
  });
});

describe('tournamentSchema', () => {
  it('accepts a withdrawal deadline late on the end date in the tournament’s zone', () => {
    const values = buildValues({}, { withdrawalDeadline: '2027-01-25T23:59' });

    expect(tournamentSchema.isValidSync(values)).toBe(true);
  });

  it.each([
    [{ withdrawalDeadline: '2027-01-26T00:00' }, 'Withdrawal deadline can’t be after the end date'],
    [{ sourceUrl: 'ask the coach' }, 'Enter a web address, like playtennis.usta.com'],
    [{ name: '   ' }, 'Enter the tournament’s name'],
  ])('rejects %j', (edits, expectedMessage) => {
    expect(() => tournamentSchema.validateSync(buildValues({}, edits))).toThrow(expectedMessage);
  });
});
