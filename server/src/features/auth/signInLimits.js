import ipaddr from 'ipaddr.js';
import { removeSubaddress } from '../../domain/email.js';
import { createRateLimiter } from '../../rateLimiter.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const IPV6_PREFIX_LENGTH = 64;

// One IP address cannot exhaust an `email` limit: its `emailAndIp` limit stops it first.
export const DEFAULT_SIGN_IN_LIMITS = {
  codeRequests: {
    emailAndIp: { points: 5, duration: 15 * MINUTE_SECONDS },
    ip: { points: 300, duration: HOUR_SECONDS },
    email: { points: 30, duration: HOUR_SECONDS },
  },
  failedAttempts: {
    emailAndIp: { points: 10, duration: 15 * MINUTE_SECONDS },
    ip: { points: 300, duration: HOUR_SECONDS },
    email: { points: 60, duration: HOUR_SECONDS },
  },
};

/** One IPv6 subscriber can send from every address of a /64 network. */
function getNetwork(ip) {
  if (!ipaddr.isValid(ip)) {
    return String(ip);
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString()
    : address.toString();
}

/** @param {'codeRequests' | 'failedAttempts'} action */
export function createSignInLimiter(dependencies, action) {
  const limits = (dependencies.config.signInLimits ?? DEFAULT_SIGN_IN_LIMITS)[action];
  const createScope = (scope, getKey) => ({
    limiter: createRateLimiter(dependencies, { name: `${action}.${scope}`, ...limits[scope] }),
    getKey,
  });
  const scopes = [
    createScope('emailAndIp', ({ email, ip }) => `${removeSubaddress(email)} ${getNetwork(ip)}`),
    createScope('ip', ({ ip }) => getNetwork(ip)),
    createScope('email', ({ email }) => removeSubaddress(email)),
  ];

  return {
    // Sequential, so that a request rejected by one limit does not count against the later ones.
    async consume(client) {
      for (const { limiter, getKey } of scopes) {
        await limiter.consume(getKey(client));
      }
    },
    async refund(client) {
      await Promise.all(scopes.map(({ limiter, getKey }) => limiter.refund(getKey(client))));
    },
  };
}
