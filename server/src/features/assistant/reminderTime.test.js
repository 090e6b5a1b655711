import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { convertToInstant, convertToWallClock } from '../../domain/timezones.js';
import { composeReminderReply } from './reminderReply.js';

const WEDNESDAY_MORNING = '2027-01-13T10:00';

/** Takes and returns wall-clock times in `timezone`. */
function resolveLocalTime(text, localNow = WEDNESDAY_MORNING, timezone = 'America/Chicago') {
  const now = new Date(convertToInstant(localNow, timezone));
  const { reminder } = composeReminderReply({ text, now, timezone });
  return reminder ? convertToWallClock(reminder.fireAt, timezone) : null;
}

describe('the time of a reminder request', () => {
  it.each([
    ['remind me Friday 6pm to restring', '2027-01-15T18:00'],
    ['pls remind me sat 630pm restring', '2027-01-16T18:30'],
    ['remind me Wednesday at 8am to pay', '2027-01-20T08:00'],
    ['remind me next Monday at 9 a.m. to pay', '2027-01-18T09:00'],
    ['remind me Friday next week at noon to pay', '2027-01-22T12:00'],
    ['remind me a week from Friday at 9am to pay', '2027-01-22T09:00'],
    ['remind me tmrw @ 6p to pay', '2027-01-14T18:00'],
    ['remind me the day after tomorrow at 07:15 to pay', '2027-01-15T07:15'],
    ['remind me in 3 days at 5pm to pay', '2027-01-16T17:00'],
    ['remind me on the 5th at 5pm to pay', '2027-02-05T17:00'],
    ['remind me March third at five pm to pay', '2027-03-03T17:00'],
    ['remind me 25.01.2027 at 17.00 to pay', '2027-01-25T17:00'],
    ['remind me at quarter to 8 tonight to pack', '2027-01-13T19:45'],
    ['remind me tonight at 12:30 to enter', '2027-01-14T00:30'],
    ['remind me today at 4 to leave', '2027-01-13T16:00'],
    ['remind me at 9am to leave', '2027-01-14T09:00'],
    ['remind me in two and a half hours to leave', '2027-01-13T12:30'],
    ['remind me Jan 20 10am to pay', '2027-01-20T10:00'],
    ['remind me the morning of June 4 at 7 to pack', '2027-06-04T07:00'],
    ['remind me in an hour and a quarter to leave', '2027-01-13T11:15'],
    ['remind me at 10 minutes to 6 tonight to leave', '2027-01-13T17:50'],
    ['remind me tomorrow before school at 7 to pack', '2027-01-14T07:00'],
    ['remind me tomorrow after school at 4 to pack', '2027-01-14T16:00'],
    ['remind me Fri 22nd at 6pm to pay', '2027-01-22T18:00'],
    ['remind me on the twenty first of February at 9am to pay', '2027-02-21T09:00'],
    ['remind me 2 hours from now to eat', '2027-01-13T12:00'],
    ['remind me to call her Friday at 6pm about the draw', '2027-01-15T18:00'],
    ['On Friday remind me at 6pm to restring', '2027-01-15T18:00'],
  ])('resolves "%s"', (text, expected) => {
    expect(resolveLocalTime(text)).toBe(expected);
  });

  it.each([
    ['remind me to book the 7am court tomorrow at 5pm', '2027-01-14T17:00'],
    ['remind me Friday 6pm that entries close Sunday at noon', '2027-01-15T18:00'],
    ['remind me at 6pm to pack for tomorrow', '2027-01-13T18:00'],
    ['remind me to buy 4 3/8 grips tomorrow at 5pm', '2027-01-14T17:00'],
    ['remind me about the 10am hit tonight at 8', '2027-01-13T20:00'],
    ['remind me at 6pm to pack for match day', '2027-01-13T18:00'],
    ['remind me at 4pm to ask when the draw comes out', '2027-01-13T16:00'],
    ['remind me to look for her lost jacket tomorrow at 4pm', '2027-01-14T16:00'],
  ])('ignores the times and numbers of the task in "%s"', (text, expected) => {
    expect(resolveLocalTime(text)).toBe(expected);
  });

  it.each([
    ['no time', 'remind me to pack the sun hat'],
    ['no time of day', 'remind me tomorrow morning to pay'],
    ['no a.m. or p.m.', 'remind me tomorrow at 7 to pay'],
    ['a time that has passed', 'remind me today at 9am to pay'],
    ['a date that has just passed', 'remind me Jan 5 at 5pm to pay'],
    ['a past weekday', 'remind me last Friday at 6pm to pay'],
    ['a date that does not exist', 'remind me Feb 30 at 5pm to pay'],
    ['a weekday that contradicts the date', 'remind me Friday the 21st at 5pm to pay'],
    ['a date with two readings', 'remind me 3/4 at 5pm to pay'],
    ['"next" with a day of this week', 'remind me next Friday at 9am to pay'],
    ['two times', 'remind me at 5 or 6pm to leave'],
    ['a correction', 'remind me tomorrow at 5pm to leave, actually make it 6pm'],
    ['a repeating time', 'remind me every Friday at 6pm to restring'],
    ['a time relative to an event', 'remind me 2 hours before the match at 3pm'],
    ['only the time of an event', 'remind me to check in for the 6pm flight'],
    ['an unknown day', 'remind me on match day at 7am to pack'],
    ['a day named by an event', 'remind me to restring at 5pm the day we get to Orlando'],
    ['a night named by an event', 'remind me at 8pm the night we land to call'],
    ['the morning of an event', 'remind me at 7am the morning of the final to pack'],
    ['a time after an event', 'remind me to restring at 5pm after the semifinal'],
    ['a weekday of another week', 'remind me Friday at 6pm during spring break to pack'],
    ['a calendar word that no rule reads', 'remind me at 5pm to pay next season'],
    ['a part of an unknown day', 'remind me to pack finals night at 8pm'],
    ['a misspelled weekday', 'remind me to pay Thursdya at 5pm'],
    ['an unknown day before the request', 'On match day remind me at 7am to pack'],
    ['a holiday named after a weekday', 'remind me Good Friday at 6pm to pay'],
    ['a duration before its event', 'remind me to eat in 30 minutes once she finishes'],
    ['a month without a day', 'remind me to pay mid-February at 5pm'],
    ['a year after the time', 'remind me March 3 at 5pm 2028 to pay'],
    ['a duration with an unread remainder', 'remind me in an hour and ten to leave'],
    ['a duration from an event', 'when she finishes, remind me in 30 minutes to eat'],
    ['two requests', 'remind me Friday at 6pm to pack and Saturday at 7am to leave'],
    ['a day that may describe a noun', 'remind me to print Saturday schedule at 7pm'],
    ['only the time of a deadline', 'remind me to enter, deadline Thursday 5pm'],
    ['a city that may be a zone', 'remind me tomorrow at 6pm Tokyo to call'],
    ['a day in an earlier sentence', 'her match is Saturday, remind me at 7am'],
    ['an unknown zone', 'remind me Tuesday at 2pm Florida time to enter'],
    ['a time that daylight saving skips', 'remind me March 14 at 2:30am to leave'],
    ['a time that daylight saving repeats', 'remind me November 7 at 1:30am to leave'],
    ['a day counted from another', 'remind me the night before June 4 at 7 to pack'],
    ['a word that may be a weekday', 'remind me to register for the SAT at 5pm'],
    ['a word that may be a date', 'remind me to work on the 2nd serve at 5pm'],
    ['a number that may be the hour', 'remind me to go to court 3 10am tomorrow'],
    ['a count that is no hour', 'remind me 20 minutes before her match'],
    ['a task that starts like a weekday', 'remind me 7am sun cream'],
    ['a time that may be the event’s', 'remind me tonight about the lesson at 9'],
    ['a range', 'remind me tomorrow 10 to 11am to call'],
    ['a month away from its day', 'In March, remind me on the 20th at 5pm to pay'],
    ['a week away from its weekday', 'remind me Friday week at 6pm to pay'],
    ['a counted weekday', 'remind me to pay the first Monday at 9am'],
    ['a dash that may be an offset', 'remind me Friday at 14:00 GMT - 2 to enter'],
    ['a zone away from its time', 'remind me Friday at 6pm to enter, Eastern time'],
    ['a time in a list of tasks', 'remind me tomorrow:\n- lesson at 4pm\n- pack'],
    ['the time of a lesson', 'remind me to cancel the lesson on Saturday at 9am'],
    ['the time of a match', 'remind me about the match Saturday at 9am'],
    ['the time in a message to pass on', 'remind me to tell coach we arrive Friday 6pm'],
    ['the time in a condition', 'remind me to ask if she can play Saturday at 9am'],
    ['a weekday some weeks ahead', 'remind me Friday at 6pm to pay in a couple of weeks'],
    ['a zone after a comma', 'remind me Friday 6pm, in Tucson time, to pay'],
    ['a plural weekday', 'remind me Fridays at 6pm to restring'],
    ['a request that is taken back', 'remind me Friday 6pm to restring. Actually never mind'],
  ])('asks about %s', (_description, text) => {
    expect(resolveLocalTime(text)).toBeNull();
  });

  it('asks about "tomorrow" just after midnight', () => {
    expect(resolveLocalTime('remind me tomorrow at 7am to pack', '2027-01-13T00:30')).toBeNull();
  });

  it('moves a date early in the year to next year in December', () => {
    expect(resolveLocalTime('remind me Jan 5 at 5pm', '2026-12-20T10:00')).toBe('2027-01-05T17:00');
  });

  it('converts a time in a named zone', () => {
    expect(resolveLocalTime('remind me Tuesday at 14:00 GMT to enter')).toBe('2027-01-19T08:00');
  });

  it('applies an offset from GMT', () => {
    expect(resolveLocalTime('remind me Tuesday at 14:00 GMT+2 to enter')).toBe('2027-01-19T06:00');
  });

  it('uses the offset of the target date across a daylight-saving change', () => {
    const { reminder } = composeReminderReply({
      text: 'remind me Friday 6pm',
      now: new Date('2027-03-13T17:00:00Z'),
      timezone: 'America/New_York',
    });

    expect(reminder.fireAt).toBe('2027-03-19T22:00:00.000Z');
  });
});

describe('the phrases in test/reminderPhrases.txt', () => {
  const results = readFileSync(
    new URL('../../../test/reminderPhrases.txt', import.meta.url),
    'utf8',
  )
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => {
      const [expected, ...words] = line.replaceAll('\\n', '\n').split(' ');
      return { line, expected, actual: resolveLocalTime(words.join(' ')) };
    });

  it('get no wrong time', () => {
    expect(results.filter(({ expected, actual }) => actual && actual !== expected)).toEqual([]);
  });

  it('get their time without a question in at least 90% of ordinary requests', () => {
    const ordinaryResults = results.filter(({ expected }) => expected !== 'ask');

    const resolvedResults = ordinaryResults.filter(({ actual }) => actual);

    expect(resolvedResults.length / ordinaryResults.length).toBeGreaterThanOrEqual(0.9);
  });
});
