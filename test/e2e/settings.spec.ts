import { expect, test } from "./support/fixtures";

const scheduledTime = (learner) =>
  learner.page.evaluate(() => localStorage.getItem("dev.reminder"));

test("check 8: a denied permission reverts the toggle and shows the banner", async ({
  learner,
}) => {
  // Chromium denies every permission that is not granted here.
  await learner.page.context().grantPermissions([]);
  await learner.installAndOnboard();
  await learner.openTab("settings");
  await learner.tap("reminder.title", "switch");

  await expect(learner.page.getByRole("alert")).toContainText("Notifications are turned off");
  await expect(learner.control("reminder.openSettings")).toBeVisible();
  await expect(learner.control("reminder.title", "switch")).not.toBeChecked();
  expect(await scheduledTime(learner)).toBeNull();
});

test("check 9: Arabic turns the layout around and leaves German as it is", async ({ learner }) => {
  await learner.installAndOnboard();
  await learner.openTab("settings");
  await learner.page.getByRole("radio", { name: "العربية" }).click();
  learner.language = "ar";

  const xOf = async (tab) => (await learner.control(`tabs.${tab}`, "tab").boundingBox()).x;
  expect(await xOf("today")).toBeGreaterThan(await xOf("settings"));
  await learner.openTab("today");
  await learner.tap("common.start");
  await expect(learner.heading).toHaveText("die Anamnese");
  await expect(learner.heading).toHaveCSS("direction", "ltr");
  await expect(learner.shown("كيف تقولها للمريض؟")).toHaveCSS("direction", "rtl");
});

test("the reminder follows its toggle and its time", async ({ learner }) => {
  await learner.installAndOnboard();
  await learner.openTab("settings");
  await learner.tap("reminder.title", "switch");
  await learner.page.getByLabel("Time").fill("07:45");
  await expect.poll(() => scheduledTime(learner)).toBe("07:45");
  await learner.tap("reminder.title", "switch");
  await expect.poll(() => scheduledTime(learner)).toBeNull();
});

test("the goal takes what people type and names its range otherwise", async ({ learner }) => {
  await learner.install();
  await learner.tap("common.continue");
  const field = learner.control("goal.title", "textbox");
  for (const refused of ["4", "101", "7.5", "many", ""]) {
    await field.fill(refused);
    await learner.sees("Enter a whole number from 5 to 100.");
    await expect(learner.control("common.continue")).toBeDisabled();
  }
  await field.fill(" ٣٥ ");
  await learner.tap("common.continue");
  await learner.page.reload();
  await learner.tap("onboarding.finish");
  await learner.seesFigure("New", 35);
  expect(await learner.storedSettings()).toMatchObject({
    dailyGoal: 35,
    updatedAt: "1970-01-01T00:00:00.000Z",
  });
});

test("the theme follows the system until one is chosen", async ({ learner }) => {
  await learner.installAndOnboard();
  await learner.openTab("settings");
  await learner.page.emulateMedia({ colorScheme: "dark" });
  await expect(learner.heading).toHaveCSS("color", "rgb(248, 250, 252)");
  await learner.tap("settings.themes.light", "radio");
  await expect(learner.heading).toHaveCSS("color", "rgb(15, 23, 42)");
});

test("Settings says that the terms are model-written and how many are signed off", async ({
  learner,
}) => {
  await learner.installAndOnboard();
  await learner.openTab("settings");
  await learner.sees(/^Content version \d+$/);
  await learner.sees("written by an AI model");
  await learner.sees(/signed off by a medical professional: [\d,]+ of [\d,]+/);
});

test("a database that cannot be opened is explained and never wiped", async ({
  learner,
  complaints,
}) => {
  await learner.installAndOnboard();
  await learner.study("good", 2);
  const [[version]] = await learner.sql("pragma user_version");
  await learner.sql("pragma user_version = 999");
  await learner.page.reload();
  await learner.sees("Nothing has been deleted.");
  expect(complaints.splice(0).join()).toContain("newer release");

  await learner.sql(`pragma user_version = ${version}`);
  await learner.tap("common.retry");
  await learner.control("common.start").waitFor();
  expect(await learner.sql("select count(*) from card_states")).toEqual([[2]]);
});
