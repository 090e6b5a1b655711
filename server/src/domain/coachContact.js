import { validateRequired } from './fieldErrors.js';

export function validateCoachContact(contact) {
  return validateRequired(contact, ['school', 'contactedOn', 'method']);
}
