import { randomUUID } from "node:crypto";
import { withConnection } from "@wortvisite/db";
import { expect, test } from "./support/fixtures";

const CARDS = `select term_id, status, ease_factor, interval_days, repetitions, lapses, due_at,
  last_reviewed_at, updated_at from card_states order by 1`;

const newAddress = () => `${randomUUID()}@example.org`;

const onServer = async (api, statement) =>
  (await withConnection(api.databaseUrl, (db) => db.execute(statement))).rows;

async function writeReport(learner, comment) {
  await learner.tap("common.start");
  await learner.tap("training.more");
  await learner.tap("report.title");
  await learner.control("report.comment", "textbox").fill(comment);
}

async function linkedLearner(learner, api, email = newAddress()) {
  await learner.installAndOnboard();
  await learner.study("easy", 2);
  await learner.study("again", 1);
  await learner.linkAccount(api, email);
}

async function backUpGoal(learner, goal) {
  await learner.tap("goal.title");
  await learner.control("goal.title", "textbox").fill(goal);
  await learner.tap("common.save");
  await learner.tap("account.syncNow");
  await learner.sees("Your progress is up to date.");
}

test("check 10: a report made offline is queued, and sent on reconnecting", async ({
  learner,
  api,
}) => {
  const comment = `الترجمة غير دقيقة ${randomUUID()}`;
  await learner.installAndOnboard();
  await learner.page.context().setOffline(true);
  await writeReport(learner, comment);
  await learner.tap("report.fields.ar", "radio");
  await learner.tap("report.submit");
  await learner.sees("Your report is saved");
  await expect(learner.heading).toHaveText("die Anamnese");
  expect(await learner.sql("select sent from error_reports")).toEqual([[0]]);

  await learner.page.context().setOffline(false);
  await expect.poll(() => learner.sql("select sent from error_reports")).toEqual([[1]]);
  expect(await onServer(api, "select term_id, field, comment from error_reports")).toContainEqual({
    term_id: "anamnese",
    field: "ar",
    comment,
  });
});

test("check 11: linking after a reinstall restores cards, logs and settings", async ({
  learner,
  newDevice,
  api,
}) => {
  const email = newAddress();
  await linkedLearner(learner, api, email);
  await backUpGoal(learner, "60");

  const reinstalled = await newDevice();
  await reinstalled.install();
  await reinstalled.tap("onboarding.restore");
  await reinstalled.signIn(api, email);
  await reinstalled.sees("Cards on this device and in your backup: 3.");
  await reinstalled.tap("common.done");

  await reinstalled.sees("of 60");
  expect(await reinstalled.sql(CARDS)).toEqual(await learner.sql(CARDS));
  expect(await reinstalled.sql("select * from review_logs order by id")).toEqual(
    await learner.sql("select * from review_logs order by id"),
  );
});

test("check 12: deleting cloud data empties the server and keeps local progress", async ({
  learner,
  api,
}) => {
  const email = newAddress();
  await linkedLearner(learner, api, email);
  const [[userId]] = await learner.sql("select user_id from account");
  const wholeServer = async () =>
    (await onServer(api, "select schema_to_xml('public', true, false, '')::text as dump"))[0].dump;
  expect(await wholeServer()).toContain(userId);

  await learner.tap("account.delete");
  await learner.tap("account.deleteConfirm");
  await learner.sees("Your cloud data is deleted.");
  expect(await wholeServer()).not.toMatch(new RegExp(`${userId}|${email}`));
  await expect(learner.control("account.link")).toBeVisible();
  expect(await learner.sql(CARDS)).toHaveLength(3);
});

test("a restore that is left unfinished is shown on Today and never overwrites the backup", async ({
  learner,
  newDevice,
  api,
}) => {
  const email = newAddress();
  await linkedLearner(learner, api, email);
  await backUpGoal(learner, "60");

  const second = await newDevice();
  await second.page.route("**/sync*", (route) => route.abort());
  await second.install();
  await second.tap("onboarding.restore");
  await second.signIn(api, email);
  await second.sees("The sync was interrupted");
  await second.tap("common.back");
  await second.sees("Your backup has not fully arrived yet.");
  await second.openTab("settings");
  await second.tap("settings.themes.dark", "radio");

  await second.page.unrouteAll();
  await second.openTab("today");
  await second.tap("common.retry");
  await second.sees("of 60");
  await expect(second.shown("Your backup has not fully arrived yet.")).toHaveCount(0);
});

