import { TERMS } from "@wortvisite/content/terms";
import type { Term } from "@wortvisite/shared";
import { describe, expect, it } from "vitest";
import { createAnswerGrader } from "../../src/text";

const grade = createAnswerGrader(TERMS);

const meaningsOf = (term: Term) => [term.meaningDe, ...(term.otherMeanings ?? [])];
const namesOf = (term: Term) => [term.german, ...(term.synonyms ?? [])];

const DIGRAPHS = { ä: "ae", ö: "oe", ü: "ue", ß: "ss" };
const withoutUmlautKeys = (text: string) =>
  text.toLowerCase().replace(/[äöüß]/g, (key) => DIGRAPHS[key]);
const bareLetters = (text: string) =>
  withoutUmlautKeys(text).replace(/^(der|die|das) |[ .,-]/g, "");

/** Swaps the wordings of two terms where they are equal once each loses a letter or two. */
function pairLookAlikes(answers: { term: Term; text: string }[]) {
  const byRemainder = new Map();
  return answers.flatMap((answer) => {
    const letters = bareLetters(answer.text);
    const alike = new Set<typeof answer>();
    for (let at = 0; at <= letters.length; at++) {
      for (const lost of letters.length < 6 ? [1] : [1, 2]) {
        const remainder = letters.slice(0, at) + letters.slice(at + lost);
        const earlier = byRemainder.get(remainder) ?? [];
        earlier.forEach((other) => alike.add(other));
        byRemainder.set(remainder, [...earlier, answer]);
      }
    }
    return [...alike]
      .filter((other) => other.term !== answer.term)
      .flatMap((other) => [
        { term: answer.term, text: other.text },
        { term: other.term, text: answer.text },
      ]);
  });
}

describe.each([
  { side: "meaning", question: "german", answersOf: meaningsOf },
  { side: "german", question: "meaningDe", answersOf: namesOf },
] as const)("grading the $side of the whole collection", ({ side, question, answersOf }) => {
  const answers = TERMS.flatMap((term) => answersOf(term).map((text) => ({ term, text })));
  const verdictOf = ({ term, text }) => grade(term, side, text).verdict;
  const describeAnswer = ({ term, text }) => `${term[question]}: ${text}`;

  /** No record that asks this question lists the text. */
  function isUnrelated({ term, text }) {
    return !TERMS.filter((other) => other[question] === term[question])
      .flatMap((other) => [...answersOf(other), other.plural ?? "", other.la ?? ""])
      .some((listed) => bareLetters(listed) === bareLetters(text));
  }

  it("takes each of a term's own wordings as right", () => {
    const failed = answers.filter(({ term, text }) => {
      const { verdict, wrongArticle } = grade(term, side, text);
      return verdict !== "right" || wrongArticle;
    });
    expect(failed.map(describeAnswer)).toEqual([]);
  });

  it("takes them as right without umlaut keys", () => {
    const failed = answers
      .filter(({ text }) => /[äöüß]/i.test(text))
      .filter(({ term, text }) => verdictOf({ term, text: withoutUmlautKeys(text) }) !== "right");
    expect(failed.map(describeAnswer)).toEqual([]);
  });

  it("refuses the question as its own answer", () => {
    const questions = TERMS.map((term) => ({ term, text: term[question] }));
    expect(questions.filter((one) => verdictOf(one) !== "wrong").map(describeAnswer)).toEqual([]);
  });

  it("refuses every unrelated wording that looks like one of the term's own", () => {
    const lookAlikes = pairLookAlikes(answers);
    const accepted = lookAlikes.filter((one) => verdictOf(one) !== "wrong");
    expect(lookAlikes.length).toBeGreaterThan(1000);
    expect(accepted.filter(isUnrelated).map(describeAnswer)).toEqual([]);
  });

  it("refuses the unrelated wordings of the term that is taught next", () => {
    const accepted = TERMS.slice(1)
      .flatMap((next, nth) => answersOf(next).map((text) => ({ term: TERMS[nth], text })))
      .filter((one) => verdictOf(one) !== "wrong");
    expect(accepted.filter(isUnrelated).map(describeAnswer)).toEqual([]);
  });

  it("counts nearly every long word with a letter left out", () => {
    const slips = TERMS.flatMap((term, nth) => {
      const [text] = answersOf(term);
      const at = 1 + (nth % (text.length - 1));
      return /^\p{L}{8,}$/u.test(text)
        ? { term, text: text.slice(0, at) + text.slice(at + 1) }
        : [];
    });
    const counted = slips.filter((slip) => verdictOf(slip) !== "wrong");
    expect(counted.length / slips.length).toBeGreaterThan(0.97);
  });
});
