/** Keeps the words of displayed text on one line. */
export const NO_BREAK_SPACE = '\u00a0';

/** For text that leaves the app: an SMS has no such character. */
export const replaceNoBreakSpaces = (text) => text.replaceAll(NO_BREAK_SPACE, ' ');
