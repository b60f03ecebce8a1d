import { DAILY_GOAL } from "@wortvisite/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { StudyDay } from "../../hooks/useDailyQueue";
import { useFormats } from "../../hooks/useFormats";
import { useStartLoop } from "../../hooks/useStartLoop";
import { FilterPills } from "../filter/FilterPills";
import { GoalDialog } from "../settings/GoalDialog";
import { Button, Hero, HeroPanel, Ring, Row, Stack, Text } from "../ui";

export function TodayHero({ queue, settings, now }: StudyDay) {
  const { t } = useTranslation();
  const formats = useFormats();
  const startLoop = useStartLoop();
  const [isRaisingGoal, setRaisingGoal] = useState(false);
  const { dueIds, newIds, aheadIds, waiting, trainedToday, matchingTerms } = queue;
  const { dailyGoal } = settings;
  const termIds = [...dueIds, ...newIds];
  const isDone = termIds.length === 0 && matchingTerms > 0;

  return (
    <Hero>
      <Row>
        <Stack gap="xs" fill>
          <Text variant="overline" tone="glassMuted">
            {formats.day(now)}
          </Text>
          <Text role="heading" variant="displaySmall" tone="glass">
            {t(isDone ? "today.done" : "today.title")}
          </Text>
          <Text variant="caption" tone="glassMuted">
            {isDone ? t("today.doneDetail") : t("today.toGo", { count: termIds.length })}
          </Text>
        </Stack>
        <Ring
          tone="glass"
          share={trainedToday / dailyGoal}
          numeral={formats.number(trainedToday)}
          caption={t("today.ofGoal", { goal: dailyGoal })}
          label={`${t("goal.title")}: ${t("common.of", { part: trainedToday, total: dailyGoal })}`}
        />
      </Row>
      <HeroPanel
        figures={[
          { label: t("today.due"), value: formats.number(dueIds.length) },
          { label: t("today.new"), value: formats.number(newIds.length) },
        ]}
      />
      <FilterPills filter={settings} />
      {!isDone && (
        <Button
          large
          tone="glass"
          label={t("common.start")}
          disabled={termIds.length === 0}
          onPress={() => startLoop("training", termIds, waiting)}
        />
      )}
      {isDone && aheadIds.length > 0 && (
        <Button
          tone="glass"
          label={t("today.studyAhead", { count: aheadIds.length })}
          onPress={() => startLoop("training", aheadIds, waiting)}
        />
      )}
      {isDone && aheadIds.length > 0 && dailyGoal < DAILY_GOAL.max && (
        <Button
          tone="glass"
          variant="soft"
          label={t("today.raiseGoal")}
          onPress={() => setRaisingGoal(true)}
        />
      )}
      {isRaisingGoal && <GoalDialog onClose={() => setRaisingGoal(false)} />}
    </Hero>
  );
}
