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

  it.each([
    ['4', '2027-03-04'],
    ['27', '2027-02-27'],
    ['2 March', '2027-03-02'],
  ])('completes the start %j from the end date', async (start, startDate) => {
    const { record } = await previewRow({ Start: start, End: 'March 6, 2027' });
    expect(record).toMatchObject({ startDate, endDate: '2027-03-06' });
  });

  it('does not read the end date "2/27" as a day and a year', async () => {
    expect((await previewRow({ Start: '2/1/27', End: '2/27' })).record.endDate).toBe('2027-02-27');
  });

  it('takes the date of a UTC timestamp in the row’s zone', async () => {
    const { record } = await previewRow({ End: '2027-01-26T07:59:00Z', Zone: 'Pacific' });
    expect(record.endDate).toBe('2027-01-25');
  });

  it('keeps the date of midnight UTC', async () => {
    const { record } = await previewRow({ End: '2027-01-26T00:00:00Z', Zone: 'Pacific' });
    expect(record.endDate).toBe('2027-01-26');
  });

  it('asks for the zone of a UTC timestamp when the row has none', async () => {
    expect((await previewRow({ End: '2027-01-26T07:59:00Z' })).questionIds).toEqual([
      'dateTimezone',
    ]);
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

  it('puts a February deadline without a year before its September tournament', async () => {
    const { record } = await previewRow({ Start: '2027-09-04', Deadline: 'Feb 1' }, answers);
    expect(record.entryDeadline).toBe('2027-02-01T16:59:00.000Z');
  });

  it.each([
    ['7/13/26 11:59 PM MST', {}, '2026-07-14T06:59:00.000Z'],
    ['13/7/26 5pm AEST', {}, '2026-07-13T07:00:00.000Z'],
    ['13/7/26 5pm IST', { 'timezone:IST': 'Asia/Kolkata' }, '2026-07-13T11:30:00.000Z'],
    ['13/7/26 midnight GMT', { midnight: 'start' }, '2026-07-13T00:00:00.000Z'],
    ['13/7/26 midnight GMT', { midnight: 'end' }, '2026-07-13T23:59:00.000Z'],
  ])('reads %j with the answers %j', async (text, rowAnswers, expectedInstant) => {
    const { record, questionIds } = await previewRow({ Deadline: text }, rowAnswers);
    expect([record.entryDeadline, questionIds]).toEqual([expectedInstant, Object.keys(rowAnswers)]);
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

it('shortens a long name and keeps all of it in the notes', async () => {
  expect(await previewRow({ Tournament: 'x'.repeat(81) })).toMatchObject({
    record: { name: `${'x'.repeat(79)}…`, notes: 'x'.repeat(81) },
    issues: [{ field: 'name', code: 'shortened' }],
  });
});

it.each([
  ['End', 'Sunday', 'endDate'],
  ['Deadline', 'see website', 'entryDeadline'],
  ['Time zone', 'Mars', 'timezone'],
  ['Alternate', '#3', 'isAlternate'],
  ['Circuit', 'LTA', 'circuit'],
  ['Venue time zone', 'Mars', 'venueTimezone'],
  ['Fee', '$65 + doubles', 'fee'],
  ['Latitude', '91', 'lat'],
  ['Link', 'USTA page', 'sourceUrl'],
])('keeps the row when its %s cell is %j', async (header, text, field) => {
  expect(await previewRow({ [header]: text })).toMatchObject({
    status: 'new',
    record: { notes: `${header}: ${text}` },
    issues: [{ field, code: 'unreadable_cell' }],
  });
});

it.each([
  [{ Tournament: '' }, { field: 'name', code: 'required' }],
  [{ Notes: 'x'.repeat(5001) }, { field: 'notes', code: 'too_long', limit: 5000 }],
  [{ Start: 'Feb 30, 2027' }, { field: 'startDate', code: 'invalid_date', value: 'Feb 30, 2027' }],
  [{ End: 'Jan 21' }, { field: 'endDate', code: 'before_start' }],
  [{ 'Withdraw by': '2027-01-25 9:00 PT' }, { field: 'withdrawalDeadline', code: 'after_end' }],
  [{ Deadline: 'Feb 28 9:00 PT' }, { field: 'entryDeadline', code: 'after_end' }],
])('reports the cause for %j', async (cells, issue) => {
  expect(await previewRow(cells)).toMatchObject({
    rowNumber: 2,
    status: 'invalid',
    issues: [issue],
  });
});

it('asks about an unknown Zone cell by its name', async () => {
  const { questionIds } = await previewRow({ Deadline: '2027-01-14 17:00', Zone: 'IST' });
  expect(questionIds).toEqual(['timezone:IST']);
});

it.each([
  [{ Level: 'L4' }, 'usta', 'L4'],
  [{ Level: 'level 4' }, 'usta', 'L4'],
  [{ Level: 'USTA Level 5 Open' }, 'usta', 'L5 Open'],
  [{ Level: 'j 60' }, 'itf', 'J60'],
  [{ Level: 'ITF-J300' }, 'itf', 'J300'],
  [{ Level: 'UTR' }, 'utr', ''],
  [{ Level: 'UTR L4' }, 'utr', 'L4'],
  [{ Level: '4' }, null, '4'],
  [{ Level: 'L45' }, null, 'L45'],
  [{ Level: 'Grade 3' }, null, 'Grade 3'],
  [{ Level: 'TBD' }, null, ''],
  [{ Circuit: 'usta', Level: 'Level 4' }, 'usta', 'L4'],
  [{ Circuit: 'Other', Level: 'Level 4' }, 'other', 'Level 4'],
  [{ Circuit: 'LTA', Level: 'Level 4' }, null, 'Level 4'],
])('reads %j as circuit %j and level %j', async (cells, circuit, level) => {
  expect((await previewRow(cells)).record).toMatchObject({ circuit, level });
});

it.each([
  [{ 'Who takes?': 'Grandma' }, 'Grandma'],
  [{ 'Going with': 'Sam' }, 'Sam'],
  [{ 'Going with': 'TBD' }, ''],
])('reads %j as the chaperone %j', async (cells, chaperoneName) => {
  expect((await previewRow(cells)).record.chaperoneName).toBe(chaperoneName);
});

it('keeps the venue’s zone apart from the deadlines’ zone', async () => {
  const { record } = await previewRow({ 'Time zone': 'Eastern', 'Venue time zone': 'Phoenix' });
  expect(record).toMatchObject({ timezone: 'America/New_York', venueTimezone: 'America/Phoenix' });
});
