import AxeBuilder from "@axe-core/playwright";
import { randomUUID } from "node:crypto";
import { expect, test } from "./support/fixtures";

/** Runs in the page: what is too small to tap, or reaches out of the screen or its own box. */
function findLayoutFaults() {
  const inFront = (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const name = (element) => element.ariaLabel ?? element.textContent;
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  const controls = [
    ...document.querySelectorAll(
      "button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]",
    ),
  ];
  const texts = [...document.querySelectorAll("[dir=auto]:not(input, textarea)")];
  return [
    ...controls
      .filter(
        (control) => inFront(control) && Math.min(control.offsetWidth, control.offsetHeight) < 44,
      )
      .map((control) => `too small: ${name(control)}`),
    ...texts
      .filter((text) => inFront(text) && !scrollsSideways(text))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
      })
      .map((text) => `clipped: ${name(text)}`),
  ];
}

/** Goes through every screen, and calls `look` on each. */
async function tour(learner, api, look) {
  const { page } = learner;
  const step = async (name, ...keys) => {
    for (const key of keys) await learner.tap(...[key].flat());
    await look(name);
  };
  const answerTen = async (name) => {
    for (let position = 1; position <= 10; position += 1) {
      await page.getByRole("radio").first().click();
      await expect(page.getByRole("radio").first()).toBeChecked();
      if (position === 1) await look(`${name} feedback`);
      await learner.tap(position < 10 ? "quiz.next" : "quiz.showResult");
    }
    await look(`${name} result`);
  };

  await learner.install();
  await step("language");
  await step("goal", "common.continue");
  await step("reminder", "common.continue", ["reminder.title", "switch"]);
  await learner.tap("onboarding.finish");
  await step("first progress", ["tabs.progress", "tab"]);
  await step("today", ["tabs.today", "tab"]);
  await step("filter", "filter.title");
  await step("card", "common.done", "common.start");
  await step("answer", "training.reveal");
  await step("report", "training.more", "report.title", "report.submit");
  await step("next card", "common.back", "training.ratings.again");
  await learner.rate("good", 19);
  await step("summary");
  await step("exam date", "common.done", "pace.addDate");
  await step("all done", "common.save");
  await step("dictionary", "dictionary.search");
  await page.getByRole("textbox").fill("Ösophagogastroduodenoskopie");
  await page.getByRole("button", { name: "Ösophagogastroduodenoskopie" }).first().click();
  await step("term");
  await step("test", "common.back", "common.back", ["tabs.test", "tab"]);
  await learner.tap("common.start");
  await learner.control("common.close").waitFor();
  await answerTen("test");
  await step("written", "common.back", ["test.kinds.written.title", "radio"], "common.start");
  await step("written feedback", "written.skip");
  await step("anatomy", "common.close", ["tabs.anatomy", "tab"]);
  await page.getByRole("button").first().click();
  await step("plate");
  await step("quiz language", ["anatomy.modes.quiz", "radio"]);
  await step("quiz", "common.start");
  await answerTen("quiz");
  await page.evaluate(() => window.wortvisite.addSampleProgress());
  await step("progress", "common.done", ["tabs.progress", "tab"]);
  await step("address", ["tabs.settings", "tab"], "account.link");
  const email = `${randomUUID()}@example.org`;
  await api.resetRateLimits();
  await learner.requestCode(email);
  await step("code", "link.confirm");
  await learner.enterCode(await api.codeFor(email));
  await learner.control("common.done").waitFor();
  await step("linked");
  await step("settings", "common.done");
  await step("delete", "account.delete");
}

const DEVICES = [
  { locale: "de-DE", colorScheme: "light", viewport: { width: 320, height: 568 } },
  { locale: "ar-SY", colorScheme: "dark", viewport: { width: 390, height: 844 } },
  { locale: "en-US", colorScheme: "light", viewport: { width: 820, height: 1180 } },
];

for (const device of DEVICES) {
  test.describe(`${device.locale}, ${device.colorScheme}, ${device.viewport.width} px`, () => {
    test.use(device);

    test("every screen is accessible, unclipped and large enough to tap", async ({
      learner,
      api,
    }) => {
      test.slow();
      await learner.page.emulateMedia({ reducedMotion: "reduce" });
      await tour(learner, api, async (screen) => {
        const { violations } = await new AxeBuilder({ page: learner.page })
          .setLegacyMode()
          .analyze();
        const serious = violations
          .filter(({ impact }) => impact === "serious" || impact === "critical")
          .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
        expect
          .soft([...serious, ...(await learner.page.evaluate(findLayoutFaults))], screen)
          .toEqual([]);
        await learner.page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
      });
    });
  });
}

/** A browser has no system text size, so this doubles every size in the app's style sheet. */
function doubleTextSize() {
  for (const { style } of document.getElementById("react-native-stylesheet").sheet.cssRules) {
    for (const property of ["fontSize", "lineHeight"]) {
      if (style?.[property].endsWith("px"))
        style[property] = `${2 * parseFloat(style[property])}px`;
    }
  }
}

test("the longest word is whole at 320 px and 200% text, on the card and in options", async ({
  learner,
}) => {
  const word = "Ösophagogastroduodenoskopie";
  await learner.page.setViewportSize({ width: 320, height: 568 });
  await learner.page.emulateMedia({ reducedMotion: "reduce" });
  await learner.installAndOnboard();
  await learner.sql(
    `update terms set position = iif(record ->> 'german' = '${word}', -1, iif(position < 3, position, null))`,
  );
  await learner.page.reload();
  await learner.tap("common.start");
  await learner.page.evaluate(doubleTextSize);
  await expect(learner.heading).toContainText(word);
  expect(await learner.page.evaluate(findLayoutFaults)).toEqual([]);
  await learner.tap("training.reveal");
  expect(await learner.page.evaluate(findLayoutFaults)).toEqual([]);

  await learner.tap("common.close");
  await learner.openTab("test");
  // This draw always asks for the German term, and the pool of four makes each an option.
  await learner.page.evaluate(() => (Math.random = () => 0.9));
  await learner.tap("common.start");
  await expect(learner.page.getByRole("radio", { name: word })).toBeVisible();
  expect(await learner.page.evaluate(findLayoutFaults)).toEqual([]);
});
