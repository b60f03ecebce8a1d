import { expect, test } from "./support/fixtures";

const CARD = "select status, repetitions, interval_days, lapses, due_at from card_states";
const NOON = new Date("2027-02-10T12:00:00+01:00");

test("check 1: a fresh install in airplane mode shows 0 due and 20 new, and Start works", async ({
  learner,
}) => {
  await learner.install();
  // A phone has the whole bundle from the start; a browser has it once the terms are stored.
  await expect(async () =>
    expect(await learner.sql("select 1 from content")).toHaveLength(1),
  ).toPass();
  await learner.page.context().setOffline(true);
  await learner.finishOnboarding();
  await learner.seesFigure("Due", 0);
  await learner.seesFigure("New", 20);

  await learner.tap("common.start");
  await expect(learner.heading).toHaveText("die Anamnese");
  await expect(learner.shown("Krankengeschichte")).toHaveCount(0);
  await learner.rate("good", 20);
  await learner.sees("You knew 100% of them.");
  await learner.tap("common.done");
  await learner.sees("All done for today");

  await learner.page.context().setOffline(false);
  await learner.page.reload();
  await learner.sees("All done for today");
  await expect(learner.page.getByRole("img", { name: "Daily goal: 20 of 20" })).toBeVisible();
});

test("check 2: Good on a new card makes it a review that is due tomorrow", async ({ learner }) => {
  await learner.page.clock.setFixedTime(NOON);
  await learner.installAndOnboard();
  await learner.study("good", 1);
  expect(await learner.sql(CARD)).toEqual([["review", 1, 1, 0, "2027-02-10T23:00:00.000Z"]]);
});

test("check 3: Again on a 30-day card makes it learning, due in 10 minutes", async ({
  learner,
}) => {
  await learner.page.clock.setFixedTime(NOON);
  await learner.installAndOnboard();
  await learner.sql(`insert into card_states values ('dyspnoe', 'review', 2.5, 30, 5, 2,
    '2027-02-09T23:00:00.000Z', '2027-01-11T11:00:00.000Z', '2027-01-11T11:00:00.000Z', null)`);
  await learner.page.reload();
  await learner.seesFigure("Due", 1);
  await learner.study("again", 1);
  expect(await learner.sql(CARD)).toEqual([
    ["learning", 0, 10 / 1440, 3, "2027-02-10T11:10:00.000Z"],
  ]);
  await learner.sees("1 card returns at 12:10.");
});

test("a tap on the card reveals all four answers and both examples", async ({ learner }) => {
  await learner.installAndOnboard();
  await learner.tap("common.start");
  await learner.shown("die Anamnese").click();
  for (const text of [
    "Krankengeschichte",
    "medical history",
    "Anamnesis",
    "التاريخ المرضي",
    "To the patient",
    "In the letter",
  ]) {
    await learner.sees(text);
  }
});

test("undo takes back the last rating, and a double tap rates once", async ({ learner }) => {
  await learner.installAndOnboard();
  await learner.tap("common.start");
  await learner.rate("easy");
  await learner.tap("training.undo");
  await expect(learner.heading).toHaveText("die Anamnese");
  expect(
    await learner.sql("select 1 from card_states union all select 1 from review_logs"),
  ).toEqual([]);

  await learner.control("training.ratings.good").dblclick();
  await learner.sees("2 of 20");
  expect(await learner.sql("select term_id, rating from review_logs")).toEqual([
    ["anamnese", "good"],
  ]);
});

test("a double tap never presses the button that takes the first one's place", async ({
  learner,
}) => {
  // Both taps come from the page itself, so that a slow machine cannot space them out.
  const tapTwice = (key) =>
    learner.control(key).evaluate(async (button) => {
      const { top } = button.getBoundingClientRect();
      const at = { clientX: 240, clientY: top + 20, bubbles: true };
      const now = performance.now();
      performance.now = () => now;
      button.dispatchEvent(new MouseEvent("click", at));
      while (button.isConnected) await new Promise((resume) => setTimeout(resume));
      document.elementFromPoint(at.clientX, at.clientY).dispatchEvent(new MouseEvent("click", at));
      delete performance.now;
    });
  await learner.installAndOnboard();
  await learner.tap("common.start");
  await tapTwice("training.reveal");
  expect(await learner.sql("select * from review_logs")).toEqual([]);

  await learner.outwaitDoubleTap();
  await tapTwice("training.ratings.good");
  await learner.sees("2 of 20");
  await expect(learner.control("training.reveal")).toBeVisible();
});

test("a reload while the database is busy opens it again", async ({ learner }) => {
  await learner.installAndOnboard();
  await learner.study("good", 1);
  await learner.page.evaluate(() => {
    window.wortvisite.sql("select sum(a.position * b.position) from terms a, terms b");
    return new Promise((resume) => setTimeout(resume, 100));
  });
  await learner.page.reload();
  await learner.seesFigure("New", 19);
});

