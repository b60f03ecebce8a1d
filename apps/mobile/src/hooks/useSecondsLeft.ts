import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useEffect, useState } from "react";

/** Counts down to 0 by the clock, so time in the background counts too. */
export function useSecondsLeft(deadline: Date): number {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), 500);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, differenceInSeconds(deadline, now, { roundingMethod: "ceil" }));
}
