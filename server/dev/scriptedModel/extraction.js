import { en } from 'chrono-node';
import { DateTime } from 'luxon';

export const findValue = (text, pattern) => pattern.exec(text)?.[1].trim();

/** The dates in `text`, with both ends of a range, as `YYYY-MM-DDTHH:mm`. */
export function listWallClocks(text, today) {
  return en.strict
    .parse(text.replace(/ ?– ?/g, '-'), new Date(`${today}T12:00`), { forwardDate: true })
    .flatMap(({ start, end }) => [start, end])
    .filter((date) => date?.isCertain('day'))
    .map((date) => {
      const units = ['year', 'month', 'day', 'hour', 'minute'].map((unit) => date.get(unit));
      return DateTime.utc(...units).toFormat("yyyy-MM-dd'T'HH:mm");
    });
}
