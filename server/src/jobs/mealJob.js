import { recheckOutdatedMeals } from '../features/meals/recheckMeals.js';
import { startPollingLoop } from './pollingLoop.js';

const POLL_INTERVAL_MS = 10 * 60_000;

/** Rechecks saved meals after a release that changes the filter, until stopped. */
export function startMealJob(dependencies) {
  async function runRecheck(signal) {
    await recheckOutdatedMeals(dependencies, signal);
    // Always pause: during a rolling release, each version finds the other's checks outdated.
    return 0;
  }

  return startPollingLoop({
    name: 'meals',
    step: runRecheck,
    intervalMs: POLL_INTERVAL_MS,
    logger: dependencies.logger,
  });
}
