import { expect, test } from "./support/fixtures";

async function lookUp(learner, query) {
  await learner.control("dictionary.search", "textbox").fill(query);
  // Back and Clear come first.
  return learner.page.getByRole("button").nth(2);
}

test("the dictionary forgives how people type", async ({ learner }) => {
  await learner.installAndOnboard();
  await learner.tap("dictionary.search");
  const searches = {
    osophagus: "der Ösophagus",
    cholecystitis: "die Cholezystitis",
    "  SPEISERÖHRE ": "der Ösophagus",
    "التهاب المراره": "die Cholezystitis",
    "z.n.": "Z. n.",
  };
  for (const [query, headword] of Object.entries(searches)) {
    await expect(await lookUp(learner, query)).toContainText(headword);
  }
  await lookUp(learner, "qqqqxx");
  await learner.sees("Nothing found");
});

test("a term's page shows where the learner stands and whether it was reviewed", async ({
  learner,
}) => {
  await learner.installAndOnboard();
  await learner.study("good", 1);
  await learner.sql(
    "update terms set record = json_set(record, '$.reviewedAt', iif(id = 'dyspnoe', '2027-03-04', null))",
  );
  await learner.tap("dictionary.search");
  await learner.page.getByRole("button", { name: "die Anamnese" }).click();
  await learner.sees("In review");
  await learner.sees("No medical professional has reviewed this term yet.");
  // The list below must not have mounted the whole collection.
  expect(await learner.page.locator("button").count()).toBeLessThan(100);

  await learner.tap("common.back");
  await (await lookUp(learner, "dyspnoe")).click();
  await learner.sees("Reviewed on Mar 4, 2027");
});

test("the speaker uses the German voice, and without one says how to get it", async ({
  learner,
}) => {
  await learner.page.addInitScript(() => {
    window.voices = [{ lang: "en-US", name: "English", voiceURI: "en" }];
    window.SpeechSynthesisUtterance = class {};
    speechSynthesis.getVoices = () => window.voices;
    speechSynthesis.speak = ({ text, voice }) => (window.spoken = [text, voice.lang]);
  });
  await learner.installAndOnboard();
  await learner.tap("common.start");
  const speaker = learner.page.getByRole("button", { name: "Listen: die Anamnese" });
  await speaker.click();
  await learner.sees("Download one in your phone’s settings");
  await learner.tap("common.done");

  await learner.page.evaluate(() =>
    window.voices.push({ lang: "de-DE", name: "Deutsch", voiceURI: "de" }),
  );
  await speaker.click();
  await expect
    .poll(() => learner.page.evaluate(() => window.spoken))
    .toEqual(["die Anamnese", "de-DE"]);
});
