import { CONTENT_VERSION, SPECIALTIES } from "@wortvisite/content";
import { TERMS } from "@wortvisite/content/terms";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { readAllCards } from "../../src/lib/db/cards";
import { installContent, readContentInfo } from "../../src/lib/db/content";
import { readCollection, readOutlines, readTerms } from "../../src/lib/db/terms";
import { aTerm, openStore } from "./store";

let store;
beforeEach(async () => {
  store = await openStore();
});

const outlineIds = async () => (await store.read(readOutlines)).map(({ id }) => id);

describe("the first launch", () => {
  it("stores the whole collection in teaching order, and makes no card", async () => {
    await store.install(CONTENT_VERSION, TERMS);
    const inOrder = [true, false].flatMap((flag) =>
      TERMS.filter(({ highYield }) => highYield === flag),
    );
    const stored = (await store.read(readCollection)).map(({ ambiguous, ...term }) => term);
    expect(stored).toEqual(inOrder);
    expect(await outlineIds()).toEqual(inOrder.map(({ id }) => id));
    expect(await store.read(readAllCards)).toEqual(new Map());
  });

  it("marks the headwords with two senses, and counts the signed-off terms", async () => {
    const senses = [aTerm("hwi-1", { german: "HWI" }), aTerm("hwi-2", { german: "HWI" })];
    await store.install(1, [...senses, aTerm("ileus", { reviewedAt: "2027-01-05" })]);
    expect((await store.read(readCollection)).map(({ ambiguous }) => ambiguous)).toEqual([
      true,
      true,
      undefined,
    ]);
    expect(await store.read(readContentInfo)).toMatchObject({ version: 1, reviewedTerms: 1 });
  });
});

it.each([1, 2])(
  "a launch with content version %i does not parse it over version 2",
  async (version) => {
    await store.install(2, [aTerm("ileus")]);
    const loadTerms = vi.fn();
    await installContent(store, { version, specialties: SPECIALTIES, loadTerms });
    expect(loadTerms).not.toHaveBeenCalled();
  },
);

it("a content update changes, adds and hides terms, and keeps every card and log", async () => {
  await store.install(1, [aTerm("ileus"), aTerm("ulkus")]);
  const cards = [await store.rate("ileus"), await store.rate("ulkus")];

  const corrected = aTerm("ileus", { meaningDe: "Darmverschluss", specialtyId: "surgery" });
  await store.install(2, [corrected, aTerm("zyste", { highYield: true })]);

  expect(await store.read(readOutlines)).toMatchObject([
    { id: "zyste", specialtyId: "general", type: "term", highYield: true },
    { id: "ileus", specialtyId: "surgery", type: "term", highYield: false },
  ]);
  expect(await store.read((db) => readTerms(db, ["ileus", "ulkus"]))).toEqual([corrected]);
  expect([...(await store.read(readAllCards)).values()]).toEqual(cards);
  expect(store.logs()).toHaveLength(2);
});
