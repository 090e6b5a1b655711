/** @typedef {'matches' | 'deadlines' | 'travel' | 'checklist' | 'expenses' | 'reminders' | 'details'} SectionName */

const LAYOUTS = {
  before: {
    open: ['deadlines', 'travel', 'checklist'],
    folded: ['matches', 'expenses', 'reminders', 'details'],
  },
  // Once the draw is out, the first match matters as much as the trip.
  beforeWithDraw: {
    open: ['matches', 'deadlines', 'travel', 'checklist'],
    folded: ['expenses', 'reminders', 'details'],
  },
  during: {
    open: ['matches'],
    folded: ['expenses', 'travel', 'checklist', 'deadlines', 'reminders', 'details'],
  },
  duringWithBooking: {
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
 * @param {{hasFullAccess: boolean, isDrawOut: boolean, hasNextBooking: boolean}} context
 * @returns {{open: string[], folded: SectionName[]}}
 */
export function getLayout(phase, { hasFullAccess, isDrawOut, hasNextBooking }) {
  const isVisible = (name) => hasFullAccess || CALENDAR_SECTIONS.includes(name);
  const { open, folded } = {
    before: isDrawOut ? LAYOUTS.beforeWithDraw : LAYOUTS.before,
    during: hasNextBooking ? LAYOUTS.duringWithBooking : LAYOUTS.during,
    after: LAYOUTS.after,
  }[phase];
  return { open: open.filter(isVisible), folded: folded.filter(isVisible) };
}
