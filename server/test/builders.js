import { randomUUID } from 'node:crypto';

function defineBuilder(defaults) {
  return (overrides) => ({ id: randomUUID(), ...defaults, ...overrides });
}

export const buildPlayer = defineBuilder({
  name: 'Maya',
  birthDate: '2012-06-01',
  playStyle: 'all_court',
  hand: 'right',
  allergies: [],
});

export const buildTournament = defineBuilder({
  name: 'Desert Winter Open',
  startDate: '2027-01-23',
  endDate: '2027-01-25',
});

export const buildChecklistItem = defineBuilder({ category: 'equipment', label: 'Sunscreen' });
