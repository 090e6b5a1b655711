import { validateRequired } from './fieldErrors.js';

/** @import { FieldError } from './fieldErrors.js' */
/** @import { CoachContact } from './types.js' */

/**
 * @param {CoachContact} contact
 * @returns {FieldError[]}
 */
export function validateCoachContact(contact) {
  return validateRequired(contact, ['school', 'contactedOn', 'method']);
}
