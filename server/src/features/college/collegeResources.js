import { COLLEGE_MIN_AGE, isCollegeEligible } from '../../domain/age.js';
import { validateCoachContact } from '../../domain/coachContact.js';
import { getDateInZone } from '../../domain/timezones.js';
import { createFieldError } from '../../domain/fieldErrors.js';
import { normalizeRatingValue, validateRating } from '../../domain/ratings.js';
import { defineResource } from '../../records/resource.js';

function validateAge({ write, parents: { playerId: player } }) {
  if (isCollegeEligible(player.birthDate, getDateInZone(write.now, write.family.timezone))) {
    return [];
  }
  const detail = `playerId (${player.id}) must reference a player aged ${COLLEGE_MIN_AGE} or older`;
  return [createFieldError('playerId', 'under_age', detail)];
}

export const collegeStepResource = defineResource({
  collection: 'collegeSteps',
  path: '/v1/college-steps',
  limit: 1000,
  fields: ['id', 'playerId', 'stepKey', 'done'],
  parents: { playerId: 'players' },
  immutableFields: ['playerId', 'stepKey'],
  isUpsert: true,
  validate: (_step, context) => validateAge(context),
});

export const ratingResource = defineResource({
  collection: 'ratings',
  path: '/v1/ratings',
  limit: 10_000,
  fields: ['id', 'playerId', 'system', 'value', 'recordedOn'],
  parents: { playerId: 'players' },
  immutableFields: ['playerId'],
  normalize: (rating) => ({
    ...rating,
    value: normalizeRatingValue(rating.system, rating.value) ?? rating.value,
  }),
  validate: (rating, context) => [...validateAge(context), ...validateRating(rating)],
});

export const coachContactResource = defineResource({
  collection: 'coachContacts',
  path: '/v1/coach-contacts',
  limit: 5000,
  fields: ['id', 'playerId', 'school', 'coachName', 'contactedOn', 'method', 'notes'],
  parents: { playerId: 'players' },
  immutableFields: ['playerId'],
  getDefaults: () => ({ coachName: '', notes: '' }),
  validate: (contact, context) => [...validateAge(context), ...validateCoachContact(contact)],
});
