import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import en from "../../../src/i18n/en.json";
import { launchApp, launchOnboarded } from "../support/app";
import { expectLogged } from "../support/console";
import { phone } from "../support/phone";
import { control, returnToApp, tap, wait } from "../support/user";

const { reveal, ratings } = en.training;

const stored = () => ({
  cards: phone.sqlite.rows("select * from card_states").length,
  logs: phone.sqlite.rows("select * from review_logs").length,
});

function failStatements(start: string, message: string) {
  phone.sqlite.beforeStatement = (statement) => {
    if (statement.startsWith(start)) throw new Error(message);
  };
}

async function rateOneCard() {
  await launchOnboarded();
  await tap(en.common.start, reveal, ratings.good, en.common.close);
}

describe("a rating", () => {
  test("counts once when Good is tapped twice during a slow write", async () => {
    await launchOnboarded();
    await tap(en.common.start, reveal);
    phone.sqlite.beforeStatement = (statement) =>
      statement === "commit" && new Promise((resume) => setTimeout(resume, 300));

    await tap(ratings.good, ratings.good);
    await wait(1000);
    expect(stored()).toEqual({ cards: 1, logs: 1 });
    expect(screen.getByText("2 of 20")).toBeVisible();
    expect(screen.queryByText(en.training.stale)).toBeNull();
    expect(control(reveal)).toBeVisible();
  });

  test("that cannot be written leaves the card on show, says so, and can be repeated", async () => {
    await launchOnboarded();
    failStatements('insert into "review_logs"', "database or disk is full");
    await tap(en.common.start, reveal, ratings.good);
    expectLogged("review_logs");
    expect(screen.getByText(en.errors.save)).toBeVisible();
    expect(screen.getByText("1 of 20")).toBeVisible();
    expect(stored()).toEqual({ cards: 0, logs: 0 });

    phone.sqlite.beforeStatement = undefined;
    await tap(ratings.good);
    expect(stored()).toEqual({ cards: 1, logs: 1 });
  });
});

describe("midnight", () => {
  test("brings the new day to an app that was left open", async () => {
    jest.setSystemTime(new Date("2027-01-12T23:50"));
    await launchOnboarded({ dailyGoal: 5 });
    await tap(en.common.start);
    for (let card = 0; card < 5; card++) await tap(reveal, ratings.good);
    await tap(en.common.done);
    expect(screen.getByText(en.today.done)).toBeVisible();

    await returnToApp("2027-01-13T07:00");
    expect(screen.getByLabelText("Due: 5")).toBeVisible();
  });

  test("leaves the count and Start agreeing on a card rated Again at 23:55", async () => {
    jest.setSystemTime(new Date("2027-01-12T23:55"));
    await launchOnboarded({ dailyGoal: 5 });
    await tap(en.common.start, reveal, ratings.again, en.common.close);

    for (const { time, due, fresh } of [
      { time: "2027-01-12T23:59", due: 0, fresh: 4 },
      { time: "2027-01-13T00:01", due: 0, fresh: 5 },
      { time: "2027-01-13T00:06", due: 1, fresh: 4 },
    ]) {
      while (new Date() < new Date(time)) await wait(60_000);
      expect(screen.getByLabelText(`Due: ${due}`)).toBeVisible();
      expect(screen.getByLabelText(`New: ${fresh}`)).toBeVisible();
      await tap(en.common.start);
      expect(screen.getByText(`1 of ${due + fresh}`)).toBeVisible();
      await tap(en.common.close);
    }
  });
});

describe("a launch", () => {
  test("shows onboarding while the terms are still being stored", async () => {
    phone.sqlite.beforeStatement = (statement) =>
      statement.includes('insert into "terms"') && new Promise(() => {});
    await launchApp();
    await tap(en.common.continue);
    expect(screen.getByText(en.onboarding.goal.title)).toBeVisible();
    expect(phone.sqlite.rows("select id from terms")).toEqual([]);
  });

  test("with unreadable settings says so, and keeps the progress", async () => {
    await rateOneCard();
    await AsyncStorage.setItem("wortvisite.settings.v1", '{"dailyGoal": 4');
    await launchApp();
    expectLogged("SyntaxError");
    expect(screen.getByText(en.errors.settingsUnreadable)).toBeVisible();
    expect(screen.getByLabelText("New: 19")).toBeVisible();
  });

  test("that cannot open the database says so, wipes nothing, and can be tried again", async () => {
    await rateOneCard();
    failStatements("", "unable to open database file");
    await launchApp();
    expectLogged("pragma");
    expect(screen.getByText(en.errors.storage.title)).toBeVisible();

    phone.sqlite.beforeStatement = undefined;
    await tap(en.common.retry);
    expect(screen.getByLabelText("New: 19")).toBeVisible();
  });
});

test("a screen that crashes gives way to a message, from which the app starts over", async () => {
  await launchOnboarded();
  phone.sqlite.rows("update terms set record = json_set(record, '$.meaningDe', json('{}'))");
  await tap(en.common.start, reveal);
  expectLogged("ErrorBoundary");
  expect(screen.getByText(en.errors.crash.title)).toBeVisible();

  await tap(en.common.retry);
  expect(screen.getByLabelText("New: 20")).toBeVisible();
});
