import { buildTournament } from '../../../dev/jest/builders';
import {
  buildTournamentSchema,
  toTournamentFields,
  toTournamentPatch,
  toTournamentValues,
} from './tournamentForm';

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

  it('drops the pin when the city changes', () => {
    const values = buildValues({ city: 'Tucson', lat: 0, lng: 9 }, { city: 'Mesa' });

    expect(toTournamentFields(values)).toMatchObject({ lat: null, lng: null });
  });

  it('drops the alternate mark when the status is not entered', () => {
    const values = buildValues({ status: 'entered', isAlternate: true }, { status: 'planned' });

    expect(toTournamentFields(values).isAlternate).toBe(false);
  });
});

describe('toTournamentPatch', () => {
  it('sends a pin that stays together with a new city', () => {
    const patch = toTournamentPatch({ city: 'Mesa' }, { lat: 0, lng: 9 });

    expect(patch).toEqual({ city: 'Mesa', lat: 0, lng: 9 });
  });
});

describe('buildTournamentSchema', () => {
  const tournamentSchema = buildTournamentSchema();

  it('accepts an entry deadline that was stored after the end date', () => {
    const fields = { entryDeadline: '2027-02-28T20:00:30.000Z' };
    const schema = buildTournamentSchema(buildTournament(fields));

    expect(schema.isValidSync(buildValues(fields, { notes: 'Court 4' }))).toBe(true);
  });

  it('accepts a withdrawal deadline late on the end date in the tournament’s zone', () => {
    const values = buildValues({}, { withdrawalDeadline: '2027-01-25T23:59' });

    expect(tournamentSchema.isValidSync(values)).toBe(true);
  });

  it.each([
    [{ withdrawalDeadline: '2027-01-26T00:00' }, 'Withdrawal deadline can’t be after the end date'],
    [{ entryDeadline: '2027-02-28T12:00' }, 'Entry deadline can’t be after the end date'],
    [{ entryDeadline: '2027-01-12' }, 'Choose the time at which entries close'],
    [{ sourceUrl: 'ask the coach' }, 'Enter a web address, like playtennis.usta.com'],
    [{ name: '   ' }, 'Enter the tournament’s name'],
  ])('rejects %j', (edits, expectedMessage) => {
    expect(() => tournamentSchema.validateSync(buildValues({}, edits))).toThrow(expectedMessage);
  });
});
