import { createHmac } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Problem } from '../problems.js';

const TABLE_NAME = 'rate_limits';
const HOUR_SECONDS = 60 * 60;

/** `points` attempts are allowed in a window of `duration` seconds. */
export const RATE_LIMITS = {
  requestsPerIp: { points: 100, duration: HOUR_SECONDS },
  requestsPerEmail: { points: 10, duration: HOUR_SECONDS },
  failuresPerIp: { points: 100, duration: HOUR_SECONDS },
  failuresPerEmail: { points: 10, duration: HOUR_SECONDS },
  dailyFailuresPerEmail: { points: 30, duration: 24 * HOUR_SECONDS },
};

/** One IPv6 subscriber holds a whole /64, so that prefix counts as one client. */
export const getClientNetwork = ip => {
  if (!ipaddr.isValid(ip)) {
    return String(ip);
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
};

/** Its methods take `counters`, which maps names in `rateLimits` to subjects. */
export const createRateLimiter = (database, secret, rateLimits) => {
  const limiters = Object.fromEntries(
    Object.entries(rateLimits).map(([name, limit]) => [
      name,
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: name,
        storeClient: database,
        storeType: 'knex',
        tableName: TABLE_NAME,
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    ]),
  );
  // The table holds no e-mail or IP address.
  const hashSubject = subject =>
    createHmac('sha256', secret).update(`rateLimit:${subject}`).digest('hex');

  /** Counts in order, and stops with a 429 at the first exhausted counter. */
  const countAttempt = async counters => {
    try {
      for (const [name, subject] of Object.entries(counters)) {
        await limiters[name].consume(hashSubject(subject));
      }
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        throw new Problem('rate_limited', {
          retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
        });
      }
      throw rejection;
    }
  };

  const refundAttempt = async counters => {
    for (const [name, subject] of Object.entries(counters)) {
      await limiters[name].reward(hashSubject(subject));
    }
  };

  const deleteExpiredCounters = () =>
    database(TABLE_NAME).where('expire', '<', Date.now()).delete();

  return { countAttempt, refundAttempt, deleteExpiredCounters };
};
