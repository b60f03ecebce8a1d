import { parseISO } from "date-fns/parseISO";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Target from "lucide-react-native/icons/target";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks/useFormats";
import { useSettings } from "../../stores/settings";
import { ListRow, RowGroup } from "../ui";
import { ExamDateDialog } from "./ExamDateDialog";
import { GoalDialog } from "./GoalDialog";

export function StudySettings() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { dailyGoal, examDate } = useSettings();
  const [editing, setEditing] = useState<"goal" | "examDate">();
  const close = () => setEditing(undefined);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Target}
          title={t("goal.title")}
          detail={t("counts.cards", { count: dailyGoal })}
          onPress={() => setEditing("goal")}
        />
        <ListRow
          icon={CalendarDays}
          tone="success"
          title={t("pace.examDate")}
          detail={examDate ? formats.date(parseISO(examDate)) : t("pace.noDate")}
          onPress={() => setEditing("examDate")}
        />
      </RowGroup>
      {editing === "goal" && <GoalDialog onClose={close} />}
      {editing === "examDate" && <ExamDateDialog onClose={close} />}
    </>
  );
}
