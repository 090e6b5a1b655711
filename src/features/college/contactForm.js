import { validateCoachContact } from '../../../server/src/domain/coachContact.js';
import { buildRecordSchema } from '../../forms/buildRecordSchema';
import { describeFormError } from '../../forms/describeFieldErrorCode';
import { LOCKED_TEXT } from './ageGate';

export function describeContactError({ field, code }) {
  if (code === 'under_age') {
    return { name: 'school', message: LOCKED_TEXT };
  }
  if (field === 'school' && code === 'required') {
    return { name: field, message: 'Enter the school’s name' };
  }
  return describeFormError({ field, code });
}

export function toContactValues(contact) {
  const { school = '', coachName = '', method = 'email', contactedOn, notes = '' } = contact;
  return { school, coachName, method, contactedOn, notes };
}

export function toContactFields(values) {
  return {
    ...values,
    school: values.school.trim(),
    coachName: values.coachName.trim(),
    notes: values.notes.trim(),
  };
}

export const CONTACT_SCHEMA = buildRecordSchema(validateCoachContact, describeContactError);
