import { buildPinQuiz } from "@wortvisite/learning";
import type { AnswerLanguage } from "@wortvisite/shared";
import { useState } from "react";
import { storeQuizResult } from "../lib/db/quizResults";
import type { Plate } from "../lib/plates";
import { createTapGuard } from "../lib/tapGuard";
import { database, services } from "../stores/services";
import { toastOnFailure } from "../stores/toast";

export function usePinQuiz(plate: Plate, language: AnswerLanguage) {
  const [questions] = useState(() => buildPinQuiz(plate.labels, language, Math.random));
  const [unlessBusy] = useState(createTapGuard);
  const [chosen, setChosen] = useState<string[]>([]);
  const [index, setIndex] = useState(0);
  const missedIn = (names: string[]) =>
    questions.map(({ answer }) => answer).filter(({ name }, position) => names[position] !== name);

  // The last answer counts only once the result is stored, so a failed write can be tried again.
  const record = async (name: string) => {
    const names = [...chosen.slice(0, index), name];
    const total = questions.length;
    if (names.length === total) {
      const score = total - missedIn(names).length;
      const result = {
        id: services().newId(),
        systemId: plate.id,
        language,
        score,
        total,
        at: new Date().toISOString(),
      };
      await database.write((db) => storeQuizResult(db, result));
    }
    setChosen(names);
  };

  return {
    index,
    total: questions.length,
    /** Undefined once the quiz is over. */
    question: questions[index],
    chosen: chosen[index],
    missed: missedIn(chosen),
    choose: (name: string) => toastOnFailure(unlessBusy(() => record(name))),
    advance: () => setIndex(chosen.length),
  };
}
