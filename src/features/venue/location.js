/** The default zone of a trip's local times. ITF deadlines are in UTC wherever the venue is. */
export const getVenueTimezone = ({ timezone }, familyTimezone) =>
  timezone === 'UTC' ? familyTimezone : timezone;
