import { expect, type Page } from "@playwright/test";
import { readdirSync, readFileSync } from "node:fs";

export const readJson = (path: string) => JSON.parse(readFileSync(path, "utf8"));

export const TERMS = readdirSync("packages/content/terms").flatMap((file) =>
  readJson(`packages/content/terms/${file}`),
);

/** Someone using the app. Controls are named by their text's key, so any language will do. */
export class Learner {
  constructor(
    readonly page: Page,
    readonly url: string,
    public language = "en",
  ) {}

  text(key: string): string {
    return key
      .split(".")
      .reduce((texts, part) => texts[part], readJson(`apps/mobile/src/i18n/${this.language}.json`));
  }

  /** A dialog comes last in the page, so its control wins over one of the same name beneath. */
  control(key: string, role = "button") {
    return this.page.getByRole(role, { name: new RegExp(`^${this.text(key)}`) }).last();
  }

  tap(key: string, role = "button") {
    return this.control(key, role).click();
  }

  /** Before a second tap on the same spot that is meant as a tap of its own. */
  outwaitDoubleTap() {
    return this.page.waitForTimeout(350);
  }

  openTab(name: string) {
    return this.tap(`tabs.${name}`, "tab");
  }

  shown(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  sees(text: string | RegExp) {
    return expect(this.shown(text).first()).toBeVisible();
  }

  seesFigure(label: string, value: string | number) {
    return expect(
      this.page.getByRole("group", { name: `${label}: ${value}`, exact: true }),
    ).toBeVisible();
  }

  get heading() {
    return this.page.getByRole("heading").first();
  }

  async install() {
    await this.page.goto(this.url);
    await this.control("common.continue").waitFor();
  }

  async finishOnboarding() {
    await this.tap("common.continue");
    await this.tap("common.continue");
    await this.tap("onboarding.finish");
    await this.control("tabs.today", "tab").waitFor();
  }

  async installAndOnboard() {
    await this.install();
    await this.finishOnboarding();
  }

  async rate(rating: string, cards = 1) {
    for (let card = 0; card < cards; card += 1) {
      await this.tap("training.reveal");
      await this.tap(`training.ratings.${rating}`);
      await this.control("training.ratings.good").waitFor({ state: "hidden" });
    }
  }

  async study(rating: string, cards: number) {
    await this.tap("common.start");
    await this.rate(rating, cards);
    await this.tap("common.close");
  }

  async requestCode(email: string) {
    await this.control("link.email", "textbox").fill(email);
    await this.tap("link.sendCode");
  }

  async enterCode(code: string) {
    await this.control("link.code", "textbox").fill(code);
    await this.tap("link.confirm");
  }

  async signIn(api, email: string) {
    await api.resetRateLimits();
    await this.requestCode(email);
    await this.control("link.code", "textbox").waitFor();
    await this.enterCode(await api.codeFor(email));
  }

  async linkAccount(api, email: string) {
    await this.openTab("settings");
    await this.tap("account.link");
    await this.signIn(api, email);
    await this.tap("common.done");
  }

  /** Reads the device's database. */
  sql(statement: string) {
    return this.page.evaluate((source) => window.wortvisite.sql(source), statement);
  }

  storedSettings() {
    return this.page.evaluate(() => JSON.parse(localStorage["wortvisite.settings.v1"]));
  }
}
