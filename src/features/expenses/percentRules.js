const PERCENT_PATTERN = /^\s*(\d{1,3})\s*%?\s*$/;

/** Returns the whole percentage that `text` holds, or null. */
export function parsePercent(text) {
  const percent = Number(PERCENT_PATTERN.exec(text)?.[1]);
  return percent <= 100 ? percent : null;
}

/** Returns the user's words for what is wrong with a typed percentage, or undefined. */
export const findPercentError = (text) =>
  parsePercent(text) === null ? 'Enter a whole number from 0 to 100' : undefined;
