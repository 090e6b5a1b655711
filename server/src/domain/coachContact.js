import { validateRequired } from './fieldErrors.js';

/** @import { CoachContact } from './types.js' */

/** @param {CoachContact} contact */
export function validateCoachContact(contact) {
  return validateRequired(contact, ['school', 'contactedOn', 'method']);
}
