import { addDays } from "date-fns/addDays";
import { isWithinInterval } from "date-fns/isWithinInterval";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toCalendarDate } from "../../lib/calendar";
import { useClock } from "../../stores/clock";
import { services } from "../../stores/services";
import { changeSettings, useSettings } from "../../stores/settings";
import { Button, Dialog, FieldError, Stack } from "../ui";

const SUGGESTED_DAYS_AHEAD = 56;
const MOST_DAYS_AHEAD = 730;

export function ExamDateDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { DateTimeField } = services();
  const today = startOfDay(useClock().now);
  const range = { start: addDays(today, 1), end: addDays(today, MOST_DAYS_AHEAD) };
  const examDate = useSettings((settings) => settings.examDate);
  const [day, setDay] = useState(() =>
    examDate && parseISO(examDate) > today
      ? parseISO(examDate)
      : addDays(today, SUGGESTED_DAYS_AHEAD),
  );
  const isInRange = isWithinInterval(startOfDay(day), range);

  const save = (chosen: string | null) => () => {
    changeSettings({ examDate: chosen });
    onClose();
  };

  return (
    <Dialog title={t("pace.examDate")} message={t("pace.offer")} onDismiss={onClose}>
      <Stack centered>
        <DateTimeField
          mode="date"
          label={t("pace.examDate")}
          value={day}
          earliest={range.start}
          latest={range.end}
          onChange={setDay}
        />
        {!isInRange && <FieldError>{t("pace.dateInvalid")}</FieldError>}
      </Stack>
      <Button label={t("common.save")} disabled={!isInRange} onPress={save(toCalendarDate(day))} />
      {examDate && (
        <Button variant="soft" tone="danger" label={t("pace.removeDate")} onPress={save(null)} />
      )}
      <Button variant="text" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}
