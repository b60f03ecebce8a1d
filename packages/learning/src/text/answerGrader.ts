import type { Article, Term } from "@wortvisite/shared";
import { distance } from "fastest-levenshtein";
import {
  articleOf,
  createAnswerKey,
  mainWording,
  questionFor,
  type AnswerSide,
  type Wording,
} from "./acceptedWordings";
import { startsWithWrongArticle } from "./articles";
import { isEnglishSpelling } from "./english";
import { foldTyped, MAX_TYPED_LENGTH } from "./fold";
import { createLexicon } from "./lexicon";
import { lettersOf } from "./reading";
import { isNearMiss, isSpelledExactly, isSpelledRight } from "./wordingMatch";

export interface AnswerGrade {
  /** `near` counts as correct, and the learner is shown the right spelling. */
  verdict: "right" | "near" | "wrong";
  /** The accepted wording nearest to the answer; for a wrong answer, the main one. */
  expected: string;
  /** The article of `expected`, where it is known. It need not be the headword's. */
  article: Article | undefined;
  wrongArticle: boolean;
  /** The other term that a wrong answer names. */
  confusedWith: Term | undefined;
}

export type AnswerGrader = (term: Term, side: AnswerSide, typed: string) => AnswerGrade;

const BETWEEN_ALTERNATIVES = /[,;/()،]| oder /;

function counted(verdict: "right" | "near", wording: Wording, typed: string): AnswerGrade {
  const article = articleOf(wording);
  // The "ein" of "Ein weisung" is no article.
  const wrongArticle =
    lettersOf(typed) !== lettersOf(wording.text) &&
    startsWithWrongArticle(foldTyped(typed), article);
  return { verdict, expected: wording.text, article, wrongArticle, confusedWith: undefined };
}

function refused(term: Term, side: AnswerSide, confusedWith?: Term): AnswerGrade {
  const expected = mainWording(term, side);
  const article = articleOf({ text: expected, term });
  return { verdict: "wrong", expected, article, wrongArticle: false, confusedWith };
}

/** The first of those that are equally near. */
function nearest(wordings: Wording[], typed: string): Wording | undefined {
  const distances = wordings.map(({ text }) => distance(lettersOf(text), lettersOf(typed)));
  return wordings[distances.indexOf(Math.min(...distances))];
}

export function createAnswerGrader(terms: readonly Term[]): AnswerGrader {
  const { isWord, soundingLike } = createLexicon(terms);
  const answerKey = createAnswerKey(terms);

  const gradeOne: AnswerGrader = (term, side, typed) => {
    const isLiteral = (wording: Wording) => isSpelledExactly(wording, typed);
    const isSpelled = ({ text }: Wording) => isSpelledRight(text, typed);
    const isMissed = (wording: Wording) =>
      isSpelled(wording) || (!wording.isAbbreviation && isNearMiss(wording.text, typed, isWord));
    const isInEnglish = ({ text }: Wording) => isEnglishSpelling(text, typed, term.en);

    const accepted = answerKey(term, side);
    if (term.type === "abbreviation" && !accepted.some(isLiteral)) {
      // BAK is not BÄK without umlaut keys, nor is Immunglobuline a closed Immunglobulin E.
      const other = soundingLike(typed).find((one) => one.term.id !== term.id && isLiteral(one));
      if (other && accepted.some(isSpelled)) return refused(term, side, other.term);
    }
    const exact = nearest(accepted.filter(isSpelled), typed);
    if (exact) return counted("right", exact, typed);
    if (isSpelledRight(questionFor(term, side), typed)) return refused(term, side);

    const rival = nearest(soundingLike(typed).filter(isMissed), typed);
    const wrong = refused(term, side, rival?.term.id === term.id ? undefined : rival?.term);
    if (side === "german" && term.type === "abbreviation") return wrong;

    // An English spelling can stand for a technical wording, but not for what a patient is told.
    const isTechnical = side === "german" || term.type === "abbreviation";
    const cognate = isTechnical ? nearest(accepted.filter(isInEnglish), typed) : undefined;
    if (cognate && !(rival && isSpelled(rival))) return counted("near", cognate, typed);

    // A slip counts only if nothing else in the collection is nearer to what was typed.
    const missed = nearest(accepted.filter(isMissed).concat(rival ?? []), typed);
    if (missed && missed !== rival) return counted("near", missed, typed);

    // Last, so that Latin which only respells the headword is shown the German spelling.
    if (side === "german" && term.la !== null && isSpelledRight(term.la, typed)) {
      return counted("right", { text: term.la, term }, typed);
    }
    return wrong;
  };

  return (term, side, typed) => {
    if (typed.length > MAX_TYPED_LENGTH || lettersOf(typed) === "") return refused(term, side);
    const grade = gradeOne(term, side, typed);
    const alternatives = typed.split(BETWEEN_ALTERNATIVES).filter((part) => lettersOf(part) !== "");
    if (grade.verdict !== "wrong" || alternatives.length < 2) return grade;

    // "Kopfschmerzen / Kopfweh" is as good as its worst part, so listing guesses gains nothing.
    const grades = alternatives.map((part) => gradeOne(term, side, part));
    const first = (verdict: AnswerGrade["verdict"]) =>
      grades.find((one) => one.verdict === verdict);
    return first("wrong") ? grade : (first("near") ?? first("right") ?? grade);
  };
}
