import { readFile } from "node:fs/promises";
import { SPECIALTIES } from "@wortvisite/content";
import { readContentFiles } from "@wortvisite/content/files";
import { expect, it } from "vitest";
import { clientFor } from "../../apps/api/test/support/client";
import { aCard, aLog, aReport } from "../../apps/api/test/support/records";
import { sandboxForSuite } from "../../apps/api/test/support/sandboxForSuite";
import { installContent, readContentInfo } from "../../apps/mobile/src/lib/db/content";
import { mergePulled } from "../../apps/mobile/src/lib/db/inbox";
import { readCollection } from "../../apps/mobile/src/lib/db/terms";
import { openTestDatabase } from "../../apps/mobile/test/support/sqlite";
import {
  consoleOn,
  fileTexts,
  temporaryContent,
  unreviewedTerms,
} from "../../packages/db/test/support/reviewDesk";
import { runScript } from "../../packages/db/test/support/runScript";

const api = sandboxForSuite();

const guide = await readFile(new URL("../../docs/review.md", import.meta.url), "utf8");
const blocksInGuide = (language: string) =>
  guide.match(new RegExp(`(?<=\`\`\`${language}\n)[^\`]+`, "g")) ?? [];

/** The term files' lines, without the comma that only depends on whether another follows. */
async function termLines(folder: string) {
  return new Set(
    Object.values(await fileTexts(folder))
      .join("")
      .match(/^\{"id".*\}/gm),
  );
}

const idsOnlyIn = (lines: Set<string>, others: Set<string>) =>
  [...lines]
    .filter((line) => !others.has(line))
    .map((line) => JSON.parse(line).id)
    .sort();

it("carries a learner's report through the guide's SQL and a release to a device", async () => {
  const oldTerms = (await unreviewedTerms()).filter(({ id }) => id !== "bendopnoe");
  const folder = await temporaryContent(oldTerms);
  const oldLines = await termLines(folder);
  const reviewer = consoleOn(api.databaseUrl);

  // A device has progress on every term of the first release.
  const { database, sqlite } = await openTestDatabase();
  async function launchApp() {
    const { contentVersion: version, terms } = await readContentFiles(folder);
    await installContent(database, {
      version,
      specialties: SPECIALTIES,
      loadTerms: async () => terms,
    });
  }
  const progress = () =>
    ["card_states", "review_logs"].flatMap((table) => sqlite.rows(`select * from ${table}`));
  await launchApp();
  await database.write((db) =>
    mergePulled(db, {
      cardStates: oldTerms.map(({ id }) => aCard({ termId: id })),
      reviewLogs: oldTerms.map(({ id }) => aLog({ termId: id })),
    }),
  );
  const oldProgress = progress();
  expect(oldProgress).toHaveLength(2 * oldTerms.length);

  // Its report reaches the reviewer.
  expect(await runScript("content:load", api.databaseUrl, folder)).toMatchObject({ exitCode: 0 });
  await clientFor(api.url).send(
    "POST",
    "/reports",
    aReport({ termId: "dyspnoe", comment: "Too technical." }),
  );
  expect(await reviewer("select * from editorial.open_reports")).toMatchObject([
    { term_id: "dyspnoe", german: "Dyspnoe", reports: 1, comments: "en: Too technical." },
  ]);

  // The reviewer follows the guide, and the release prints what the guide says it does.
  for (const statements of blocksInGuide("sql")) await reviewer(statements);
  expect(await runScript("content:release", api.databaseUrl, folder)).toEqual({
    exitCode: 0,
    output: expect.stringContaining(blocksInGuide("text")[0]),
  });
  expect(await reviewer("select * from editorial.open_reports")).toEqual([]);
  expect(await reviewer("select * from editorial.unreleased_changes")).toEqual([]);

  const newLines = await termLines(folder);
  expect(idsOnlyIn(oldLines, newLines)).toEqual(["anamnese", "dyspnoe", "emesis", "nausea"]);
  expect(idsOnlyIn(newLines, oldLines)).toEqual(["anamnese", "bendopnoe", "dyspnoe", "nausea"]);

  // The device takes the release.
  await launchApp();
  const shown = new Map((await database.read(readCollection)).map((term) => [term.id, term]));
  expect(shown.get("dyspnoe")).toMatchObject({
    en: "dyspnea (shortness of breath)",
    reviewedAt: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    contentVersion: 2,
  });
  expect([shown.has("bendopnoe"), shown.has("emesis"), shown.size]).toEqual([
    true,
    false,
    oldTerms.length,
  ]);
  expect(await database.read(readContentInfo)).toMatchObject({ version: 2, reviewedTerms: 4 });
  expect(progress()).toEqual(oldProgress);
});
