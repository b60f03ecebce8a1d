import { useTranslation } from "react-i18next";
import { PinCloseUp } from "../components/anatomy/PinCloseUp";
import { TopBar } from "../components/app/TopBar";
import { Feedback } from "../components/quiz/Feedback";
import { Options } from "../components/quiz/Options";
import { QuestionFrame } from "../components/quiz/QuestionFrame";
import { ScoreHero } from "../components/quiz/ResultHero";
import { SpeakButton } from "../components/term/SpeakButton";
import { Translations } from "../components/term/Translations";
import { Button, Card, Row, Screen, Section, Stack, Text } from "../components/ui";
import { useFormats } from "../hooks/useFormats";
import { usePinQuiz } from "../hooks/usePinQuiz";
import { germanNameOf, plateOf } from "../lib/plates";
import type { ScreenProps } from "../navigation/routes";
import type { AnatomyLabel } from "@wortvisite/shared";

function LabelNames({ label }: { label: AnatomyLabel }) {
  return (
    <>
      <Row>
        <Stack fill>
          <Text variant="title" language="de">
            {germanNameOf(label)}
          </Text>
        </Stack>
        <SpeakButton text={germanNameOf(label)} />
      </Row>
      <Translations of={label} />
    </>
  );
}

export function PinQuizScreen({ route, navigation }: ScreenProps<"PinQuiz">) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { systemId, language } = route.params;
  const plate = plateOf(systemId);
  const { index, total, question, chosen, missed, choose, advance } = usePinQuiz(plate, language);

  if (!question) {
    const footer = (
      <>
        <Button
          variant="text"
          label={t("anatomy.again")}
          onPress={() => navigation.replace("PinQuiz", route.params)}
        />
        <Button large label={t("common.done")} onPress={() => navigation.popTo("Tabs")} />
      </>
    );
    return (
      <Screen header={<TopBar title={t("quiz.result")} />} footer={footer}>
        <ScoreHero overline={formats.name(plate)} score={total - missed.length} total={total} />
        {missed.length > 0 && (
          <Section title={t("quiz.missed")}>
            {missed.map(({ label }) => (
              <Card key={label.id} gap="sm">
                <LabelNames label={label} />
              </Card>
            ))}
          </Section>
        )}
      </Screen>
    );
  }

  const { label, name } = question.answer;
  const feedback = chosen !== undefined && (
    <Feedback verdict={chosen === name ? "right" : "wrong"}>
      <LabelNames label={label} />
    </Feedback>
  );
  return (
    <QuestionFrame
      index={index}
      total={total}
      feedback={feedback}
      onNext={advance}
      onFinish={advance}
    >
      <PinCloseUp plate={plate} label={label} />
      <Text role="heading" variant="label" centered>
        {t("anatomy.question")}
      </Text>
      <Options
        options={question.options.map((option) => option.name)}
        language={language}
        answer={name}
        chosen={chosen}
        onChoose={choose}
      />
    </QuestionFrame>
  );
}
