import { buildTournament } from '../../../dev/jest/builders';
import { buildNextYearDraft, buildSiblingDraft } from './copies';

const tournament = buildTournament({
  playerId: 'maya',
  name: '2027 Desert Open',
  venueName: 'Saguaro Tennis Center',
  lat: 32.2,
  lng: -110.9,
  division: 'Girls 14',
  status: 'entered',
  entryDeadline: '2027-01-12T14:00:00.000Z',
  withdrawalDeadline: '2027-01-19T14:00:00.000Z',
  sourceUrl: 'https://playtennis.usta.com/desert-2027',
});

describe('buildSiblingDraft', () => {
  const draft = buildSiblingDraft(tournament, 'leo');

  it('gives the sibling the same dates, deadlines and venue', () => {
    const { startDate, endDate, entryDeadline, venueName, lat } = tournament;

    expect(draft).toMatchObject({
      playerId: 'leo',
      startDate,
      endDate,
      entryDeadline,
      venueName,
      lat,
    });
  });

  it.each(['id', 'status', 'division'])('leaves out %s', (field) => {
    expect(draft).not.toHaveProperty(field);
  });
});

describe('buildNextYearDraft', () => {
  it.each([
    ['2027-01-23', '2027-01-25', '2028-01-22', '2028-01-24'],
    ['2027-06-11', '2027-06-13', '2028-06-09', '2028-06-11'],
    ['2027-12-30', '2028-01-02', '2028-12-28', '2028-12-31'],
  ])('keeps the weekdays of %s to %s', (startDate, endDate, expectedStart, expectedEnd) => {
    expect(buildNextYearDraft({ ...tournament, startDate, endDate })).toMatchObject({
      startDate: expectedStart,
      endDate: expectedEnd,
    });
  });

  it('moves a tournament on 1 January into the next season', () => {
    const draft = buildNextYearDraft({ ...tournament, startDate: '2027-01-01' });

    expect(draft.startDate).toBe('2028-01-07');
  });

  it('advances the year in the name', () => {
    expect(buildNextYearDraft(tournament).name).toBe('2028 Desert Open');
  });

  it.each(['entryDeadline', 'withdrawalDeadline', 'sourceUrl', 'status'])(
    'leaves out %s',
    (field) => {
      expect(buildNextYearDraft(tournament)).not.toHaveProperty(field);
    },
  );
});

it.each([buildSiblingDraft, buildNextYearDraft])('%p keeps the venue’s zone', (buildDraft) => {
  const draft = buildDraft({ ...tournament, venueTimezone: 'America/Phoenix' });

  expect(draft.venueTimezone).toBe('America/Phoenix');
});
