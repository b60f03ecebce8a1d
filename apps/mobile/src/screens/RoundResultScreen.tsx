import { missedTermIds } from "@wortvisite/learning";
import Info from "lucide-react-native/icons/info";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import { TopBar } from "../components/app/TopBar";
import { ScoreHero } from "../components/quiz/ResultHero";
import { RoundBreakdown } from "../components/round/RoundBreakdown";
import { Button, Notice, Screen } from "../components/ui";
import { useStartLoop } from "../hooks/useStartLoop";
import type { ScreenProps } from "../navigation/routes";

export function RoundResultScreen({ route, navigation }: ScreenProps<"RoundResult">) {
  const { t } = useTranslation();
  const startLoop = useStartLoop();
  const { round } = route.params;
  const total = round.questionTermIds.length;
  const unanswered = total - round.answers.length;
  const missedIds = missedTermIds(round.answers);

  const footer =
    missedIds.length > 0 ? (
      <Button
        large
        icon={RotateCcw}
        label={t("test.retrain")}
        onPress={() => startLoop("retrain", missedIds)}
      />
    ) : (
      <Button large label={t("common.done")} onPress={() => navigation.goBack()} />
    );
  return (
    <Screen header={<TopBar title={t("quiz.result")} />} footer={footer}>
      <ScoreHero overline={t(`test.kinds.${round.kind}.title`)} score={round.score} total={total} />
      {unanswered > 0 && <Notice icon={Info} message={t("test.unanswered", { unanswered })} />}
      {unanswered < total && <RoundBreakdown {...round} />}
    </Screen>
  );
}