test("an open loop skips the cards that another device has rated", async ({
  learner,
  newDevice,
  api,
}) => {
  const email = newAddress();
  await learner.installAndOnboard();
  await learner.linkAccount(api, email);
  await learner.page.context().setOffline(true);
  await learner.openTab("today");
  await learner.tap("common.start");
  await linkedLearner(await newDevice(), api, email);

  await learner.page.context().setOffline(false);
  await expect.poll(() => learner.sql(CARDS)).toHaveLength(3);
  await learner.rate("good");
  await learner.sees("This card was just rated on another device.");
  await learner.sees("1 of 17");
  expect(await learner.sql("select * from review_logs")).toHaveLength(3);
});

test("the report form refuses three emoji and asks before discarding text", async ({ learner }) => {
  await learner.installAndOnboard();
  await writeReport(learner, "😀😀😀");
  await learner.sees("3 of 500");
  await learner.tap("report.submit");
  await learner.sees("Write 5 to 500 characters.");
  await learner.tap("common.back");
  await learner.tap("report.keepWriting");
  await expect(learner.control("report.comment", "textbox")).toHaveValue("😀😀😀");
  await learner.tap("common.back");
  await learner.tap("report.discard");
  await expect(learner.heading).toHaveText("die Anamnese");
  expect(await learner.sql("select * from error_reports")).toEqual([]);
});

test("signing in explains each mistake, resends, and takes Arabic-Indic digits", async ({
  learner,
  api,
}) => {
  const email = newAddress();
  await learner.page.clock.install();
  await learner.install();
  await learner.tap("onboarding.restore");
  await learner.requestCode("not an address");
  await learner.sees("That does not look like an email address.");
  await learner.requestCode(` ${email.toUpperCase()} `);
  await learner.enterCode("12");
  await learner.sees("The code has 6 digits.");
  await learner.enterCode((await api.codeFor(email)) === "000000" ? "111111" : "000000");
  await learner.sees("This code is wrong or has expired.");

  await api.resetRateLimits();
  await learner.page.clock.fastForward("00:31");
  await learner.tap("link.resend");
  await learner.sees(/Send a new code in \d+ s/);
  await learner.enterCode(
    (await api.codeFor(email)).replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit]),
  );
  await learner.sees("Your account is linked");
});

test("a failing server leaves the work queued, and a 401 unlinks and keeps the progress", async ({
  learner,
  api,
}) => {
  await linkedLearner(learner, api);
  const headers = { "Access-Control-Allow-Origin": "*" };
  await learner.page.route("**/sync*", (route) =>
    route.fulfill({ headers, contentType: "text/html", body: "<h1>Hotel Wi-Fi</h1>" }),
  );
  await learner.openTab("today");
  await learner.study("good", 1);
  await learner.openTab("settings");
  await learner.tap("account.syncNow");
  await learner.sees("Does this network need a sign-in?");
  expect(await learner.sql("select 1 from review_logs where not sent")).toHaveLength(1);

  await learner.page.unrouteAll();
  await learner.page.evaluate(() => localStorage.setItem("dev.token", "expired"));
  await learner.tap("account.syncNow");
  await learner.sees("This device is no longer linked.");
  await expect(learner.control("account.link")).toBeVisible();
  expect(await learner.sql(CARDS)).toHaveLength(4);
});

test("unlinking works offline, and a second account gets every log after a question", async ({
  learner,
  api,
}) => {
  await linkedLearner(learner, api);
  await learner.page.context().setOffline(true);
  await learner.tap("account.unlink");
  await learner.page.getByRole("dialog").getByRole("button", { name: "Unlink" }).click();
  await learner.tap("account.link");
  await learner.page.context().setOffline(false);

  await learner.signIn(api, newAddress());
  await learner.sees("Merge with a different account?");
  await learner.tap("link.merge");
  await learner.sees("Your account is linked");
  const [[userId]] = await learner.sql("select user_id from account");
  expect(await onServer(api, `select 1 from review_logs where user_id = '${userId}'`)).toHaveLength(
    3,
  );
});
