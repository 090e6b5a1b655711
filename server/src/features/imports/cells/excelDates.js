const MS_PER_DAY = 86_400_000;
const UNIX_EPOCH_SERIAL = 25569;

// 2000-01-01 to 2099-12-31. A number outside this range is not taken for a date.
const MIN_SERIAL = 36526;
const MAX_SERIAL = 73051;

/** Excel stores wall-clock time without a zone, and a date without a time as midnight. */
export function formatWallClock(timestamp) {
  const isoText = new Date(Math.round(timestamp / 1000) * 1000).toISOString();
  return isoText.slice(0, 19).replace('T00:00:00', '').replace('T', ' ');
}

/** Converts the number that Excel shows for a date that lost its format. Other text is unchanged. */
export function expandSerialDate(text) {
  const serial = /^\d{5}([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : 0;
  return serial >= MIN_SERIAL && serial < MAX_SERIAL
    ? formatWallClock((serial - UNIX_EPOCH_SERIAL) * MS_PER_DAY)
    : text;
}
