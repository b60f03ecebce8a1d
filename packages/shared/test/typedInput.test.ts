import { describe, expect, it } from "vitest";
import { codeAnswerSchema, codeRequestSchema, errorReportSchema, typedGoalSchema } from "../src";

describe("a typed goal", () => {
  it.each([
    ["5", 5],
    ["100", 100],
    [" 20 ", 20],
    ["٢٠", 20],
    ["۳۵", 35],
    ["\u200f20", 20],
  ])("of %j is %i", (typed, goal) => {
    expect(typedGoalSchema.parse(typed)).toBe(goal);
  });

  it.each(["4", "101", "7.5", "7,5", "zwanzig", "", "-20", "2e1", "0x14", "2 0"])(
    "of %j is refused",
    (typed) => {
      expect(typedGoalSchema.safeParse(typed).success).toBe(false);
    },
  );
});

describe("a sign-in code", () => {
  const { code } = codeAnswerSchema.shape;

  it.each(["012345", "٠١٢٣٤٥", " 012 345\n", "012-345"])(
    "typed as %j is sent in ASCII digits",
    (typed) => {
      expect(code.parse(typed)).toBe("012345");
    },
  );

  it.each(["12345", "1234567", "12345a", ""])("typed as %j is refused", (typed) => {
    expect(code.safeParse(typed).success).toBe(false);
  });
});

describe("an address", () => {
  const { email } = codeRequestSchema.shape;

  it("is trimmed and lower-cased", () => {
    expect(email.parse("\u200e Learner+FSP@Example.TEST ")).toBe("learner+fsp@example.test");
  });

  it.each(["", "learner", "a@example.test, b@example.test", "a@example.test\nb"])(
    "such as %j is refused",
    (typed) => {
      expect(email.safeParse(typed).success).toBe(false);
    },
  );
});

describe("a report's comment", () => {
  const { comment } = errorReportSchema.shape;

  it.each([
    ["five letters", "falsc"],
    ["500 Arabic letters", "ع".repeat(500)],
    ["500 emoji", "🫀".repeat(500)],
  ])("may be %s", (_, typed) => {
    expect(comment.parse(` ${typed}\n`)).toBe(typed);
  });

  it.each([
    ["three emoji", "🫀🫁🧠"],
    ["four letters among spaces", "  vier  "],
    ["501 letters", "a".repeat(501)],
  ])("may not be %s", (_, typed) => {
    expect(comment.safeParse(typed).success).toBe(false);
  });

  it("loses NUL and lone surrogates, which PostgreSQL cannot store", () => {
    expect(comment.parse("Herz\0 \ud83e🫀\udc00")).toBe("Herz 🫀");
  });
});
