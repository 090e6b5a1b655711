import { addDays } from '../../src/domain/dates.js';
import { reminderResource } from '../../src/features/reminders/reminderResource.js';
import { DEMO_TIMEZONE } from './accounts.js';
import { seedRecords, toInstant } from './support.js';

export function seedReminders(write, { today, players, tournaments }) {
  const getEvening = (date) => toInstant(date, '18:00', DEMO_TIMEZONE);
  return seedRecords(write, reminderResource, [
    {
      playerId: players.maya.id,
      tournamentId: tournaments.desert.id,
      title: 'Drop the racquets off for restringing',
      fireAt: getEvening(addDays(tournaments.desert.startDate, -5)),
    },
    {
      playerId: players.leo.id,
      title: 'Renew the USTA membership',
      fireAt: getEvening(addDays(today, 12)),
    },
  ]);
}
