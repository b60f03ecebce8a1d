import { ANATOMY_LABELS, ANATOMY_SYSTEMS } from "@wortvisite/content/anatomy";
import { ANSWER_LANGUAGES } from "@wortvisite/shared";
import { describe, expect, it } from "vitest";
import { buildPinQuiz } from "../src";
import { range, seededRandom } from "./support/fixtures";

const label = (id, changes = {}) => ({ id, de: id, la: `${id} (la)`, partOf: [], ...changes });
const FILLERS = ["Nase", "Rachen", "Kehlkopf"].map((id) => label(id));

const manyQuestions = (labels, language) =>
  range(20).flatMap((seed) => buildPinQuiz(labels, language, seededRandom(seed)));
const namesIn = ({ options }) => options.map(({ name }) => name);

describe("the pin quiz", () => {
  it.each([
    [6, 6],
    [22, 10],
  ])("on a plate of %i pins asks for %i different ones", (pins, asked) => {
    const labels = range(pins).map((index) => label(`Pin ${index}`));
    const quiz = buildPinQuiz(labels, "de", seededRandom(1));
    expect(quiz).toHaveLength(asked);
    expect(new Set(quiz.map(({ answer }) => answer.label)).size).toBe(asked);
  });

  it("neither asks for nor offers a label without Latin in a Latin round", () => {
    const questions = manyQuestions(
      [...FILLERS, label("Lunge"), label("Flanke", { la: null })],
      "la",
    );
    expect(new Set(questions.flatMap(namesIn))).toEqual(
      new Set(["Nase (la)", "Rachen (la)", "Kehlkopf (la)", "Lunge (la)"]),
    );
  });

  it("offers neither a whole for its part nor a part for its whole, and still four options", () => {
    const lobes = ["Oberlappen", "Unterlappen"].map((id) => label(id, { partOf: ["Lunge"] }));
    for (const question of manyQuestions([...FILLERS, label("Lunge"), ...lobes], "de")) {
      const alsoTrue = { Lunge: "Oberlappen", Oberlappen: "Lunge" }[question.answer.name];
      expect(namesIn(question)).not.toContain(alsoTrue);
      expect(question.options).toHaveLength(4);
    }
  });

  it("never offers one name twice, where a language has one word for two structures", () => {
    const twins = [label("Herzbasis", { la: "Basis" }), label("Lungenbasis", { la: "Basis" })];
    for (const question of manyQuestions([...FILLERS, ...twins], "la")) {
      expect(new Set(namesIn(question)).size).toBe(4);
    }
  });

  it.each(ANATOMY_SYSTEMS)(
    "on the plate $id has one right name in four, in each language",
    ({ id }) => {
      const labels = ANATOMY_LABELS.filter(({ systemId }) => systemId === id);
      for (const language of ANSWER_LANGUAGES) {
        const faulty = manyQuestions(labels, language).filter((question) => {
          const pin = question.answer.label;
          const offered = labels.filter((other) => namesIn(question).includes(other[language]));
          const right = offered.filter((other) => other === pin || pin.partOf.includes(other.id));
          return offered.length !== 4 || right.length !== 1;
        });
        expect(faulty).toEqual([]);
      }
    },
  );
});
