import { describe, expect, it } from 'vitest';
import { isOfficialUrl } from './sources.js';
import { buildTournamentDraft } from './tournamentDraft.js';

function buildDraft(text, report) {
  return buildTournamentDraft({
    text: `Valley Open. ${text}`,
    report: { name: 'Valley Open', ...report },
    today: '2027-01-10',
  });
}

function buildDeadlineDraft(quote) {
  return buildDraft(`June 7, 2027. ${quote}`, { startDate: '2027-06-07', entryDeadline: quote });
}

describe('buildTournamentDraft', () => {
  it.each(['April 10-12, 2027', 'Apr 10 – 12', '10th-12th April 2027', '10/04/2027 to 12/04/2027'])(
    'keeps the dates of "%s"',
    (text) => {
      const dates = { startDate: '2027-04-10', endDate: '2027-04-12' };

      expect(buildDraft(text, dates)).toMatchObject(dates);
    },
  );

  it.each([
    ['another day', 'April 11, 2027'],
    ['another year', 'April 10, 2026'],
    ['another year in its heading', '2026 season. April 10'],
  ])('drops a date when the text has %s', (_description, text) => {
    expect(buildDraft(text, { startDate: '2027-04-10' })).not.toHaveProperty('startDate');
  });

  it.each([
    ['a street number', 'April 10-12. 2000 Club Dr'],
    ['a street number right after the dates', 'April 10-12\n2000 Club Dr'],
    ['a copyright footer', 'April 10-12\n© 2026 Valley Tennis'],
    ['a phone number', 'April 10-12. Call 602-555-2019'],
    ['a deadline in the year before', 'April 10-12. Entries open December 28, 2026'],
  ])('keeps dates without a year beside %s', (_description, text) => {
    const dates = { startDate: '2027-04-10', endDate: '2027-04-12' };

    expect(buildDraft(text, dates)).toMatchObject(dates);
  });

  it('does not take the year from a copyright footer', () => {
    const draft = buildDraft('April 10\n© 2026', { startDate: '2026-04-10' });

    expect(draft).not.toHaveProperty('startDate');
  });

  it('drops a venue that the text does not name', () => {
    expect(buildDraft('Phoenix, AZ', { venueName: 'Phoenix Tennis Center' })).toEqual({
      name: 'Valley Open',
    });
  });

  it('returns null when the text does not contain the name', () => {
    expect(buildDraft('', { name: 'Desert Open' })).toBeNull();
  });

  it.each([
    ['Entry deadline: Tue 11th May 2027 by 14:00GMT', '2027-05-11T14:00:00.000Z'],
    ['Entries close May 27 at 11:59 a.m. Eastern', '2027-05-27T15:59:00.000Z'],
    ['Entries closed Jan 5, 2027 11:59 PM (PST)', '2027-01-06T07:59:00.000Z'],
    ['Entries close May 27, 2027 11:59 PM UTC−5', '2027-05-28T04:59:00.000Z'],
    ['Entries close May 27, 2027 11:59 PM GMT+5:30', '2027-05-27T18:29:00.000Z'],
    ['Entries close May 27, 2027 11:59 PM (GMT-05:00) Eastern Time', '2027-05-28T03:59:00.000Z'],
  ])('resolves "%s"', (quote, expected) => {
    expect(buildDeadlineDraft(quote).entryDeadline).toBe(expected);
  });

  it.each([
    'Entries close May 27, 2027',
    'Entries close May 27, 2027 at 5:00 PM',
    'Entries close May 27, 2027 14:00 GMT - 2 days before the draw',
  ])('puts the incomplete deadline "%s" into the notes', (quote) => {
    expect(buildDeadlineDraft(quote)).toEqual({
      name: 'Valley Open',
      startDate: '2027-06-07',
      notes: quote,
    });
  });

  it('does not take another labelled time for the entry deadline', () => {
    expect(buildDeadlineDraft('Check-in June 6, 2027 at 5:00 PM ET')).not.toHaveProperty(
      'entryDeadline',
    );
  });
});

describe('isOfficialUrl', () => {
  it.each([
    ['https://playtennis.usta.com/a', true],
    ['https://playtennis.usta.com.example.com/a', false],
    ['https://playtennis.usta.com@example.com/a', false],
    ['ftp://www.usta.com/a', false],
    ['', false],
  ])('judges "%s" as %s', (url, expected) => {
    expect(isOfficialUrl(url)).toBe(expected);
  });
});
