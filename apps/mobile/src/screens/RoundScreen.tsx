import { wordingOf } from "@wortvisite/learning";
import { useEffect } from "react";
import { Options } from "../components/quiz/Options";
import { QuestionFrame } from "../components/quiz/QuestionFrame";
import { AnswerFeedback } from "../components/round/AnswerFeedback";
import { AnswerInput } from "../components/round/AnswerInput";
import { Countdown } from "../components/round/Countdown";
import { Prompt } from "../components/round/Prompt";
import type { ScreenProps } from "../navigation/routes";
import { answerQuestion, leaveRound, showNextQuestion, useRound } from "../stores/round";
import { toastOnFailure } from "../stores/toast";

const submit = (chosen: string) => toastOnFailure(answerQuestion(chosen));

export function RoundScreen({ navigation }: ScreenProps<"Round">) {
  const { round } = useRound();
  useEffect(() => () => toastOnFailure(leaveRound()), []);

  const question = round?.questions[round.index];
  if (!round || !question) return null;
  const { record, questions, index, grade, deadline } = round;
  const answer = record.answers[index];
  const finish = () => navigation.replace("RoundResult", { round: record });

  return (
    <QuestionFrame
      index={index}
      total={questions.length}
      feedback={answer && <AnswerFeedback term={question.term} answer={answer} grade={grade} />}
      input={record.kind === "written" && <AnswerInput key={index} onSubmit={submit} />}
      timer={deadline && <Countdown deadline={deadline} onExpire={finish} />}
      onNext={() => toastOnFailure(showNextQuestion())}
      onFinish={finish}
    >
      <Prompt {...question} />
      {record.kind === "choice" && (
        <Options
          options={question.options}
          language="de"
          answer={wordingOf(question)}
          chosen={answer?.chosen}
          onChoose={submit}
        />
      )}
    </QuestionFrame>
  );
}
