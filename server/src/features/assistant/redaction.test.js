import { describe, expect, it } from 'vitest';
import { redactProfiles } from './redaction.js';

const redactName = (name, text) =>
  redactProfiles(text, [{ id: 1, name, birthDate: '2012-06-01' }], 1);

describe('redactProfiles', () => {
  it.each([
    ['Maya Rivera', 'Maya Rivera and maya’s serve', 'the player and the player’s serve'],
    ['Zoë', 'Tips for Zoë?', 'Tips for the player?'],
    ['Maya', 'How do I build confidence in Maya?', 'How do I build confidence in the player?'],
    ['Al', 'Al plays all court', 'the player plays all court'],
    ['Will', 'What will help Will?', 'What will help the player?'],
    ['A.J. (Jr)', 'Tips for A.J.', 'Tips for the player'],
    ['Maya', 'Should Maya open her stance?', 'Should the player open her stance?'],
    ['Maya', 'She beat Maya 6-3', 'She beat the player 6-3'],
    ['Austin', 'Is Austin in the Winter Open?', 'Is the player in the Winter Open?'],
    ['Maya', 'Find Maya a junior open', 'Find the player a junior open'],
    ['Maya Rivera', 'Maya Rivera Winter Open', 'the player Winter Open'],
    ['Maya', 'Maya withdrew from Winter Open', 'the player withdrew from Winter Open'],
    ['Maya', 'Find Maya some junior events', 'Find the player some junior events'],
    ['Maya', 'At the Hilton Maya slept badly', 'At the Hilton the player slept badly'],
    ['Maya', 'Born 1  June 2012', 'Born [date]'],
    ['Maya', 'Born 06/01/2012', 'Born [date]'],
  ])('redacts %s from "%s"', (name, text, expected) => {
    expect(redactName(name, text)).toBe(expected);
  });

  it.each([
    ['Austin', 'Find tournaments near Austin'],
    ['Madison', 'Find the Madison Open'],
    ['Austin', 'Austin Winter Championships'],
    ['Austin', 'find austin winter championships'],
    ['Austin', 'What’s our hotel confirmation in Austin?'],
    ['Austin', 'Hilton Austin Downtown'],
    ['Austin', 'Your stay at Hyatt Regency Austin, 2 nights'],
    ['Madison', '12 Madison Ave'],
    ['Austin', 'Venue: Austin, TX'],
    ['June', 'Check-in 14 June 2027'],
    ['May', 'It starts on May 3, 2027'],
  ])('keeps %s as a place or month in "%s"', (name, text) => {
    expect(redactName(name, text)).toBe(text);
  });
});
