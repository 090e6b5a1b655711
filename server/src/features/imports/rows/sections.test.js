import { describe, expect, it } from 'vitest';
import { MAYA, previewSheet } from '../../../../test/previewSheet.js';

const listDateRanges = ({ records }) =>
  records.map(({ startDate, endDate }) => `${startDate} ${endDate}`);

describe('months', () => {
  const previewTournaments = (lines) =>
    previewSheet('tournaments', lines, { answers: { year: '2027' } });

  it('reads "6-7" as days of the month in the Month column', async () => {
    const preview = await previewTournaments(['Month,Dates,Name', 'February,6-7,A', ',20-21,B']);
    expect(listDateRanges(preview)).toEqual(['2027-02-06 2027-02-07', '2027-02-20 2027-02-21']);
  });

  it('reads "6-7" as days of the month in the heading above', async () => {
    const preview = await previewTournaments(['Dates,Name', 'FEBRUARY', '6-7,A']);
    expect(listDateRanges(preview)).toEqual(['2027-02-06 2027-02-07']);
  });

  it('reads "2-16" under February as one day', async () => {
    const preview = await previewTournaments(['Dates,Name', 'February', '2-16,A']);
    expect(listDateRanges(preview)).toEqual(['2027-02-16 2027-02-16']);
  });
});

describe('years', () => {
  it.each([
    [['Date,Name', '2026', 'Mar 6,A', '2027', 'Nov 5,B']],
    [['Year,Date,Name', '2026,Mar 6,A', '2027,Nov 5,B']],
  ])('gives each row of %j its own year', async (lines) => {
    const { records } = await previewSheet('tournaments', lines);
    expect(records.map((record) => record.startDate)).toEqual(['2026-03-06', '2027-11-05']);
  });

  it('asks when one heading covers a season that runs past New Year', async () => {
    const lines = ['Date,Name', '2026', 'Nov 6,A', 'Jan 5,B'];
    const { questions } = await previewSheet('tournaments', lines);
    expect(questions.map((question) => question.id)).toEqual(['year', 'startMonth']);
  });

  it('does not take a lone amount for a year', async () => {
    const lines = ['Date,Amount', 'Mar 6,2045', ',2045', 'Mar 7,5'];
    const { records } = await previewSheet('expenses', lines, { answers: { year: '2027' } });
    expect(records[1].date).toBe('2027-03-07');
  });
});

it('gives the rows under a player’s name to that player', async () => {
  const seasonData = { players: [MAYA, { id: 'leo-id', name: 'Leo' }] };
  const lines = ['Date,Amount', '2027-01-23,5', 'Leo', '2027-01-24,6'];
  const { records } = await previewSheet('expenses', lines, { seasonData });
  expect(records.map((record) => record.playerId)).toEqual([MAYA.id, 'leo-id']);
});

it('reads a second table by its own header', async () => {
  const lines = [
    'Date,Item,Amount',
    '2027-01-23,Hotel,200',
    'Date,Cost (EUR),Item',
    '2027-01-24,30,12',
  ];
  const { records } = await previewSheet('expenses', lines);
  expect(records[1]).toMatchObject({ amountCents: 3000, currency: 'EUR', note: '12' });
});

it.each([
  ['tournaments', ['Name,Start,City', 'Total Tennis Open,TBD,Reno']],
  ['expenses', ['Date,Amount,Note', '13/45/27,20,Total Wine']],
])('reports a row of %s with a bad date and "Total" in its name', async (collection, lines) => {
  expect((await previewSheet(collection, lines)).rows).toMatchObject([{ status: 'invalid' }]);
});