test("the day turns without a restart, and day 2 says why it has no new cards", async ({
  learner,
}) => {
  await learner.page.clock.install({ time: new Date("2027-02-10T23:50:00+01:00") });
  await learner.installAndOnboard();
  await learner.tap("common.start");
  await learner.rate("good", 20);
  await learner.tap("common.done");
  await learner.page.clock.fastForward("07:10:00");

  await learner.seesFigure("Due", 20);
  await learner.seesFigure("New", 0);
  await learner.sees(learner.text("today.reviewsFillGoal"));
  await learner.tap("common.start");
  await learner.tap("training.reveal");
  await expect(learner.control("training.ratings.good")).toContainText("3 days");
  await expect(learner.control("training.ratings.easy")).toContainText("4 days");
});

test("a finished day offers to repeat, to study ahead and to raise the goal", async ({
  learner,
}) => {
  await learner.page.clock.setFixedTime(NOON);
  await learner.installAndOnboard();
  await learner.tap("common.start");
  await learner.rate("again");
  await learner.rate("good", 19);
  await learner.tap("training.repeatNow");
  await expect(learner.heading).toHaveText("die Anamnese");
  await learner.rate("good");
  await learner.tap("common.done");

  await learner.page.getByRole("button", { name: "Study ahead: 10 new cards" }).click();
  await learner.sees("1 of 10");
  await learner.tap("common.close");
  await learner.tap("today.raiseGoal");
  await learner.tap("goal.higher");
  await learner.tap("common.save");
  await learner.seesFigure("New", 5);
});

test("a filter is saved, says what it hides, and disables Start when nothing matches", async ({
  learner,
}) => {
  await learner.page.clock.install({ time: NOON });
  await learner.installAndOnboard();
  await learner.study("again", 1);
  await learner.sql(
    "update terms set position = null where specialty_id = 'ent' and type <> 'term'",
  );
  await learner.page.clock.fastForward("12:00");
  await learner.page.reload();

  await learner.tap("filter.title");
  await learner.page.getByRole("checkbox", { name: "Ear, nose and throat" }).click();
  await learner.sees(/^1\d\d terms match$/);
  await learner.tap("filter.types.abbreviation", "checkbox");
  await learner.tap("common.done");
  await learner.page.reload();

  await learner.sees("No term matches this filter.");
  await learner.sees("Your filter hides 1 due card.");
  await expect(learner.control("common.start")).toBeDisabled();
});

test("with Reduce Motion the sheet opens and the card reveals", async ({ learner }) => {
  await learner.page.emulateMedia({ reducedMotion: "reduce" });
  await learner.installAndOnboard();
  await learner.tap("filter.title");
  await expect(learner.control("filter.reset")).toBeInViewport();
  await learner.tap("common.done");
  await learner.tap("common.start");
  await learner.tap("training.reveal");
  await expect(learner.shown("medical history")).toBeInViewport();
});

test("a full disk keeps the card, says so, and loses nothing", async ({ learner, complaints }) => {
  await learner.installAndOnboard();
  await learner.tap("common.start");
  await learner.rate("good");
  await learner.sql("create table ballast (bytes)");
  await learner.sql(
    "create trigger fill after insert on review_logs begin insert into ballast values (zeroblob(1e7)); end",
  );
  await learner.sql("pragma max_page_count = 1");

  await learner.tap("training.reveal");
  await learner.tap("training.ratings.good");
  await learner.sees(learner.text("errors.save"));
  await learner.sees("2 of 20");
  expect(await learner.sql("select term_id from card_states")).toEqual([["anamnese"]]);
  expect(complaints.splice(0)).not.toEqual([]);

  await learner.sql("drop trigger fill");
  await learner.outwaitDoubleTap();
  await learner.tap("training.ratings.good");
  await learner.sees("3 of 20");
});

test("an app killed in mid-rating keeps state and log in step", async ({ learner }) => {
  await learner.installAndOnboard();
  for (let kill = 1; kill <= 3; kill += 1) {
    await learner.tap("common.start");
    await learner.rate("good");
    await learner.tap("training.reveal");
    await Promise.all([
      learner.page.waitForEvent("load"),
      learner.control("training.ratings.good").evaluate((button) => {
        button.click();
        location.reload();
      }),
    ]);
    await learner.control("common.start").waitFor();
    const cards = await learner.sql("select term_id from card_states order by 1");
    expect(cards.length).toBeGreaterThanOrEqual(kill);
    expect(await learner.sql("select term_id from review_logs order by 1")).toEqual(cards);
  }
});

test("a second tab waits until the first is closed", async ({ learner }) => {
  await learner.installAndOnboard();
  const second = await learner.page.context().newPage();
  await second.goto(learner.url);
  await expect(second.getByText("open in another tab")).toBeVisible();
  await learner.page.close();
  await expect(second.getByRole("button", { name: "Start" })).toBeVisible();
});
