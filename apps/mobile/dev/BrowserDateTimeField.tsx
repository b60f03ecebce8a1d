import { parseISO } from "date-fns/parseISO";
import type { DateTimeFieldProps } from "../src/device/services";
import { parseClockTime, toCalendarDate, toClockTime } from "../src/lib/calendar";
import { useTheme } from "../src/theme/theme";
import { radius, space, TOUCH_TARGET } from "../src/theme/tokens";
import { TYPE } from "../src/theme/typography";

const TEXT_FORMS = {
  date: { write: toCalendarDate, read: parseISO },
  time: { write: toClockTime, read: parseClockTime },
};

export function BrowserDateTimeField({
  mode,
  label,
  value,
  earliest,
  latest,
  onChange,
}: DateTimeFieldProps) {
  const { main, soft } = useTheme().tones.primary;
  const { fontFamily, fontSize } = TYPE.latin.label;
  const { write, read } = TEXT_FORMS[mode];
  return (
    <input
      type={mode}
      dir="ltr"
      aria-label={label}
      defaultValue={write(value)}
      min={earliest && write(earliest)}
      max={latest && write(latest)}
      onChange={({ target }) => {
        if (target.value) onChange(read(target.value));
      }}
      style={{
        minHeight: TOUCH_TARGET,
        paddingInline: space.md,
        border: 0,
        borderRadius: radius.input,
        background: soft,
        color: main,
        fontFamily,
        fontSize,
      }}
    />
  );
}
