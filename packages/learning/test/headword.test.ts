import { ANATOMY_LABELS } from "@wortvisite/content/anatomy";
import { TERMS } from "@wortvisite/content/terms";
import { describe, expect, it } from "vitest";
import { findAmbiguousHeadwords, withArticle } from "../src";
import { SAMPLE } from "./text/fixtures";

describe("withArticle", () => {
  it.each([
    ["Cholezystitis", "die Cholezystitis"],
    ["rechter Vorhof", "der rechte Vorhof"],
    ["obere Hohlvene", "die obere Hohlvene"],
    ["akutes Abdomen", "das akute Abdomen"],
    ["äußerer gerader Augenmuskel", "der äußere gerade Augenmuskel"],
    ["quer verlaufender Dickdarm", "der quer verlaufende Dickdarm"],
    ["instabile Angina pectoris", "die instabile Angina pectoris"],
    ["Diabetes mellitus", "der Diabetes mellitus"],
    ["Trochanter major", "der Trochanter major"],
    ["Lichen ruber planus", "der Lichen ruber planus"],
    ["Multiple Sklerose", "die Multiple Sklerose"],
    ["pAVK", "die pAVK"],
  ])("turns %s into %s", (german, expected) => {
    expect(withArticle({ german, article: expected.slice(0, 3) })).toBe(expected);
  });

  it("declines an adjective before a plural", () => {
    const plural = { german: "adenoide Vegetationen", article: "die", pluralOnly: true };
    expect(withArticle(plural)).toBe("die adenoiden Vegetationen");
  });

  it("leaves what has no article alone", () => {
    expect(withArticle({ german: "per os" })).toBe("per os");
  });
});

describe("every noun of the collection and the plates", () => {
  const nouns = [
    ...TERMS.filter(({ article }) => article),
    ...ANATOMY_LABELS.map(({ de, article }) => ({ german: de, article })),
  ];

  it("has its adjectives agree with its gender, and take the weak ending after the article", () => {
    const strongEndings = { der: /er$/, die: /e$/, das: /es$/ };
    const expected = nouns.map(({ german, article, pluralOnly }) => {
      const words = german.split(" ");
      const nounIndex = words.findIndex((word) => /\p{Lu}/u.test(word));
      const declined = words.map((word, index) => {
        if (index >= nounIndex || word === "quer") return word;
        expect(word, german).toMatch(strongEndings[article]);
        return word.replace(strongEndings[article], pluralOnly ? "en" : "e");
      });
      return [article, ...declined].join(" ");
    });
    expect(nouns.map(withArticle)).toEqual(expected);
  });

  it("hides no adjective behind a capital, where it would stay undeclined", () => {
    const strongAdjective = /^\p{Lu}\S*e[rs] \p{Lu}|(ig|isch|lich|end|sen|etzt|krank|kränk)er$/u;
    expect(
      nouns.map(({ german }) => german).filter((german) => strongAdjective.test(german)),
    ).toEqual([]);
  });
});

it("finds the headwords that have two senses", () => {
  expect(findAmbiguousHeadwords(SAMPLE)).toEqual(new Set(["HWI"]));
});
