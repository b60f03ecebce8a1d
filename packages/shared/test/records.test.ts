import { describe, expect, it } from "vitest";
import {
  EPOCH,
  initialSettings,
  instantSchema,
  pushRequestSchema,
  SETTINGS_RECORD_ID,
  settingsSchema,
  slugSchema,
} from "../src";

describe("a time", () => {
  it.each([
    ["2027-05-10T12:00:00Z", "2027-05-10T12:00:00.000Z"],
    ["2027-05-10T12:00:00.5Z", "2027-05-10T12:00:00.500Z"],
    ["2027-05-10T12:00:00.123456Z", "2027-05-10T12:00:00.123Z"],
  ])("written %s is stored as %s, so that text order is time order", (written, stored) => {
    expect(instantSchema.parse(written)).toBe(stored);
  });

  it.each([
    "2027-05-10",
    "2027-05-10T12:00:00+02:00",
    "2027-02-30T12:00:00.000Z",
    "1969-12-31T23:59:59.000Z",
    "soon",
  ])("written %s is refused", (written) => {
    expect(instantSchema.safeParse(written).success).toBe(false);
  });
});

describe("settings", () => {
  it("start with goal 20, no reminder, no filter and the system's theme", () => {
    expect(settingsSchema.parse(initialSettings("ar"))).toMatchObject({
      dailyGoal: 20,
      reminderEnabled: false,
      uiLanguage: "ar",
      theme: "system",
      filterHighYieldOnly: false,
      filterSpecialtyIds: [],
      filterTypes: [],
    });
  });

  it.each([
    ["dailyGoal", 4],
    ["dailyGoal", 101],
    ["dailyGoal", 7.5],
    ["reminderTime", "24:00"],
    ["reminderTime", "08:00:00"],
    ["reminderTime", "٠٨:٠٠"],
    ["uiLanguage", "la"],
    ["examDate", "2027-02-30"],
  ])("refuse a %s of %j and name the field", (field, value) => {
    const { error } = settingsSchema.safeParse({ ...initialSettings("de"), [field]: value });
    expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
  });

  it("have an id among refusals that no term can have", () => {
    expect(slugSchema.safeParse(SETTINGS_RECORD_ID).success).toBe(false);
  });
});

it.each([
  [2000, true],
  [2001, false],
])("a push of %i records fits the contract: %s", (count, fits) => {
  const log = {
    id: crypto.randomUUID(),
    termId: "ileus",
    mode: "test",
    rating: null,
    correct: true,
    at: EPOCH,
  };
  const push = { cardStates: [], reviewLogs: Array(count).fill(log) };
  expect(pushRequestSchema.safeParse(push).success).toBe(fits);
});
