export const TOURNAMENT_PARAMETER = {
  type: ['string', 'null'],
  description: 'The name or the city of the tournament that the parent asks about, if any',
};

const splitWords = (text) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * Returns the family's tournaments whose name or city has every word of `query`: the upcoming ones
 * by date, or without any, the most recent one.
 *
 * @param {import('../turn.js').Turn} turn
 * @param {string} query
 */
export function searchTournaments({ familyTournaments, today }, query) {
  // A stored city may lack the state of "Tucson, AZ".
  const queryWords = splitWords(query.split(',')[0]).filter((word) => word !== 'the');
  const matches = familyTournaments.filter(({ name, city }) => {
    const words = splitWords(`${name} ${city}`);
    return queryWords.every((word) => words.includes(word));
  });
  const upcoming = matches.filter(({ endDate }) => endDate >= today);
  return upcoming.length > 0 ? upcoming : matches.slice(-1);
}

export const NO_TOURNAMENT_REPLY = { text: 'I couldn’t find that among your saved tournaments.' };
