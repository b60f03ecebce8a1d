import { TERMS } from "@wortvisite/content/terms";
import { expect, it } from "vitest";
import { toRows, toTerm } from "../src/editorial/termRows";

it("turns every bundled term into a row and back without loss", () => {
  expect(toRows(TERMS).map((row, index) => toTerm(row, TERMS[index].contentVersion))).toEqual(
    TERMS,
  );
});
