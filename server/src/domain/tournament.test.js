import { describe, expect, it } from 'vitest';
import { buildTournament } from '../../test/builders.js';
import { applyTournamentPatch, validateTournament } from './tournament.js';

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

describe('applyTournamentPatch', () => {
  const tournament = buildTournament({ address: '12 Main St', lat: 1, lng: 2 });

  it('clears the coordinates when the address changes', () => {
    const patched = applyTournamentPatch(tournament, { address: '9 Elm St' });

    expect(patched).toMatchObject({ lat: null, lng: null });
  });

  it('keeps the coordinates that come with the new address', () => {
    const patch = { address: '9 Elm St', lat: 3, lng: 4 };

    expect(applyTournamentPatch(tournament, patch)).toMatchObject(patch);
  });
});
