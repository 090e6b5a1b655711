/** @typedef {'matches' | 'deadlines' | 'travel' | 'checklist' | 'expenses' | 'reminders' | 'details'} SectionName */

const LAYOUTS = {
  before: {
    open: ['deadlines', 'travel', 'checklist'],
    folded: ['matches', 'expenses', 'reminders', 'details'],
  },
  during: {
    open: ['matches', 'nextBooking'],
    folded: ['expenses', 'checklist', 'deadlines', 'reminders', 'details'],
  },
  after: {
    open: ['outcome', 'matches'],
    folded: ['expenses', 'travel', 'checklist', 'deadlines', 'reminders', 'details'],
  },
};

const CALENDAR_SECTIONS = ['outcome', 'matches', 'deadlines', 'reminders', 'details'];

/**
 * The sections that a tournament's screen shows in full, and those that fold into one row each.
 *
 * @param {'before' | 'during' | 'after'} phase
 * @param {{hasFullAccess: boolean, isDrawOut: boolean}} context
 * @returns {{open: string[], folded: SectionName[]}}
 */
export function getLayout(phase, { hasFullAccess, isDrawOut }) {
  const isVisible = (name) => hasFullAccess || CALENDAR_SECTIONS.includes(name);
  const { open, folded } = LAYOUTS[phase];
  // Once the draw is out, the first match matters as much as the trip.
  const openNames = isDrawOut && phase === 'before' ? ['matches', ...open] : open;
  return {
    open: openNames.filter(isVisible),
    folded: folded.filter((name) => isVisible(name) && !openNames.includes(name)),
  };
}
