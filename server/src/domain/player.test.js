import { expect, it } from 'vitest';
import { buildPlayer } from '../../test/builders.js';
import { applyPlayerPatch, validatePlayer } from './player.js';

it('rejects a birth date after today', () => {
  const errors = validatePlayer(buildPlayer({ birthDate: '2027-01-11' }), '2027-01-10');

  expect(errors).toMatchObject([{ field: 'birthDate', code: 'in_future' }]);
});

it('adds and removes allergies without duplicating or touching the others', () => {
  const player = buildPlayer({ allergies: ['egg', 'milk', 'soy'] });

  const patched = applyPlayerPatch(player, {
    addAllergies: ['egg', 'fish'],
    removeAllergies: ['milk'],
  });

  expect(patched).toEqual({ ...player, allergies: ['egg', 'soy', 'fish'] });
});
