import Ellipsis from "lucide-react-native/icons/ellipsis";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StepBar } from "../components/app/TopBar";
import { CardMenu } from "../components/training/CardMenu";
import { Flashcard } from "../components/training/Flashcard";
import { LoopSummary } from "../components/training/LoopSummary";
import { RatingButtons } from "../components/training/RatingButtons";
import { Button, IconButton, Screen } from "../components/ui";
import type { ScreenProps } from "../navigation/routes";
import { toastOnFailure } from "../stores/toast";
import { leaveLoop, revealCard, undoLastRating, useTraining } from "../stores/training";

const undo = () => toastOnFailure(undoLastRating());

export function TrainingScreen({ navigation }: ScreenProps<"Training">) {
  const { t } = useTranslation();
  const { shown, loop, mode, beforeRating } = useTraining();
  const [isMenuOpen, setMenuOpen] = useState(false);
  useEffect(() => () => toastOnFailure(leaveLoop()), []);

  if (!shown) {
    const footer = (
      <>
        {beforeRating && <Button variant="text" label={t("training.undo")} onPress={undo} />}
        <Button large label={t("common.done")} onPress={() => navigation.goBack()} />
      </>
    );
    return (
      <Screen footer={footer}>
        <LoopSummary {...loop} />
      </Screen>
    );
  }

  const header = (
    <>
      <StepBar
        position={loop.ratings.length + 1}
        total={loop.ratings.length + loop.pendingIds.length}
      >
        <IconButton
          icon={Undo2}
          directional
          label={t("training.undo")}
          disabled={!beforeRating}
          onPress={undo}
        />
        <IconButton
          icon={Ellipsis}
          tone={isMenuOpen ? "primary" : undefined}
          label={t("training.more")}
          onPress={() => setMenuOpen(!isMenuOpen)}
        />
      </StepBar>
      {isMenuOpen && <CardMenu term={shown.term} onClose={() => setMenuOpen(false)} />}
    </>
  );
  const footer = shown.isRevealed ? (
    <RatingButtons shown={shown} mode={mode} />
  ) : (
    <Button
      large
      takesOver={loop.ratings.length > 0}
      label={t("training.reveal")}
      onPress={revealCard}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Flashcard {...shown} />
    </Screen>
  );
}
