import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import type { DateTimeFieldProps } from "../../device/services";
import { useFormats } from "../../hooks/useFormats";
import { toClockTime } from "../../lib/calendar";
import { explainFailure, showToast } from "../../stores/toast";
import { useTheme } from "../../theme/theme";
import { Button } from "../ui";

const onError = (error: Error) => showToast(explainFailure(error, "errors.load"), "danger");

/** iOS has a field that opens its own picker. Android has only the dialog, so a button opens it. */
export function SystemDateTimeField({
  mode,
  label,
  value,
  earliest,
  latest,
  onChange,
}: DateTimeFieldProps) {
  const formats = useFormats();
  const { scheme, tones } = useTheme();
  const picker = {
    mode,
    value,
    minimumDate: earliest,
    maximumDate: latest,
    onValueChange: (_event: unknown, picked: Date) => onChange(picked),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        locale={formats.locale}
        themeVariant={scheme}
        accentColor={tones.primary.main}
      />
    );
  }
  const shown = mode === "time" ? toClockTime(value) : formats.date(value);
  return (
    <Button
      variant="soft"
      label={shown}
      aria-label={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true, onError })}
    />
  );
}
