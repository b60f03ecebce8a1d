import { useNavigation } from "@react-navigation/native";
import { MASTERY_DAYS, masteryOf, shareOf } from "@wortvisite/learning";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { History } from "../components/progress/History";
import { SpecialtyMastery } from "../components/progress/SpecialtyMastery";
import { ResultHero } from "../components/quiz/ResultHero";
import { Button, Card, EmptyState, Heading, Screen, Section, Text } from "../components/ui";
import { useWhileFocused } from "../hooks/useWhileFocused";
import { useProgress } from "../stores/progress";

export function ProgressScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useWhileFocused(useProgress);
  const { mastered, seen, total } = masteryOf(progress, (term) => term.highYield);
  const masteredMeans = t("progress.masteredMeans", { days: MASTERY_DAYS });

  return (
    <Screen inTabs>
      <Heading overline={t("progress.overline")} title={t("tabs.progress")} />
      <ResultHero
        overline={t("progress.coverage")}
        title={t("common.of", { part: mastered, total })}
        detail={t("progress.coverageDetail", { seen })}
        share={shareOf(mastered, total)}
        faintShare={shareOf(seen, total)}
      />
      {progress.cards.size === 0 && (
        <Card padding="xs">
          <EmptyState icon={Sparkles} title={t("progress.firstDay")} message={masteredMeans}>
            <Button
              label={t("progress.goToToday")}
              onPress={() => navigation.navigate("Tabs", { screen: "Today" })}
            />
          </EmptyState>
        </Card>
      )}
      <Section title={t("progress.history")}>
        <History>
          <Section title={t("progress.bySpecialty")}>
            {progress.cards.size > 0 && (
              <Text variant="caption" tone="muted">
                {masteredMeans}
              </Text>
            )}
            <SpecialtyMastery standing={progress} />
          </Section>
        </History>
      </Section>
    </Screen>
  );
}
