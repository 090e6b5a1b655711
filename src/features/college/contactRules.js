import { normalizeSearchText } from '../../../server/src/domain/searchText.js';
import { compareKeys } from '../../utils/compareKeys';
import { formatDate } from '../../utils/dates';
import { groupBy } from '../../utils/groupBy';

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
  compareKeys(b.contactedOn, a.contactedOn) || compareKeys(a.id, b.id);

/**
 * Returns `{ key, name, contacts }` for each school. Schools and their contacts are newest first.
 * Names that differ only in case, accents or punctuation are one school.
 *
 * @param {CoachContact[]} contacts
 */
export function groupBySchool(contacts) {
  const newestFirst = [...contacts].sort(compareNewestFirst);
  const groups = groupBy(newestFirst, ({ school }) => normalizeSearchText(school));
  return [...groups].map(([key, group]) => ({ key, name: group[0].school, contacts: group }));
}

/** The known schools that complete `text`. */
export function listSchoolSuggestions(schools, text) {
  const query = normalizeSearchText(text);
  return schools
    .filter(({ key }) => key !== query && key.includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
