import { NO_FILTER } from "@wortvisite/shared";
import { describe, expect, it } from "vitest";
import { applyFilter, buildDailyQueue, inTeachingOrder } from "../src";
import { byTermId, local, outlines, rated } from "./support/fixtures";

const NOW = "2027-05-10 09:00";
const YESTERDAY = "2027-05-09 09:00";
const TERMS = outlines(60);

const idsOf = (terms) => terms.map(({ id }) => id);
const ids = (from, until) => idsOf(TERMS.slice(from, until));
const passed = (termIds, time) => termIds.map((id) => rated(id, time, "good"));

/** `trained` are the cards whose last rating was given in training; by default, all. */
function queueAt(time, cards, { terms = TERMS, trained = cards, ...plan } = {}) {
  const trainedAt = new Map(trained.map((card) => [card.termId, card.lastReviewedAt]));
  return buildDailyQueue(
    { terms, cards: byTermId(cards), trainedAt },
    { ...NO_FILTER, dailyGoal: 20, ...plan },
    local(time),
  );
}

describe("the daily queue", () => {
  it("holds 0 due and 20 new cards on the first day", () => {
    expect(queueAt(NOW, [])).toEqual({
      dueIds: [],
      newIds: ids(0, 20),
      aheadIds: ids(0, 10),
      waiting: [],
      trainedToday: 0,
      dueHiddenByFilter: 0,
      matchingTerms: 60,
    });
  });

  it("fills what reviews leave of the goal with new cards", () => {
    const queue = queueAt(NOW, [...passed(ids(0, 8), YESTERDAY), ...passed(ids(8, 13), NOW)]);
    expect(queue).toMatchObject({ dueIds: ids(0, 8), trainedToday: 5, newIds: ids(13, 20) });
  });

  it("holds every due card, even beyond the goal, and still offers 10 more", () => {
    const queue = queueAt(NOW, passed(ids(0, 30), YESTERDAY));
    expect(queue).toMatchObject({ dueIds: ids(0, 30), newIds: [], aheadIds: ids(30, 40) });
  });

  it("lets the learner study ahead again and again", () => {
    for (const done of [20, 30, 55]) {
      const queue = queueAt(NOW, passed(ids(0, done), NOW));
      expect(queue).toMatchObject({ dueIds: [], newIds: [], aheadIds: ids(done, done + 10) });
    }
  });

  it("puts learning cards first, then the longest overdue", () => {
    const cards = [
      rated("term-0", YESTERDAY, "good"),
      rated("term-1", "2027-04-01 09:00", "good"),
      rated("term-2", "2027-05-10 08:00", "again"),
    ];
    expect(queueAt(NOW, cards).dueIds).toEqual(["term-2", "term-1", "term-0"]);
  });

  it("counts a term once, however often it comes back today", () => {
    const queue = queueAt(NOW, [rated("term-0", "2027-05-10 08:00", "again", "again")]);
    expect(queue).toMatchObject({ trainedToday: 1, dueIds: ["term-0"], newIds: ids(1, 20) });
  });

  it("does not count retrained terms toward the goal", () => {
    const queue = queueAt(NOW, passed(ids(0, 3), NOW), { trained: [] });
    expect(queue).toMatchObject({ trainedToday: 0, newIds: ids(3, 23) });
  });

  it("shows the new day at 07:00 to a learner who finished at 23:50", () => {
    const cards = passed(ids(0, 20), "2027-05-09 23:50");
    expect(queueAt("2027-05-09 23:51", cards)).toMatchObject({ trainedToday: 20, dueIds: [] });
    expect(queueAt("2027-05-10 07:00", cards)).toMatchObject({
      trainedToday: 0,
      dueIds: ids(0, 20),
    });
  });

  it.each([
    ["2027-05-09 23:59", { due: 0, waiting: 1, new: 19 }],
    ["2027-05-10 00:01", { due: 0, waiting: 1, new: 20 }],
    ["2027-05-10 00:06", { due: 1, waiting: 0, new: 19 }],
  ])("after Again at 23:55, counts at %s only what Start can show", (time, counts) => {
    const { dueIds, waiting, newIds } = queueAt(time, [
      rated("term-0", "2027-05-09 23:55", "again"),
    ]);
    expect({ due: dueIds.length, waiting: waiting.length, new: newIds.length }).toEqual(counts);
  });

  it("filters due and new cards, and counts the due cards that it hides", () => {
    const terms = [...TERMS, ...outlines(3, { highYield: true }, "star")];
    const cards = [...passed([...ids(0, 4), "star-0"], YESTERDAY), rated("term-9", NOW, "again")];
    expect(queueAt(NOW, cards, { terms, filterHighYieldOnly: true })).toMatchObject({
      dueIds: ["star-0"],
      newIds: ["star-1", "star-2"],
      waiting: [],
      dueHiddenByFilter: 4,
      matchingTerms: 3,
    });
  });

  it("leaves out the card of a removed term", () => {
    const queue = queueAt(NOW, passed(["removed"], YESTERDAY));
    expect(queue).toMatchObject({ dueIds: [], dueHiddenByFilter: 0, newIds: ids(0, 20) });
  });
});

const MIXED = [
  { id: "otitis", specialtyId: "ent", type: "term", highYield: false },
  { id: "zyanose", specialtyId: "general", type: "term", highYield: false },
  { id: "az", specialtyId: "general", type: "abbreviation", highYield: false },
  { id: "hno", specialtyId: "ent", type: "abbreviation", highYield: true },
  { id: "anamnese", specialtyId: "general", type: "term", highYield: true },
];

it("teaches high-yield terms first, then by specialty, then as in the content file", () => {
  const specialties = [
    { id: "ent", order: 2 },
    { id: "general", order: 1 },
  ];
  expect(idsOf(inTeachingOrder(MIXED, specialties))).toEqual([
    "anamnese",
    "hno",
    "zyanose",
    "az",
    "otitis",
  ]);
});

it.each([
  [{}, idsOf(MIXED)],
  [{ filterHighYieldOnly: true }, ["hno", "anamnese"]],
  [{ filterSpecialtyIds: ["ent"] }, ["otitis", "hno"]],
  [{ filterTypes: ["abbreviation"] }, ["az", "hno"]],
  [{ filterHighYieldOnly: true, filterSpecialtyIds: ["ent"], filterTypes: ["term"] }, []],
])("the filter %j lets %j through", (filter, expected) => {
  expect(idsOf(applyFilter(MIXED, { ...NO_FILTER, ...filter }))).toEqual(expected);
});
