import { useNavigation } from "@react-navigation/native";
import { withArticle, type AnswerGrade } from "@wortvisite/learning";
import type { TestAnswer } from "@wortvisite/shared";
import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import type { StoredTerm } from "../../lib/db/schema";
import { overruleGrade } from "../../stores/round";
import { toastOnFailure } from "../../stores/toast";
import { Feedback } from "../quiz/Feedback";
import { SpeakButton } from "../term/SpeakButton";
import { Translations } from "../term/Translations";
import { Button, IconButton, Text } from "../ui";

interface Props {
  term: StoredTerm;
  answer: TestAnswer;
  /** Only a typed answer has one. */
  grade: AnswerGrade | null;
}

function GradeNotes({ grade, answer }: { grade: AnswerGrade; answer: TestAnswer }) {
  const { t } = useTranslation();
  const { verdict, expected, article, wrongArticle, confusedWith } = grade;
  return (
    <>
      {answer.chosen !== "" && (
        <Text tone="muted">{t("written.yourAnswer", { text: answer.chosen })}</Text>
      )}
      {verdict === "near" && (
        <Text variant="label" tone="warning">
          {t("written.spelling", { text: expected })}
        </Text>
      )}
      {wrongArticle && (
        <Text variant="label" tone="warning">
          {t("written.wrongArticle", { text: withArticle({ german: expected, article }) })}
        </Text>
      )}
      {confusedWith && !answer.correct && (
        <Text tone="muted">
          {t("written.confused", { text: `${confusedWith.german} = ${confusedWith.meaningDe}` })}
        </Text>
      )}
    </>
  );
}

export function AnswerFeedback({ term, answer, grade }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const passed = grade?.verdict === "near" ? "near" : "right";
  const actions = (
    <>
      <IconButton
        icon={Flag}
        label={t("report.title")}
        onPress={() => navigation.navigate("Report", { term })}
      />
      <SpeakButton text={withArticle(term)} />
    </>
  );
  return (
    <Feedback verdict={answer.correct ? passed : "wrong"} actions={actions}>
      {grade && <GradeNotes grade={grade} answer={answer} />}
      <Text variant="title" language="de">{`${withArticle(term)} = ${term.meaningDe}`}</Text>
      <Translations of={term} />
      {grade && !answer.correct && answer.chosen !== "" && (
        <Button
          variant="soft"
          label={t("written.overrule")}
          onPress={() => toastOnFailure(overruleGrade())}
        />
      )}
    </Feedback>
  );
}
