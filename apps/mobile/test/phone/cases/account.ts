import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { initialSettings } from "@wortvisite/shared";
import ar from "../../../src/i18n/ar.json";
import en from "../../../src/i18n/en.json";
import { createApi } from "../../../src/lib/api/client";
import { openSqlite } from "../../support/sqlite";
import { launchApp, launchOnboarded } from "../support/app";
import { expectLogged } from "../support/console";
import { API_URL, phone } from "../support/phone";
import { control, linkAccount, returnToApp, setOnline, tap, type } from "../support/user";

const EMAIL = "learner@example.org";

async function studyAndLink() {
  await launchOnboarded();
  await tap(en.common.start, en.training.reveal, en.training.ratings.good, en.common.close);
  await linkAccount(EMAIL);
  expect(phone.keychain.size).toBe(1);
}

test("a reinstall deletes the token left in the keychain, and linking restores the cards", async () => {
  await studyAndLink();
  phone.sqlite = await openSqlite();
  await AsyncStorage.clear();
  await launchOnboarded();
  expect(phone.keychain.size).toBe(0);

  await phone.server.resetRateLimits();
  await linkAccount(EMAIL);
  await tap(en.tabs.today);
  expect(screen.getByText("1 card falls due")).toBeVisible();
});

test("an unreadable token starts the app unlinked, with its progress whole", async () => {
  await studyAndLink();
  phone.isKeychainReadable = false;
  await launchApp();
  expectLogged("The stored token is unreadable");
  expect(screen.getByLabelText("New: 19")).toBeVisible();
  await tap(en.tabs.settings);
  expect(control(en.account.link)).toBeVisible();
});

test("a language pulled in mid-study reloads the app only after the loop", async () => {
  await studyAndLink();
  await tap(en.tabs.today, en.common.start);
  const [{ value: token }] = phone.keychain.values();
  const settings = { ...initialSettings("ar"), updatedAt: new Date().toISOString() };
  await createApi(API_URL).push(token, { cardStates: [], reviewLogs: [], settings });

  await returnToApp();
  await tap(en.training.reveal, en.training.ratings.good);
  expect(phone.reloads).toBe(0);

  await tap(en.common.close);
  expect(phone.reloads).toBe(1);
  await launchApp();
  expect(control(ar.common.start)).toBeVisible();
  expect(phone.server.recordsOf(EMAIL).reviewLogs).toHaveLength(2);
});

test("a report written offline goes out when the connection returns", async () => {
  await launchOnboarded();
  await setOnline(false);
  await tap(en.common.start, en.training.more, en.report.title);
  await type(en.report.comment, "The article is wrong.");
  await tap(en.report.submit);
  expect(screen.getByText(en.report.queued)).toBeVisible();
  expect(phone.sqlite.rows("select sent from error_reports")).toEqual([{ sent: 0 }]);

  await setOnline(true);
  expect(phone.server.reports()).toMatchObject([{ comment: "The article is wrong." }]);
  expect(phone.sqlite.rows("select sent from error_reports")).toEqual([{ sent: 1 }]);
});
