import { expect, test } from "./support/fixtures";
import { TERMS } from "./support/Learner";

/** Without the article, and without the ending that it gives a leading adjective. */
const bare = (text) => text.replace(/^(der|die|das) /, "").replace(/e[nrs]? /g, " ");

/** The wordings that answer the question on screen, found from the content files alone. */
async function rightAnswers(learner, position) {
  await learner.sees(`${position} of 10`);
  const prompt = bare(await learner.heading.innerText());
  const asksGerman = await learner.shown(/^Which /).count();
  const [shown, asked] = asksGerman ? ["meaningDe", "german"] : ["german", "meaningDe"];
  return TERMS.filter((term) => bare(term[shown]) === prompt).map((term) => term[asked]);
}

async function findOption(learner, position, isRight) {
  const answers = await rightAnswers(learner, position);
  const options = learner.page.getByRole("radio");
  const texts = await options.allInnerTexts();
  expect(texts).toHaveLength(4);
  expect(texts.filter((text) => answers.includes(text))).toHaveLength(1);
  return options.nth(texts.findIndex((text) => answers.includes(text) === isRight));
}

async function startWrittenRound(learner, { isTimed = false } = {}) {
  await learner.installAndOnboard();
  await learner.openTab("test");
  await learner.tap("test.kinds.written.title", "radio");
  if (isTimed) await learner.page.getByRole("switch").click();
  await learner.tap("common.start");
  return learner.control("written.field", "textbox");
}

test("check 4: three wrong answers give 7/10, a breakdown, and exactly those three to retrain", async ({
  learner,
}) => {
  await learner.installAndOnboard();
  await learner.openTab("test");
  await learner.tap("common.start");
  for (let position = 1; position <= 10; position += 1) {
    const isRight = position % 3 !== 0;
    await (await findOption(learner, position, isRight)).click();
    await expect(learner.page.getByRole("status")).toHaveText(isRight ? "Correct" : "Not quite");
    await learner.tap(position < 10 ? "quiz.next" : "quiz.showResult");
  }

  await expect(learner.page.getByRole("heading", { name: "7/10" })).toBeVisible();
  const specialties = await learner.sql(
    "select distinct specialty_id from review_logs join terms on terms.id = term_id",
  );
  await expect(learner.page.getByRole("button", { name: / \d+\/\d+$/ })).toHaveCount(
    specialties.length,
  );
  expect(await learner.sql("select score, json_array_length(answers) from test_rounds")).toEqual([
    [7, 10],
  ]);
  expect(await learner.sql("select * from card_states")).toEqual([]);

  await learner.tap("test.retrain");
  await learner.sees("1 of 3");
  await learner.rate("good", 3);
  expect(
    await learner.sql("select term_id from review_logs where mode = 'retrain' order by at"),
  ).toEqual(await learner.sql("select term_id from review_logs where not correct order by at"));
  expect(await learner.sql("select * from retrain_list")).toEqual([]);
});

test("check 5: a filter with fewer than 4 terms disables Start and explains why", async ({
  learner,
}) => {
  await learner.installAndOnboard();
  await learner.openTab("test");
  await learner.tap("filter.title");
  await learner.tap("filter.highYieldOnly", "radio");
  await learner.tap("filter.types.abbreviation", "checkbox");
  await learner.page.getByRole("checkbox", { name: "Pediatrics" }).click();
  await learner.tap("common.done");

  await expect(learner.control("common.start")).toBeDisabled();
  await learner.sees(/A round needs at least 4 terms, and your filter leaves [0-3]\./);
  await learner.tap("filter.change");
  await learner.tap("filter.reset");
  await learner.tap("common.done");
  await expect(learner.control("common.start")).toBeEnabled();
});

test("a double tap answers once, and leaving keeps the answer and the mistake", async ({
  learner,
}) => {
  await learner.installAndOnboard();
  await learner.openTab("test");
  await learner.tap("common.start");
  await (await findOption(learner, 1, false)).dblclick();
  await learner.sees("Not quite");
  await learner.tap("common.close");

  await learner.sees("Retrain 1 term");
  expect(await learner.sql("select mode, rating, correct from review_logs")).toEqual([
    ["test", null, 0],
  ]);
  await learner.page.getByRole("button", { name: /0\/10$/ }).click();
  await learner.sees("Questions left unanswered: 9.");
});

test("a written round grades typed answers and lets the learner overrule", async ({ learner }) => {
  const field = await startWrittenRound(learner);
  await field.fill(` ${(await rightAnswers(learner, 1))[0].toLowerCase()} `);
  await field.press("Enter");
  await expect(learner.page.getByRole("status")).toHaveText("Correct");
  await learner.tap("quiz.next");

  await field.fill("meine eigenen Worte");
  await learner.tap("written.check");
  await learner.tap("written.overrule");
  await expect(learner.page.getByRole("status")).toHaveText("Correct");
  await learner.tap("quiz.next");

  await learner.tap("written.skip");
  await expect(learner.page.getByRole("status")).toHaveText("Not quite");
  expect(await learner.sql("select mode, correct from review_logs order by at")).toEqual([
    ["test", 1],
    ["test", 1],
    ["test", 0],
  ]);
  expect(await learner.sql("select * from retrain_list")).toHaveLength(1);
});

test("the umlaut keys type at the caret", async ({ learner }) => {
  const field = await startWrittenRound(learner);
  const key = (letter) => learner.page.getByRole("button", { name: letter, exact: true }).click();
  await expect(field).toBeFocused();
  await learner.page.keyboard.type("Gef");
  await key("ä");
  await key("ß");
  await learner.page.keyboard.type("entzndung");
  for (let step = 0; step < 5; step += 1) await learner.page.keyboard.press("ArrowLeft");
  await key("ü");
  await expect(field).toHaveValue("Gefäßentzündung");
  await expect(field).toBeFocused();
});

test("the timer ends a written round after five minutes", async ({ learner }) => {
  await learner.page.clock.install();
  await startWrittenRound(learner, { isTimed: true });
  await learner.tap("written.skip");
  await learner.tap("quiz.next");
  await learner.sees("2 of 10");
  await learner.page.clock.fastForward("05:01");
  await learner.sees("Questions left unanswered: 9.");
});
