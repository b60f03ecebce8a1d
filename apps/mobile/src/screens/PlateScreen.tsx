import { ANSWER_LANGUAGES, type AnswerLanguage } from "@wortvisite/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PlateStudy } from "../components/anatomy/PlateStudy";
import { TopBar } from "../components/app/TopBar";
import { Button, Heading, RadioCard, Screen, SegmentedControl, Stack } from "../components/ui";
import { useFormats } from "../hooks/useFormats";
import { plateOf } from "../lib/plates";
import type { ScreenProps } from "../navigation/routes";

const MODES = ["study", "quiz"] as const;

export function PlateScreen({ route, navigation }: ScreenProps<"Plate">) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { systemId } = route.params;
  const plate = plateOf(systemId);
  const [mode, setMode] = useState<(typeof MODES)[number]>("study");
  const [language, setLanguage] = useState<AnswerLanguage>("de");

  const modeSwitch = (
    <SegmentedControl
      label={t("anatomy.mode")}
      segments={MODES.map((value) => ({ value, label: t(`anatomy.modes.${value}`) }))}
      value={mode}
      onChange={setMode}
    />
  );
  if (mode === "study") return <PlateStudy plate={plate} modeSwitch={modeSwitch} />;

  return (
    <Screen
      header={<TopBar title={formats.name(plate)} />}
      footer={
        <Button
          large
          label={t("common.start")}
          onPress={() => navigation.navigate("PinQuiz", { systemId, language })}
        />
      }
    >
      {modeSwitch}
      <Heading title={t("anatomy.answerLanguage")} detail={t("anatomy.quizDetail")} />
      <Stack role="radiogroup" aria-label={t("anatomy.answerLanguage")} gap="sm">
        {ANSWER_LANGUAGES.map((option) => (
          <RadioCard
            key={option}
            title={t(`languages.${option}`)}
            selected={option === language}
            onPress={() => setLanguage(option)}
          />
        ))}
      </Stack>
    </Screen>
  );
}
