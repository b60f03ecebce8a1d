import type { PooledDatabase } from "@wortvisite/db";
import type { Logger } from "pino";
import type { KeyedHash } from "./keyedHash";
import type { Mailer } from "./mailer";
import type { RateLimiter } from "./rateLimiter";

export interface Services {
  db: PooledDatabase;
  logger: Logger;
  keyedHash: KeyedHash;
  mailer: Mailer;
  limiter: RateLimiter;
  /** How many proxies of ours stand between a client and this server. */
  proxyHops: number;
}
