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
    ['Maya', 'Born 06/01/2012', 'Born [date]'],
  ])('redacts %s from "%s"', (name, text, expected) => {
    expect(redactName(name, text)).toBe(expected);
  });

  it.each([
    ['Austin', 'Find tournaments near Austin'],
    ['Madison', 'Find the Madison Open'],
    ['May', 'It starts on May 3, 2027'],
  ])('keeps %s as a place or month in "%s"', (name, text) => {
    expect(redactName(name, text)).toBe(text);
  });
});
