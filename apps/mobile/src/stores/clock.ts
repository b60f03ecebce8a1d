import { create } from "zustand";

/** The time, to the minute, so that cards fall due and days turn without a restart. */
export const useClock = create(() => ({ now: new Date() }));

export function tickClock(): void {
  useClock.setState({ now: new Date() });
}
