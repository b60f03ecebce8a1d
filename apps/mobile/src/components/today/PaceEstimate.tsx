import { seesAll, type Pace } from "@wortvisite/learning";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { StudyDay } from "../../hooks/useDailyQueue";
import { usePace } from "../../hooks/usePace";
import { changeSettings } from "../../stores/settings";
import { space } from "../../theme/tokens";
import { Button, ProgressBar, Stack, Text } from "../ui";

function Outlook({ current, raised }: Pace) {
  const { t } = useTranslation();
  const { highYieldSeen: seen, highYieldTotal: total, dailyGoal: goal } = current;
  if (total === 0) return <Text tone="muted">{t("pace.noHighYield")}</Text>;
  return (
    <>
      <Text>
        {raised ? t("pace.estimate", { goal, seen, total }) : t("pace.onTrack", { goal, total })}
      </Text>
      <ProgressBar share={seen / total} tone={raised ? "warning" : "success"} />
      {raised &&
        (seesAll(raised) ? (
          <>
            <Text variant="caption" tone="muted">
              {t("pace.advice", { goal: raised.dailyGoal, count: raised.minutesADay })}
            </Text>
            <Button
              variant="soft"
              label={t("pace.useGoal", { goal: raised.dailyGoal })}
              onPress={() => changeSettings({ dailyGoal: raised.dailyGoal })}
            />
          </>
        ) : (
          <Text variant="caption" tone="muted">
            {t("pace.outOfReach", { goal: raised.dailyGoal, seen: raised.highYieldSeen })}
          </Text>
        ))}
    </>
  );
}

export function PaceEstimate({ day, daysLeft }: { day: StudyDay; daysLeft: number }) {
  const { t } = useTranslation();
  const pace = usePace(day, daysLeft);
  const highYieldTerms = day.progress.terms.filter(({ highYield }) => highYield).length;
  return (
    <Stack style={styles.estimate}>
      <Text variant="overline" tone="subtle">
        {t("pace.title")}
      </Text>
      {pace ? <Outlook {...pace} /> : <Text tone="muted">{t("pace.estimating")}</Text>}
      {pace && pace.current.highYieldTotal < highYieldTerms && (
        <Text variant="caption" tone="muted">
          {t("pace.filtered")}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ estimate: { padding: space.lg } });
