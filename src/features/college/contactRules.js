import { normalizeSearchText } from '../../../server/src/domain/searchText.js';
import { formatDate } from '../../utils/dates';

/** @import { CoachContact } from '../../api/types' */

const MAX_SUGGESTION_COUNT = 4;

export const CONTACT_METHODS = {
  email: { label: 'E-mail', icon: 'email-outline' },
  call: { label: 'Call', icon: 'phone-outline' },
  camp: { label: 'Camp', icon: 'tennis' },
  visit: { label: 'Visit', icon: 'map-marker-outline' },
};

/**
 * `E-mail · Jan 4`.
 *
 * @param {CoachContact} contact
 */
export const formatContact = ({ method, contactedOn }) =>
  `${CONTACT_METHODS[method].label} · ${formatDate(contactedOn)}`;

const compareNewestFirst = (a, b) =>
  b.contactedOn.localeCompare(a.contactedOn) || a.id.localeCompare(b.id);

/**
 * Returns `{ key, name, contacts }` for each school. Schools and their contacts are newest first.
 * Names that differ only in case, accents or punctuation are one school.
 *
 * @param {CoachContact[]} contacts
 */
export function groupBySchool(contacts) {
  const schools = new Map();
  for (const contact of [...contacts].sort(compareNewestFirst)) {
    const key = normalizeSearchText(contact.school);
    if (!schools.has(key)) {
      schools.set(key, { key, name: contact.school, contacts: [] });
    }
    schools.get(key).contacts.push(contact);
  }
  return [...schools.values()];
}

/** The known schools that complete `text`. */
export function listSchoolSuggestions(schools, text) {
  const query = normalizeSearchText(text);
  return schools
    .filter(({ key }) => key !== query && key.includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
