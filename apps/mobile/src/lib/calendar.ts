import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** The local day as it is stored: "yyyy-MM-dd". */
export function toCalendarDate(time: Date): string {
  return lightFormat(time, "yyyy-MM-dd");
}

/** The local time of day as it is stored and shown: "HH:mm". */
export function toClockTime(time: Date): string {
  return lightFormat(time, "HH:mm");
}

/** On a day when no clocks change, so that every time exists. */
export function parseClockTime(time: string): Date {
  return parseISO(`2025-01-15T${time}`);
}
