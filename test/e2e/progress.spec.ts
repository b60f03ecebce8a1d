import { expect, test } from "./support/fixtures";

test("check 7: reviews on three days give three bars, and the accuracy of the logs", async ({
  learner,
}) => {
  // The clocks go back between the second day and the third.
  const days = [
    { time: "2027-10-29T00:30:00+02:00", good: 3, again: 1 },
    { time: "2027-10-30T23:30:00+02:00", good: 1, again: 1 },
    { time: "2027-11-02T09:00:00+01:00", good: 3, again: 1 },
  ];
  await learner.installAndOnboard();
  for (const { time, good, again } of days) {
    await learner.page.clock.setFixedTime(new Date(time));
    await learner.page.reload();
    await learner.study("good", good);
    await learner.study("again", again);
  }

  await learner.openTab("progress");
  await learner.page.getByRole("radio", { name: "7 days" }).click();
  await expect(learner.page.getByTestId("day-bar")).toHaveCount(3);
  await learner.seesFigure("Reviews", 10);
  await learner.seesFigure("Accuracy", "70%");
  await learner.seesFigure("Streak", 1);

  const chart = learner.page.getByRole("img", { name: /Fri, Oct 29: 4 reviews, 75% correct/ });
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: width / 2, y: 120 } });
  await learner.sees("Sat, Oct 30");
  await learner.sees("2 reviews, 50% correct");
  await learner.tap("progress.nextDay");
  await learner.sees("0 reviews, 0% correct");
});

test("the first day explains mastery, and a mastered card fills ring and bar", async ({
  learner,
}) => {
  await learner.installAndOnboard();
  await learner.openTab("progress");
  await learner.sees("A term is mastered once its reviews are 21 or more days apart.");
  await learner.tap("progress.goToToday");
  await learner.study("good", 3);
  await learner.sql("update card_states set status = 'mastered' where term_id = 'anamnese'");
  await learner.page.reload();

  await learner.openTab("progress");
  await learner.sees(/^1 of \d{3}$/);
  await learner.page
    .getByRole("button", { name: /^General medicine.* 1 of \d+ mastered · 3 seen/ })
    .click();
  await expect(learner.page.getByRole("radio", { name: "General medicine" })).toBeChecked();
});

test("an exam date gives an estimate, and one tap sets the goal that reaches every term", async ({
  learner,
}) => {
  await learner.page.clock.setFixedTime(new Date("2027-02-10T12:00:00+01:00"));
  await learner.installAndOnboard();
  await learner.tap("pace.addDate");
  await learner.tap("common.save");
  await learner.sees(
    /With a goal of 20, you will have seen about [12]\d\d of \d+ high-yield terms/,
  );
  await learner.sees(/A goal of \d+ reaches them all, in about \d+ minutes a day/);
  await learner.page.getByRole("button", { name: /^Set the goal to/ }).click();
  await learner.sees(/you should have seen all \d+ high-yield terms/);

  await learner.page.getByRole("button", { name: "56 days to your exam" }).click();
  await learner.control("pace.examDate", "textbox").fill("2027-02-01");
  await expect(learner.control("common.save")).toBeDisabled();
  await learner.control("pace.examDate", "textbox").fill("2027-02-15");
  await learner.tap("common.save");
  await learner.sees("No goal reaches them all in time.");
});
