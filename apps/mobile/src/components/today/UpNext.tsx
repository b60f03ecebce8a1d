import { buildDailyQueue } from "@wortvisite/learning";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { StudyDay } from "../../hooks/useDailyQueue";
import { useFormats } from "../../hooks/useFormats";
import { ExamDateDialog } from "../settings/ExamDateDialog";
import { ListRow, RowGroup } from "../ui";
import { PaceEstimate } from "./PaceEstimate";

export function UpNext(day: StudyDay) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isEditingDate, setEditingDate] = useState(false);
  const { queue, progress, settings, now } = day;

  const dueToday = new Set(queue.dueIds);
  const dueTomorrow = buildDailyQueue(progress, settings, addDays(now, 1)).dueIds.filter(
    (id) => !dueToday.has(id),
  );
  const examDay = settings.examDate === null ? null : parseISO(settings.examDate);
  const daysLeft = examDay ? differenceInCalendarDays(examDay, now) : -1;
  const examRow =
    examDay && daysLeft >= 0
      ? {
          title: daysLeft === 0 ? t("pace.examToday") : t("pace.daysLeft", { count: daysLeft }),
          detail: formats.date(examDay),
        }
      : { title: t(examDay ? "pace.datePassed" : "pace.addDate"), detail: t("pace.offer") };

  return (
    <>
      <RowGroup>
        <ListRow
          icon={CalendarClock}
          title={t("today.tomorrow")}
          detail={
            dueTomorrow.length > 0
              ? t("today.dueTomorrow", { count: dueTomorrow.length })
              : t("today.nothingTomorrow")
          }
        />
        <ListRow
          icon={CalendarDays}
          tone="success"
          {...examRow}
          onPress={() => setEditingDate(true)}
        />
        {daysLeft > 0 && <PaceEstimate day={day} daysLeft={daysLeft} />}
      </RowGroup>
      {isEditingDate && <ExamDateDialog onClose={() => setEditingDate(false)} />}
    </>
  );
}
