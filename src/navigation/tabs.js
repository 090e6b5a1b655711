/** The tabs, as `{ name, component }`, in order: Tournaments, Season, Calendar, Assistant, More. */
export const TABS = [];
