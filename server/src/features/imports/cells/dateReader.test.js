import { describe, expect, it } from 'vitest';
import { createQuestionLog } from '../questions.js';
import { createDateReader } from './dateReader.js';

function readColumn(texts, answers = {}) {
  const questions = createQuestionLog(answers);
  const readDates = createDateReader({ rowDateTexts: texts, otherDateTexts: [] }, questions);
  const dates = texts.map((text) => readDates(text));
  const openQuestions = questions.list().filter((question) => question.answer === null);
  return { dates, openQuestionIds: openQuestions.map((question) => question.id) };
}

describe('a single date', () => {
  it.each([
    '2027-01-23',
    '2027/1/23',
    '20270123',
    '1/23/27',
    '23/01/2027',
    '23.01.2027',
    '23. 1. 2027',
    '23. 01. 2027.',
    '1. 23. 2027',
    '2027. 1. 23.',
    '2027 01 23',
    '23 01 2027',
    '23. Jan. 2027',
    'Jan. 23. 2027',
    '23 Jan 2027',
    '23 JAN 27',
    '23-Jan-27',
    'Jan-23-27',
    'Saturday, January 23rd, 2027',
    "Jan. 23 '27",
    '46410',
    '2027-01-23 00:00:00',
  ])('reads %j without a question', (text) => {
    expect(readColumn([text])).toMatchObject({
      dates: [{ startDate: '2027-01-23', endDate: undefined }],
      openQuestionIds: [],
    });
  });

  it.each(['2/30/27', '2/29/27', '13/13/27', 'Jan 2027', '1/23/207', 'next week', '1234', '2027'])(
    'rejects %j',
    (text) => {
      expect(readColumn([text]).dates).toEqual([null]);
    },
  );
});

describe('a range', () => {
  it.each([
    ['Jan 23-25', '2027-01-23', '2027-01-25'],
    ['Jan 23 – 25, 2027', '2027-01-23', '2027-01-25'],
    ['23-25 Jan 2027', '2027-01-23', '2027-01-25'],
    ['1/23-1/25', '2027-01-23', '2027-01-25'],
    ['1/23-25', '2027-01-23', '2027-01-25'],
    ['1/23-2/2', '2027-01-23', '2027-02-02'],
    ['2/6-7/27', '2027-02-06', '2027-02-07'],
    ['4/10-11/27', '2027-04-10', '2027-04-11'],
    ['3/1-3/14', '2027-03-01', '2027-03-14'],
    ['29-2 Feb 2027', '2027-01-29', '2027-02-02'],
    ['23. 1. - 25. 1. 2027', '2027-01-23', '2027-01-25'],
    ['23.01 - 25.01', '2027-01-23', '2027-01-25'],
    ['23.-25.01.2027', '2027-01-23', '2027-01-25'],
    ['2027-01-23 to 2027-01-25', '2027-01-23', '2027-01-25'],
    ['Jan 30 - Feb 2', '2027-01-30', '2027-02-02'],
    ['Dec 30 - Jan 2', '2027-12-30', '2028-01-02'],
    ['Dec 30 - Jan 2, 2027', '2026-12-30', '2027-01-02'],
  ])('reads %j as %s to %s', (text, startDate, endDate) => {
    expect(readColumn([text], { year: '2027' }).dates).toMatchObject([{ startDate, endDate }]);
  });

  it('rejects a range with two plausible readings', () => {
    expect(readColumn(['12/10-12/21'], { year: '2027' }).dates).toEqual([null]);
  });
});

describe('a time of day', () => {
  it.each([
    ['Tue 12th May 2026 by 14:00GMT', { hour: 14, minute: 0 }, 'UTC'],
    ['5/13/26 11:59 a.m. Eastern', { hour: 11, minute: 59 }, 'America/New_York'],
    ['May 12, 2026 at 12am', { hour: 0, minute: 0 }, undefined],
    ['May 12, 2026 noon (PT)', { hour: 12, minute: 0 }, 'America/Los_Angeles'],
    ['31/05/2026 14:00 (GMT +01:00)', { hour: 14, minute: 0 }, 'UTC+01:00'],
    ['31.05.2026 14.30', { hour: 14, minute: 30 }, undefined],
    ['5/13/26 - 5.30pm', { hour: 17, minute: 30 }, undefined],
    ['2026-05-12T17:00:00-04:00', { hour: 17, minute: 0 }, 'UTC-04:00'],
  ])('reads %j', (text, time, zone) => {
    expect(readColumn([text]).dates).toMatchObject([{ time, zone }]);
  });

  it('reports a zone that it does not know', () => {
    expect(readColumn(['May 12, 2026 5pm IST']).dates).toMatchObject([{ unknownZone: 'IST' }]);
  });
});

describe('day and month order', () => {
  it('asks once when every date fits both orders', () => {
    expect(readColumn(['3/4/27', '5/6/27']).openQuestionIds).toEqual(['dateOrder']);
  });

  it('follows the answer', () => {
    const { dates } = readColumn(['3/4/27'], { dateOrder: 'day_first' });
    expect(dates[0].startDate).toBe('2027-04-03');
  });

  it('takes the order from a date that fits only one', () => {
    expect(readColumn(['3/4/27', '23/4/27'])).toMatchObject({
      dates: [{ startDate: '2027-04-03' }, { startDate: '2027-04-23' }],
      openQuestionIds: [],
    });
  });

  it('asks when the dates contradict each other', () => {
    expect(readColumn(['1/23/27', '23/4/27']).openQuestionIds).toEqual(['dateOrder']);
  });
});

describe('a missing year', () => {
  it('asks for the year even when other rows have one', () => {
    expect(readColumn(['Jan 9, 2027', 'Jan 23']).openQuestionIds).toEqual(['year']);
  });

  it('also asks for the first month when the dates may run past New Year', () => {
    expect(readColumn(['Nov 7', 'Jan 23']).openQuestionIds).toEqual(['year', 'startMonth']);
  });

  it('puts months before the first month in the following year', () => {
    const { dates } = readColumn(['Nov 7', 'Jan 23'], { year: '2026', startMonth: '9' });
    expect(dates.map(({ startDate }) => startDate)).toEqual(['2026-11-07', '2027-01-23']);
  });
});
