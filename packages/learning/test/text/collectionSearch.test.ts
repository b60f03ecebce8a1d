import { TERMS } from "@wortvisite/content/terms";
import { describe, expect, it } from "vitest";
import { createTermSearch } from "../../src/text";

const search = createTermSearch(TERMS);

describe("searching the whole collection", () => {
  it("puts every term first for its headword, beside its other senses", () => {
    const buried = TERMS.filter((term) => {
      const found = search(term.german);
      const rank = found.indexOf(term);
      return rank === -1 || found.slice(0, rank).some(({ german }) => german !== term.german);
    });
    expect(buried.map(({ german }) => german)).toEqual([]);
  });

  it.each(["meaningDe", "otherMeanings", "synonyms", "plural", "en", "la", "ar"] as const)(
    "finds every term by its %s",
    (field) => {
      const missed = TERMS.flatMap((term) =>
        [term[field] ?? []].flat().filter((wording) => !search(wording).includes(term)),
      );
      expect(missed).toEqual([]);
    },
  );
});
