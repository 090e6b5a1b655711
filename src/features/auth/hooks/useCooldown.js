import { useEffect, useState } from 'react';

/** Counts down from mount. It reads the clock, because timers pause while the mail app is open. */
export function useCooldown(durationSeconds) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.floor(Math.max(0, now - startedAt) / 1000);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isActive = remainingSeconds > 0;

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isActive]);

  return { remainingSeconds, restart: () => setStartedAt(Date.now()) };
}
