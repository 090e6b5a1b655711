const DEFAULT_INSTANT = '2027-01-10T12:00:00Z';

export function createTestClock() {
  let time = Date.parse(DEFAULT_INSTANT);
  return {
    now: () => new Date(time),
    set(instant = DEFAULT_INSTANT) {
      time = new Date(instant).getTime();
    },
    advance(durationMs) {
      time += durationMs;
    },
  };
}
