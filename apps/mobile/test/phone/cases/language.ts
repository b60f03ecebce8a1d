import { screen } from "@testing-library/react-native";
import { I18nManager } from "react-native";
import { i18n } from "../../../src/i18n";
import ar from "../../../src/i18n/ar.json";
import de from "../../../src/i18n/de.json";
import { launchApp, launchOnboarded } from "../support/app";
import { phone } from "../support/phone";
import { tap, wait } from "../support/user";

const ARABIC = "العربية";

test("the first of the phone's languages that the app speaks is the default", async () => {
  phone.languages = ["uk", "de", "en"];
  await launchApp();
  expect(screen.getByText(de.onboarding.language.title)).toBeVisible();
  expect(phone.reloads).toBe(0);
});

test("choosing Arabic reloads once, into a right-to-left layout", async () => {
  await launchApp();
  await tap(ARABIC);
  await launchApp();
  expect(screen.getByText(ar.onboarding.language.title)).toHaveStyle({ writingDirection: "rtl" });
  expect(I18nManager.isRTL).toBe(true);
  expect(phone.reloads).toBe(1);
});

test("a reload that leaves the direction as it was is not repeated, and onboarding keeps its place", async () => {
  phone.rtl.ignored = true;
  await launchApp();
  await tap(ARABIC);
  await launchApp();
  await tap(ar.common.continue);
  await launchApp();
  expect(screen.getByText(ar.onboarding.goal.title)).toBeVisible();
  expect(phone.reloads).toBe(1);
});

test("German runs left to right on a phone that is set to Arabic", async () => {
  phone.languages = ["ar"];
  await launchApp();
  await tap("Deutsch");
  await launchApp();
  expect(I18nManager.isRTL).toBe(false);
  expect(phone.reloads).toBe(1);
});

test("no SQL runs while the app reloads", async () => {
  const duringReload: string[] = [];
  phone.sqlite.beforeStatement = async (statement) => {
    await new Promise((resume) => setTimeout(resume, 10));
    if (phone.reloads > 0) duringReload.push(statement);
  };
  await launchApp();
  await tap(ARABIC);
  await wait(1000);
  expect(phone.reloads).toBe(1);
  expect(duringReload).toEqual([]);
});

test("a German term stays left to right in the Arabic interface", async () => {
  phone.rtl.forced = true;
  await launchOnboarded({ uiLanguage: "ar" });
  await tap(ar.common.start);
  const [{ german }] = phone.sqlite.rows(
    "select record ->> 'german' as german from terms where position = 0",
  );
  expect(screen.getByText(german, { exact: false })).toHaveStyle({ writingDirection: "ltr" });
});

test.each([
  [0, "zero"],
  [1, "one"],
  [2, "two"],
  [3, "few"],
  [11, "many"],
  [100, "other"],
])("%i cards take Arabic's form for %s without Intl.PluralRules", (count, form) => {
  expect(Intl.PluralRules.polyfill).toBe(true);
  expect(i18n.t("counts.cards", { count, lng: "ar" })).toBe(
    ar.counts[`cards_${form}`].replace("{{count, number}}", count),
  );
});
