import type { DailyQueue } from "@wortvisite/learning";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { useStartLoop } from "../../hooks/useStartLoop";
import { FilterNotice } from "../filter/FilterNotice";
import { WaitingNotice } from "../training/WaitingNotice";
import { Notice } from "../ui";

/** Explains whatever is missing from today's queue. */
export function QueueNotices({
  dueIds,
  newIds,
  aheadIds,
  waiting,
  dueHiddenByFilter,
  matchingTerms,
}: DailyQueue) {
  const { t } = useTranslation();
  const startLoop = useStartLoop();
  const reviewsFillGoal = dueIds.length > 0 && newIds.length === 0 && aheadIds.length > 0;
  return (
    <>
      {matchingTerms === 0 && <FilterNotice message={t("filter.noMatch")} />}
      {dueHiddenByFilter > 0 && (
        <FilterNotice message={t("today.hiddenDue", { count: dueHiddenByFilter })} />
      )}
      <WaitingNotice waiting={waiting} />
      {reviewsFillGoal && (
        <Notice
          icon={Info}
          message={t("today.reviewsFillGoal")}
          action={{
            label: t("today.studyAhead", { count: aheadIds.length }),
            onPress: () => startLoop("training", aheadIds, waiting),
          }}
        />
      )}
      {matchingTerms > 0 && aheadIds.length === 0 && (
        <Notice icon={Info} message={t("today.allSeen")} />
      )}
    </>
  );
}
