import { latestAcceptedStamp, nextStamp, type Instant } from "@wortvisite/shared";
import { updateAccount, type Account } from "../db/account";
import type { Queries } from "../db/database";
import { restampUnsentCards } from "../db/outbox";
import type { SyncContext } from "./context";

/** Below this, a change of the offset is only the network's delay. */
const CLOCK_NOISE_MS = 2000;

export interface ClockReading {
  serverTime: Instant;
  deviceTime: Date;
}

/**
 * Notes how far the device's clock is off, and moves unsent stamps that lie in the future back to
 * when their change really happened.
 */
export async function adoptServerClock(
  db: Queries,
  settings: SyncContext["settings"],
  account: Account,
  { serverTime, deviceTime }: ClockReading,
): Promise<void> {
  const serverNow = Date.parse(serverTime);
  const clockOffsetMs = serverNow - deviceTime.getTime();
  const correction = clockOffsetMs - account.clockOffsetMs;
  const limit = latestAcceptedStamp(serverNow);
  const restamp = (stamp: Instant, serverStamp: Instant | null) =>
    nextStamp(Math.min(Date.parse(stamp) + correction, serverNow), serverStamp ?? undefined);

  await restampUnsentCards(db, limit, restamp);
  await settings.revise((current) =>
    current.updatedAt > limit && current.updatedAt !== account.settingsServerStamp
      ? { ...current, updatedAt: restamp(current.updatedAt, account.settingsServerStamp) }
      : current,
  );
  if (Math.abs(correction) > CLOCK_NOISE_MS) await updateAccount(db, { clockOffsetMs });
}
