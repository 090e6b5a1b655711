import { describe, expect, it } from 'vitest';
import { findAgeProblem, getUstaDivision } from './ageDivision.js';

// Turns 17 on 18 March 2027.
const BIRTH_DATE = '2010-03-18';

describe('getUstaDivision', () => {
  it.each([
    ['the day before the birthday month', '2027-02-28', 16, '2027-02-28'],
    ['the first day of the birthday month', '2027-03-01', 18, '2029-02-28'],
    ['the last day of the birthday month', '2027-03-31', 18, '2029-02-28'],
    ['the first day of the month of an even birthday', '2026-03-01', 16, '2027-02-28'],
    ['a date at age six', '2016-06-01', 10, '2021-02-28'],
  ])('gives the division on %s', (_description, date, ageGroup, lastDate) => {
    expect(getUstaDivision(BIRTH_DATE, date)).toEqual({ ageGroup, lastDate });
  });

  it.each([
    ['2012-01-01', '2026-12-31'],
    ['2012-05-31', '2027-04-30'],
    ['2012-02-29', '2027-01-31'],
  ])('ends the 14s of a player born on %s on %s', (birthDate, lastDate) => {
    expect(getUstaDivision(birthDate, '2026-12-01')).toEqual({ ageGroup: 14, lastDate });
  });

  it('gives none from the month of the 19th birthday', () => {
    expect(getUstaDivision(BIRTH_DATE, '2029-03-01')).toBeNull();
  });
});

describe('findAgeProblem', () => {
  const findCode = (circuit, division, startDate) =>
    findAgeProblem({ circuit, division, startDate }, BIRTH_DATE)?.code;

  it.each(['Girls 16', 'G16s', '16U', 'U16 singles', 'Girls’ 16 & under', 'Girls 12–16'])(
    'finds that the player has left %s before the birthday itself',
    (division) => {
      expect(findCode('usta', division, '2027-03-06')).toBe('usta_too_old');
    },
  );

  it.each([
    ['an event that starts on the last day', 'usta', 'Girls 16', '2027-02-28'],
    ['an older group', 'usta', 'Girls 18', '2027-02-01'],
    ['a range that includes an open group', 'usta', 'Girls 14–18', '2027-03-06'],
    ['a division without an age group', 'usta', 'Open, born 2010', '2027-03-06'],
    ['another circuit', 'utr', 'Girls 16', '2027-03-06'],
    ['an ITF event on the 13th birthday', 'itf', '', '2023-03-18'],
    ['an ITF event at the end of the year of the 18th birthday', 'itf', '', '2028-12-31'],
  ])('accepts %s', (_description, circuit, division, startDate) => {
    expect(findCode(circuit, division, startDate)).toBeUndefined();
  });

  it.each([
    ['2023-03-17', 'itf_too_young'],
    ['2029-01-01', 'itf_too_old'],
  ])('finds an ITF event on %s %s', (startDate, code) => {
    expect(findCode('itf', '', startDate)).toBe(code);
  });
});
