import { latestAcceptedStamp, nextStamp, type Instant } from "@wortvisite/shared";
import { clamp } from "../clamp";
import { updateAccount, type Account } from "../db/account";
import type { Queries } from "../db/database";
import { restampUnsentCards } from "../db/outbox";
import type { SyncContext } from "./context";

/** The server read its clock at some moment between the two readings of the device's. */
export interface ClockReading {
  askedAt: Date;
  serverTime: Instant;
  answeredAt: Date;
}

/** Moves the offset no further than the reading proves, so a late reply is no wrong clock. */
function revisedOffset(known: number, { askedAt, serverTime, answeredAt }: ClockReading): number {
  const offsetAt = (deviceTime: Date) => Date.parse(serverTime) - deviceTime.getTime();
  return clamp(known, offsetAt(answeredAt), offsetAt(askedAt));
}

/**
 * Notes how far the device's clock is off, and moves unsent stamps that lie in the future back to
 * when their change really happened.
 */
export async function adoptServerClock(
  db: Queries,
  settings: SyncContext["settings"],
  account: Account,
  reading: ClockReading,
): Promise<void> {
  const clockOffsetMs = revisedOffset(account.clockOffsetMs, reading);
  const serverNow = reading.answeredAt.getTime() + clockOffsetMs;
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
  if (correction !== 0) await updateAccount(db, { clockOffsetMs });
}
