import { describe, expect, it } from 'vitest';
import { previewSheet } from '../../../../test/previewSheet.js';

/** Previews one row, given as cells by header, on top of a valid tournament. */
async function previewRow(cells, answers) {
  const row = { Tournament: 'Desert Open', Start: '2027-01-23', ...cells };
  const lines = [Object.keys(row).join('\t'), Object.values(row).join('\t')];
  const { rows, questions } = await previewSheet('tournaments', lines, { answers });
  return { ...rows[0], questionIds: questions.map((question) => question.id) };
}

describe('dates', () => {
  it('ends a tournament with one date on that date', async () => {
    expect((await previewRow({})).record.endDate).toBe('2027-01-23');
  });

  it('takes both dates from a range', async () => {
    const { record } = await previewRow({ Start: 'Jan 23-25' }, { year: '2027' });
    expect(record).toMatchObject({ startDate: '2027-01-23', endDate: '2027-01-25' });
  });
});

describe('deadlines', () => {
  const answers = { deadlineTime: '11:59', timezone: 'America/New_York' };

  it('asks once for the time and the zone of date-only deadlines', async () => {
    const { questionIds } = await previewRow({ Deadline: '1/14/27', 'Withdraw by': '1/18/27' });
    expect(questionIds).toEqual(['deadlineTime', 'timezone']);
  });

  it('applies the answered time and zone', async () => {
    const { record } = await previewRow({ Deadline: '1/14/27' }, answers);
    expect(record).toMatchObject({
      entryDeadline: '2027-01-14T16:59:00.000Z',
      timezone: 'America/New_York',
    });
  });

  it('asks nothing when the cell has a time and a zone', async () => {
    expect(await previewRow({ Deadline: 'Tue 12th Jan 2027 by 14:00GMT' })).toMatchObject({
      record: { entryDeadline: '2027-01-12T14:00:00.000Z' },
      questionIds: [],
    });
  });

  it('puts a December deadline without a year before its January tournament', async () => {
    const { record } = await previewRow({ Deadline: 'Dec 28' }, answers);
    expect(record.entryDeadline).toBe('2026-12-28T16:59:00.000Z');
  });

  it('reads "TBD" as no deadline', async () => {
    expect((await previewRow({ Deadline: 'TBD' })).record.entryDeadline).toBeNull();
  });
});

describe('status', () => {
  it('reads a waitlisted entry as an entered alternate', async () => {
    const { record } = await previewRow({ Status: 'Waitlisted' });
    expect(record).toMatchObject({ status: 'entered', isAlternate: true });
  });

  it('keeps an unknown status in the notes, with a warning', async () => {
    expect(await previewRow({ Status: 'Ask coach', Notes: 'Clay' })).toMatchObject({
      record: { status: 'planned', notes: 'Clay · Ask coach' },
      issues: [{ code: 'unknown_status', value: 'Ask coach' }],
    });
  });
});

it.each([
  [{ Tournament: '' }, { field: 'name', code: 'required' }],
  [{ Tournament: 'x'.repeat(81) }, { field: 'name', code: 'too_long', limit: 80 }],
  [{ Start: 'Feb 30, 2027' }, { field: 'startDate', code: 'invalid_date', value: 'Feb 30, 2027' }],
  [{ End: 'Jan 21' }, { field: 'endDate', code: 'before_start' }],
  [{ 'Withdraw by': '2027-01-25 9:00 PT' }, { field: 'withdrawalDeadline', code: 'after_end' }],
  [{ 'Time zone': 'Mars' }, { field: 'timezone', code: 'invalid' }],
  [
    { Latitude: '91', Longitude: '0' },
    { field: 'lat', code: 'invalid' },
  ],
])('reports the cause for %j', async (cells, issue) => {
  expect(await previewRow(cells)).toMatchObject({
    rowNumber: 2,
    status: 'invalid',
    issues: [issue],
  });
});
