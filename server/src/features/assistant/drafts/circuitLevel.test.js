import { expect, it } from 'vitest';
import { findCircuitLevel } from './circuitLevel.js';

it.each([
  ['USTA Level 4 Open', { circuit: 'usta', level: 'L4' }],
  ['L6 Winter Open https://playtennis.usta.com/a', { circuit: 'usta', level: 'L6' }],
  ['USTA L5, seeded by UTR', { circuit: 'usta', level: 'L5' }],
  ['J60 San Diego, hosted by the USTA', { circuit: 'itf', level: 'J60' }],
  ['UTR Sunday Matchplay', { circuit: 'utr' }],
  ['USTA Level 5 singles and Level 6 doubles', { circuit: 'usta' }],
  ['Club Open. Parking on level 2.', {}],
  ['Open to USTA and UTR members', {}],
])('reads %j', (text, expected) => {
  expect(findCircuitLevel(text)).toEqual(expected);
});
