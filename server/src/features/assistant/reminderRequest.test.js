import { describe, expect, it } from 'vitest';
import { isReminderRequest, parseReminderRequest } from './reminderRequest.js';

describe('isReminderRequest', () => {
  it.each([
    'Remind me to restring',
    'can you set a reminder for 6pm',
    'Don’t let me forget to pay',
  ])('accepts "%s"', (text) => {
    expect(isReminderRequest(text)).toBe(true);
  });

  it.each([
    'remind me how a tiebreak works',
    "don't remind me tomorrow at 5pm",
    'cancel the reminder for Friday 6pm',
    'her serve reminds me of mine',
    'I set a reminder for Friday 6pm, please cancel it',
    'Will I get a reminder Friday 6pm?',
    'Do I need a reminder Friday 6pm?',
    'No need to remind me Friday 6pm',
    'The coach will text me tomorrow at 5pm, what should I ask?',
  ])('rejects "%s"', (text) => {
    expect(isReminderRequest(text)).toBe(false);
  });
});

describe('parseReminderRequest', () => {
  it.each([
    ['remind me Friday 6pm to restring', 'Restring'],
    ['Could you remind me to call Coach Ana tomorrow at 5pm please?', 'Call Coach Ana'],
    ["remind me at 6pm to pack for tomorrow's match", "Pack for tomorrow's match"],
    ['I need to pay the fee, remind me tomorrow at 4pm', 'I need to pay the fee'],
    ['remind me at 5pm to re-grip the racquets', 'Re-grip the racquets'],
    ['remind me in 20 minutes', ''],
    ['remind me every Monday at 5pm to log hours', 'Log hours'],
  ])('takes the title from "%s"', (text, expected) => {
    expect(parseReminderRequest(text).title).toBe(expected);
  });
});
