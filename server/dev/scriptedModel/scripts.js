/** Maps a tool name to a function from `{ text, messages }` to a completion. */
export const SCRIPTS = {};
