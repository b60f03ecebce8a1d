import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { parseClockTime, toClockTime } from "../../lib/calendar";
import { turnReminderOn, useReminder } from "../../stores/reminder";
import { services } from "../../stores/services";
import { changeSettings, useSettings } from "../../stores/settings";
import { toastOnFailure } from "../../stores/toast";
import { ListRow, Notice, RowGroup, ToggleRow } from "../ui";

export function ReminderSettings() {
  const { t } = useTranslation();
  const { DateTimeField, openSystemSettings } = services();
  const { status } = useReminder();
  const reminderTime = useSettings((settings) => settings.reminderTime);

  const timeField = (
    <DateTimeField
      mode="time"
      label={t("reminder.time")}
      value={parseClockTime(reminderTime)}
      onChange={(time) => changeSettings({ reminderTime: toClockTime(time) })}
    />
  );
  return (
    <>
      <RowGroup>
        <ToggleRow
          icon={Bell}
          tone="warning"
          title={t("reminder.title")}
          value={status === "on"}
          onChange={(on) => (on ? turnReminderOn() : changeSettings({ reminderEnabled: false }))}
        />
        {status === "on" && (
          <ListRow icon={Clock} title={t("reminder.time")} trailing={timeField} />
        )}
      </RowGroup>
      {status === "denied" && (
        <Notice
          icon={BellOff}
          tone="warning"
          message={t("reminder.denied")}
          action={{
            label: t("reminder.openSettings"),
            onPress: () => toastOnFailure(openSystemSettings(), "reminder.settingsFailed"),
          }}
        />
      )}
    </>
  );
}
