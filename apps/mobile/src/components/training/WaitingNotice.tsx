import type { Schedule } from "@wortvisite/learning";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { useStartLoop } from "../../hooks/useStartLoop";
import { toClockTime } from "../../lib/calendar";
import { Notice } from "../ui";

/** Says when the cards rated Again return, and offers to repeat them now. */
export function WaitingNotice({ waiting }: { waiting: readonly Schedule[] }) {
  const { t } = useTranslation();
  const startLoop = useStartLoop();
  const [soonest] = waiting;
  if (!soonest) return null;

  const time = toClockTime(roundToNearestMinutes(soonest.dueAt, { roundingMethod: "ceil" }));
  const termIds = waiting.map(({ termId }) => termId);
  return (
    <Notice
      icon={Timer}
      message={t("training.waiting", { count: waiting.length, time })}
      action={{ label: t("training.repeatNow"), onPress: () => startLoop("retrain", termIds) }}
    />
  );
}
