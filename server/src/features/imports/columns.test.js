import { expect, it } from 'vitest';
import { findBetterCollection } from './columns.js';

it.each([
  ['tournaments', 'Date,Category,Amount,Note,Tournament', 'expenses'],
  ['expenses', 'Tournament,Dates,City,Entry deadline,Fee', 'tournaments'],
  ['expenses', 'Date,Category,Amount,Note,Tournament', null],
  ['tournaments', 'Tournament,Date,Fee', null],
  ['tournaments', 'Tournament,Category,Type,Cost', null],
])('for %s with the headers %s suggests %s', (collection, headers, expected) => {
  expect(findBetterCollection(collection, headers.split(','))).toBe(expected);
});
