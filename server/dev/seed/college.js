import { v5 as uuidV5 } from 'uuid';
import { addDays } from '../../src/domain/dates.js';
import {
  coachContactResource,
  collegeStepResource,
  ratingResource,
} from '../../src/features/college/collegeResources.js';
import { seedRecords } from './support.js';

const DONE_STEP_KEYS = ['track_rating', 'plan_core_courses'];
const RATING_INTERVAL_DAYS = 60;

// Newest first.
const RATING_HISTORY = {
  utr: ['6.42', '6.24', '6.05', '5.96', '5.68', '5.71', '5.61'],
  wtn: ['24.10', '24.90', '25.80', '26.30'],
};

export async function seedCollege(write, { today, players }) {
  const playerId = players.maya.id;
  const ratings = Object.entries(RATING_HISTORY).flatMap(([system, values]) =>
    values.map((value, index) => {
      const recordedOn = addDays(today, -index * RATING_INTERVAL_DAYS);
      return { playerId, system, value, recordedOn };
    }),
  );
  const steps = DONE_STEP_KEYS.map((stepKey) => ({
    id: uuidV5(stepKey, playerId),
    playerId,
    stepKey,
    done: true,
  }));
  await seedRecords(write, collegeStepResource, steps);
  await seedRecords(write, ratingResource, ratings);
  await seedRecords(write, coachContactResource, [
    {
      playerId,
      school: 'Lakeside University',
      coachName: 'Coach Alvarez',
      contactedOn: addDays(today, -6),
      method: 'email',
      notes: 'Sent the spring schedule and a match video.',
    },
    {
      playerId,
      school: 'Northfield College',
      coachName: 'Coach Whitman',
      contactedOn: addDays(today, -176),
      method: 'camp',
    },
    {
      playerId,
      school: 'Lakeside University',
      coachName: 'Coach Alvarez',
      contactedOn: addDays(today, -190),
      method: 'camp',
      notes: 'Three-day summer camp. Liked the team and the indoor courts.',
    },
  ]);
}
