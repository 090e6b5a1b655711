import { createSelector } from '@reduxjs/toolkit';
import { buildUpdate, listRecords, selectAccount, selectCollection } from '../../store';
import { guessCityTimezone, isSameCity } from './cityTimezone';

/** @import { Tournament } from '../../api/types' */

// The USTA and the ITF state deadlines in these zones wherever the venue is.
const NATIONAL_DEADLINE_ZONES = ['America/New_York', 'UTC'];

/**
 * The venue's zone where it is known, from the tournament or from another in the same city, and
 * otherwise the likeliest zone, which a form shows as a question.
 *
 * @param {Tournament} tournament
 * @param {{tournaments: Tournament[], familyTimezone: string}} family
 * @returns {{timezone: string, isKnown: boolean}}
 */
export function findVenueTimezone(tournament, { tournaments, familyTimezone }) {
  const { venueTimezone, city, timezone: deadlineZone } = tournament;
  const knownZone =
    venueTimezone ??
    tournaments.find((other) => other.venueTimezone && isSameCity(other.city, city))?.venueTimezone;
  if (knownZone) {
    return { timezone: knownZone, isKnown: true };
  }
  const fallbackZone = NATIONAL_DEADLINE_ZONES.includes(deadlineZone)
    ? familyTimezone
    : deadlineZone;
  return { timezone: guessCityTimezone(city) ?? fallbackZone, isKnown: false };
}

/** `(state, tournament)` to the result of `findVenueTimezone`. */
export const selectVenueTimezone = createSelector(
  [
    (_state, tournament) => tournament,
    (state) => selectCollection(state, 'tournaments'),
    (state) => selectAccount(state)?.family.timezone,
  ],
  (tournament, tournaments, familyTimezone) =>
    findVenueTimezone(tournament, { tournaments: listRecords(tournaments), familyTimezone }),
);

/** The write that stores a form's answer. None once the tournament has a zone. */
export const buildVenueTimezoneWrites = (tournament, venueTimezone) =>
  tournament.venueTimezone ? [] : [buildUpdate('tournaments', tournament.id, { venueTimezone })];
