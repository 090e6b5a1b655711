import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeKeyedHash } from './hash.js';
import { Problem } from './problem.js';

/**
 * Allows `points` calls per key in `duration` seconds, across all server processes. Call it outside
 * transactions: it takes a pool connection of its own.
 */
export function createRateLimiter({ db, config }, { name, points, duration }) {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points,
    duration,
  });

  async function consume(key) {
    try {
      await limiter.consume(computeKeyedHash(config.authSecret, key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      throw new Problem(429, 'rate_limited', `${name} is limited to ${points} per ${duration} s`, {
        limit: points,
        retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
      });
    }
  }

  async function refund(key) {
    await limiter.reward(computeKeyedHash(config.authSecret, key));
  }

  return { consume, refund };
}
