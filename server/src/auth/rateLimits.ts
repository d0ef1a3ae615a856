import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../http/errors.js';
import type { Services } from '../services.js';
import { hashCredential } from './credentials.js';

const RATE_LIMITS = {
  codesPerAddress: { points: 5, duration: 15 * 60 },
  codesPerIpAddress: { points: 200, duration: 15 * 60 },
  challengesPerIpAddress: { points: 200, duration: 15 * 60 },
  failedAttemptsPerAddress: { points: 15, duration: 24 * 60 * 60 },
};

type RateLimitName = keyof typeof RATE_LIMITS;

function createLimiter(services: Services, name: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...RATE_LIMITS[name],
    keyPrefix: name,
    storeClient: services.database,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/**
 * Counts one use by `subject`, or throws 429. It takes a connection of its own, so calling it
 * inside a transaction can exhaust the pool.
 */
export async function consumeRateLimit(
  services: Services,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(services, name).consume(hashCredential(services.authSecret, subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const { points, duration } = RATE_LIMITS[name];
    throw new ApiError('rate_limited', `${name} is limited to ${points} in ${duration} seconds`, {
      retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
    });
  }
}

/** Reverses one `consumeRateLimit`. */
export async function refundRateLimit(
  services: Services,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await createLimiter(services, name).reward(hashCredential(services.authSecret, subject));
}
