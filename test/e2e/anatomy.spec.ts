import { expect, test } from "./support/fixtures";
import { readJson } from "./support/Learner";

const LABELS = readJson("packages/content/anatomy/labels.json");
const SYSTEMS = readJson("packages/content/anatomy/systems.json");

async function openHeart(learner) {
  await learner.openTab("anatomy");
  await learner.page.getByRole("button").first().click();
}

const pinsOf = (learner) => learner.page.getByRole("button", { name: /^(Pin|العلامة) \d+$/ });

async function pinBoxes(learner) {
  await pinsOf(learner).first().waitFor();
  return pinsOf(learner).evaluateAll((pins) =>
    pins.map((pin) => pin.getBoundingClientRect().toJSON()),
  );
}

test("check 6: the heart's quiz in Latin offers only Latin and saves a result", async ({
  learner,
}) => {
  const latin = LABELS.filter(({ systemId }) => systemId === "heart").map(({ la }) => la);
  await learner.installAndOnboard();
  await openHeart(learner);
  await learner.tap("anatomy.modes.quiz", "radio");
  await learner.tap("languages.la", "radio");
  await learner.tap("common.start");

  let missed;
  for (let position = 1; position <= 10; position += 1) {
    await learner.sees(`${position} of 10`);
    const pin = await learner.page.getByTestId(/^pin-on-/).getAttribute("data-testid");
    const label = LABELS.find(({ id }) => pin === `pin-on-${id}`);
    const options = await learner.page.getByRole("radio").allInnerTexts();
    expect(options).toHaveLength(4);
    expect(latin).toEqual(expect.arrayContaining(options));
    if (position === 4) missed = label;
    await learner.page
      .getByRole("radio")
      .nth(options.findIndex((option) => (option === label.la) !== (label === missed)))
      .click();
    await learner.tap(position < 10 ? "quiz.next" : "quiz.showResult");
  }

  await learner.sees(missed.la);
  expect(
    await learner.sql("select system_id, language, score, total from anatomy_quiz_results"),
  ).toEqual([["heart", "la", 9, 10]]);
  await learner.tap("common.done");
  await learner.sees("Last quiz: 9/10");
});

test("on a 360 px phone every pin of every plate has its own 44 px target", async ({ learner }) => {
  await learner.page.setViewportSize({ width: 360, height: 780 });
  await learner.installAndOnboard();
  await learner.openTab("anatomy");
  for (const [index, system] of SYSTEMS.entries()) {
    await learner.page.getByRole("button").nth(index).click();
    const boxes = await pinBoxes(learner);
    expect(boxes).toHaveLength(LABELS.filter(({ systemId }) => systemId === system.id).length);
    for (const box of boxes) {
      expect(Math.min(box.width, box.height)).toBeCloseTo(44);
      expect(
        boxes.filter(({ x, y }) => Math.abs(x - box.x) < 43.9 && Math.abs(y - box.y) < 43.9),
      ).toEqual([box]);
    }
    await learner.tap("common.back");
  }
});

test("a pin, the arrows and the list each show a label with its article", async ({ learner }) => {
  const label = (number) =>
    learner.page.getByRole("heading", { name: new RegExp(`^${number} · (der|die|das) `) });
  await learner.installAndOnboard();
  await openHeart(learner);
  await pinsOf(learner).nth(4).click();
  await expect(label(5)).toBeVisible();
  await learner.tap("anatomy.nextPin");
  await expect(label(6)).toBeVisible();
  await learner.page.getByRole("button", { name: "die Mitralklappe" }).click();
  await learner.sees("mitral valve");
});

test("a pinch zooms the plate", async ({ learner }) => {
  await learner.installAndOnboard();
  await openHeart(learner);
  await pinBoxes(learner);
  const device = await learner.page.context().newCDPSession(learner.page);
  const fingers = (gap) => [
    { x: 195 - gap, y: 350, id: 0 },
    { x: 195 + gap, y: 350, id: 1 },
  ];
  await device.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: fingers(20) });
  for (let gap = 25; gap <= 110; gap += 5) {
    await device.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: fingers(gap) });
  }
  await device.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  await expect.poll(async () => (await pinBoxes(learner))[0].width).toBeGreaterThan(70);
  await learner.tap("anatomy.zoomOut");
  await expect.poll(async () => (await pinBoxes(learner))[0].width).toBeCloseTo(44);
});

test("Arabic mirrors neither the plate nor its pins", async ({ learner }) => {
  await learner.installAndOnboard();
  await openHeart(learner);
  const inEnglish = await pinBoxes(learner);
  await learner.tap("common.back");
  await learner.openTab("settings");
  await learner.page.getByRole("radio", { name: "العربية" }).click();
  learner.language = "ar";
  await openHeart(learner);
  expect((await pinBoxes(learner)).map(({ x }) => x)).toEqual(inEnglish.map(({ x }) => x));
});
