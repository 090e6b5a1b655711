import { DateTime } from 'luxon';
import { playerResource } from '../../src/features/players/playerResource.js';
import { seedRecords } from './support.js';

export async function seedPlayers(write, demo) {
  const today = DateTime.fromISO(demo.today);
  const [maya, leo] = await seedRecords(write, playerResource, [
    {
      name: 'Maya',
      birthDate: today.minus({ years: 14, months: 7 }).toISODate(),
      playStyle: 'all_court',
      hand: 'right',
      allergies: ['peanut'],
      colorIndex: 0,
      graduationYear: today.plus({ months: 6 }).year + 3,
      createdAt: new Date(write.now - 1000).toISOString(),
    },
    {
      name: 'Leo',
      birthDate: today.minus({ years: 10, months: 3 }).toISODate(),
      playStyle: 'baseline',
      hand: 'left',
      allergies: ['egg'],
      colorIndex: 1,
    },
  ]);
  return { maya, leo };
}
