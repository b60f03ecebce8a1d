import { rateLimits, type PooledDatabase } from "@wortvisite/db";
import { SIGN_IN_CODE } from "@wortvisite/shared";
import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError, RateLimitError } from "./apiError";
import type { KeyedHash } from "./keyedHash";

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** So many `points` in `duration` seconds. One client may be a whole class behind one router. */
export const RATE_LIMITS = {
  addressResend: { points: 1, duration: SIGN_IN_CODE.resendAfterSeconds },
  addressHourly: { points: 5, duration: HOUR },
  addressDaily: { points: 10, duration: 24 * HOUR },
  clientSends: { points: 60, duration: HOUR },
  clientAnswers: { points: 120, duration: 10 * MINUTE },
  reports: { points: 120, duration: HOUR },
  /** Room to upload a million logs and to restore them on two more devices. */
  accountSyncs: { points: 3000, duration: 10 * MINUTE },
};

type LimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one use by the subject, and throws if that is one too many. */
  count: (limit: LimitName, subject: string) => Promise<void>;
  /** Counts against every limit, but only if all of them allow it and the work succeeds. */
  countIfDone: <T>(limits: LimitName[], subject: string, work: () => Promise<T>) => Promise<T>;
}

function refuse(cause: unknown): never {
  if (!(cause instanceof RateLimiterRes)) throw new ApiError("unavailable", { cause });
  throw new RateLimitError(Math.max(1, Math.ceil(cause.msBeforeNext / 1000)));
}

export function createRateLimiter(db: PooledDatabase, keyedHash: KeyedHash): RateLimiter {
  const store = {
    storeClient: db.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
  };
  const counters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([keyPrefix, limit]) => [
      keyPrefix,
      new RateLimiterPostgres({ ...store, ...limit, keyPrefix }),
    ]),
  ) as Record<LimitName, RateLimiterPostgres>;

  async function count(limit: LimitName, subject: string): Promise<void> {
    await counters[limit].consume(keyedHash(subject)).catch(refuse);
  }

  return {
    count,
    async countIfDone(limits, subject, work) {
      const counted: LimitName[] = [];
      try {
        for (const limit of limits) {
          await count(limit, subject);
          counted.push(limit);
        }
        return await work();
      } catch (error) {
        for (const limit of counted) await counters[limit].reward(keyedHash(subject)).catch(refuse);
        throw error;
      }
    },
  };
}
