import { describe, expect, it } from 'vitest';
import { buildTournament } from '../../test/builders.js';
import {
  applyTournamentPatch,
  validateStoredTournament,
  validateTournament,
} from './tournament.js';

describe('validateTournament', () => {
  const lateDeadline = { endDate: '2027-01-25', withdrawalDeadline: '2027-01-26T07:00:00Z' };

  it.each([
    ['a one-day tournament', { startDate: '2027-01-23', endDate: '2027-01-23' }],
    [
      'a deadline on the end date in its zone',
      { ...lateDeadline, timezone: 'America/Los_Angeles' },
    ],
    ['latitude 0', { lat: 0, lng: 32.5 }],
  ])('accepts %s', (_description, fields) => {
    expect(validateTournament(buildTournament(fields))).toEqual([]);
  });

  it.each([
    ['withdrawalDeadline', 'after_end', { ...lateDeadline, timezone: 'America/New_York' }],
    ['sourceUrl', 'invalid', { sourceUrl: 'ftp://example.com' }],
    ['lng', 'required', { lat: 0, lng: null }],
  ])('rejects %s as %s', (field, code, fields) => {
    expect(validateTournament(buildTournament(fields))).toMatchObject([{ field, code }]);
  });
});

describe('an entry deadline after the end date', () => {
  const tournament = buildTournament({
    startDate: '2027-02-06',
    endDate: '2027-02-07',
    timezone: 'America/Los_Angeles',
    entryDeadline: '2027-02-28T20:00:00.000Z',
  });
  const expectedErrors = [{ field: 'entryDeadline', code: 'after_end' }];

  it('is rejected in a new tournament', () => {
    expect(validateTournament(tournament)).toMatchObject(expectedErrors);
  });

  it('is rejected when the end date moves before it', () => {
    const previous = { ...tournament, endDate: '2027-03-07' };

    expect(validateTournament(tournament, { previous })).toMatchObject(expectedErrors);
  });

  it('does not block an edit of a tournament that was stored with it', () => {
    const edited = { ...tournament, notes: 'Court 4' };

    expect(validateTournament(edited, { previous: tournament })).toEqual([]);
  });

  it('is accepted in a write that release 1.0.0 queued', () => {
    expect(validateStoredTournament(tournament)).toEqual([]);
  });
});

describe('applyTournamentPatch', () => {
  const tournament = buildTournament({ address: '12 Main St', lat: 1, lng: 2 });

  it.each(['address', 'city'])('clears the coordinates when the %s changes', (field) => {
    const patched = applyTournamentPatch(tournament, { [field]: 'Elm' });

    expect(patched).toMatchObject({ lat: null, lng: null });
  });

  it('keeps the coordinates that come with the new address', () => {
    const patch = { address: '9 Elm St', lat: 3, lng: 4 };

    expect(applyTournamentPatch(tournament, patch)).toMatchObject(patch);
  });
});
