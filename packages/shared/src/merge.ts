import { MAX_STAMP_LEAD_MS } from "./limits";
import type { Instant } from "./values";

interface Stamped {
  updatedAt: Instant;
}

/** Only a strictly later stamp wins, so on a tie every device ends with the server's copy. */
export function beatsServerCopy(deviceCopy: Stamped, serverCopy: Stamped): boolean {
  return deviceCopy.updatedAt > serverCopy.updatedAt;
}

/** A change always outranks the copy that it was made from, even on a clock that runs behind. */
export function nextStamp(serverNowMs: number, previous: Instant | undefined): Instant {
  const earliest = previous === undefined ? 0 : Date.parse(previous) + 1;
  return new Date(Math.max(serverNowMs, earliest)).toISOString();
}

/** A stamp beyond this would outrank every honest change until the clocks catch up. */
export function latestAcceptedStamp(serverNowMs: number): Instant {
  return new Date(serverNowMs + MAX_STAMP_LEAD_MS).toISOString();
}
