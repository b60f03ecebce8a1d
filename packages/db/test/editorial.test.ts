import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { CONTENT_FOLDER, readContentFiles, writeContentFiles } from "@wortvisite/content/files";
import type { Term } from "@wortvisite/shared";
import { check } from "prettier";
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from "vitest";
import { createScratchDatabase, type ScratchDatabase } from "../dev/databases";
import { failureReason, withConnection } from "../src/connection";
import { loadContent } from "../src/editorial/load";
import { releaseContent } from "../src/editorial/release";
import { consoleOn, fileTexts, temporaryContent } from "./support/reviewDesk";

const SIGNED_ON = "2025-03-01";

const aTerm = (id: string, changes: Partial<Term> = {}): Term => ({
  id,
  specialtyId: "general",
  german: id,
  type: "term",
  wordClass: "adjective",
  meaningDe: "Bedeutung",
  en: "meaning",
  la: null,
  ar: "معنى",
  highYield: false,
  reviewedAt: null,
  contentVersion: 1,
  ...changes,
});

const TERMS = [
  aTerm("latent"),
  aTerm("akut"),
  aTerm("benigne", { reviewedAt: SIGNED_ON }),
  aTerm("distal", { specialtyId: "anatomy" }),
  aTerm("kardial", {
    specialtyId: "cardiology",
    highYield: true,
    examples: { patient: "Das kommt vom Herzen.", report: "Die Ursache ist kardial." },
  }),
];

let database: ScratchDatabase;
let folder: string;

const reviewer = (statement: string) => consoleOn(database.url)(statement);
const owner = (statement: string) =>
  withConnection(database.url, async (db) => (await db.execute(statement)).rows);
const refusalOf = (statement: string) => reviewer(statement).then(() => "none", failureReason);
const load = () => withConnection(database.url, (db) => loadContent(db, folder));
const release = () => withConnection(database.url, (db) => releaseContent(db, folder));
const edit = (id: string, assignments: string) =>
  reviewer(`update editorial.terms set ${assignments} where id = '${id}'`);
const rowOf = async (id: string) =>
  (await reviewer(`select * from editorial.terms where id = '${id}'`))[0];
const changes = async () =>
  (
    await reviewer(
      "select term_id, change, field, released_value, new_value from editorial.unreleased_changes",
    )
  ).map(Object.values);
const addTerm = (id: string) =>
  reviewer(`insert into editorial.terms (id, specialty_id, german, word_class, meaning_de, en, ar)
    values ('${id}', 'general', '${id}', 'adjective', 'Bedeutung', 'meaning', 'معنى')`);

async function editFiles(id: string, edits: Partial<Term>) {
  const files = await readContentFiles(folder);
  const terms = files.terms.map((term) => (term.id === id ? { ...term, ...edits } : term));
  await writeContentFiles(folder, { ...files, terms });
}

beforeAll(async () => {
  database = await createScratchDatabase();
});
afterAll(() => database.drop());

beforeEach(async () => {
  await owner(
    "delete from editorial.loaded_files; delete from editorial.released_terms; delete from editorial.terms",
  );
  folder = await temporaryContent(TERMS);
  await load();
});

describe("a sign-off", () => {
  it.each([
    "en = 'benign'",
    "la = 'benignus'",
    "synonyms = '{gutartig}'",
    `ar = 'حميد', reviewed_at = '${SIGNED_ON}'`,
  ])("is cleared by setting %s", async (assignments) => {
    await edit("benigne", assignments);
    expect((await rowOf("benigne")).reviewed_at).toBeNull();
  });

  it.each([
    "high_yield = true, position = 9, specialty_id = 'oncology'",
    "en = en",
    "la = '', synonyms = '{}'",
  ])("survives setting %s", async (assignments) => {
    await edit("benigne", assignments);
    expect((await rowOf("benigne")).reviewed_at).toBe(SIGNED_ON);
  });

  it("is renewed with a correction, also twice in a day", async () => {
    for (const en of ["benign", "harmless"]) {
      await edit("benigne", `en = '${en}', reviewed_at = current_date`);
      expect(
        await reviewer("select en from editorial.terms where current_date - reviewed_at in (0, 1)"),
      ).toEqual([{ en }]);
    }
    await edit("benigne", "en = 'unchecked'");
    expect((await rowOf("benigne")).reviewed_at).toBeNull();
  });

  it("cannot lie in the future", async () => {
    expect(await refusalOf("update editorial.terms set reviewed_at = current_date + 30")).toContain(
      "not_in_the_future",
    );
  });
});

describe("the views", () => {
  it("queue unreviewed terms, high-yield first and then in teaching order", async () => {
    const queue = await reviewer("select id from editorial.review_queue");
    expect(queue.map(({ id }) => id)).toEqual(["kardial", "latent", "akut", "distal"]);
  });

  it("count progress for every specialty, without retired terms", async () => {
    await edit("latent", "retired = true");
    await reviewer("update editorial.review_queue set reviewed_at = current_date where high_yield");
    const progress = await reviewer("select * from editorial.review_progress");
    expect(progress).toHaveLength(21);
    expect(progress.slice(0, 3)).toMatchObject([
      { specialty_id: "general", terms: 2, reviewed: 1, percent_reviewed: 50, high_yield: 0 },
      { specialty_id: "anatomy", terms: 1, reviewed: 0 },
      { specialty_id: "cardiology", high_yield: 1, high_yield_reviewed: 1 },
    ]);
  });

  it("group open reports by term, most reported first, unknown terms too", async () => {
    await owner(`insert into error_reports (id, term_id, field, comment, created_at)
      select gen_random_uuid(), unnest('{akut,latent,latent,distal,unknown}'::text[]), 'en', 'Wrong', now()`);
    await reviewer("update editorial.reports set closed_at = now() where term_id = 'distal'");
    expect(await reviewer("select * from editorial.open_reports")).toMatchObject([
      { term_id: "latent", reports: 2, comments: "en: Wrong\nen: Wrong", en: "meaning" },
      { term_id: "akut", reports: 1 },
      { term_id: "unknown", reports: 1, en: null },
    ]);
  });
});

describe("a reviewer", () => {
  it("can read no table of the server, and no column about a user", async () => {
    const tables = await owner("select tablename from pg_tables where schemaname = 'public'");
    expect(tables).toContainEqual({ tablename: "users" });
    for (const { tablename } of tables) {
      expect(await refusalOf(`select from ${tablename}`)).toContain("permission denied");
    }
    expect(
      await reviewer(`select column_name from information_schema.columns
        where table_schema in ('public', 'editorial') and column_name ~ 'user|email|token'`),
    ).toEqual([]);
  });

  it.each([
    ["update editorial.reports set comment = 'Rewritten'", "permission denied"],
    ["update editorial.released_terms set en = 'hidden'", "permission denied"],
    ["delete from editorial.terms where id = 'akut'", "released_terms"],
    ["update editorial.terms set id = 'acute' where id = 'akut'", "released_terms"],
  ])("cannot %s", async (statement, reason) => {
    expect(await refusalOf(statement)).toContain(reason);
  });

  it("can delete a term that was never released", async () => {
    await addTerm("maligne");
    await reviewer("delete from editorial.terms where id = 'maligne'");
    expect(await changes()).toEqual([]);
  });
});

describe("loading again", () => {
  it("keeps every unreleased edit, and takes the other fields from the files", async () => {
    await edit("akut", "en = 'acute'");
    await edit("latent", "retired = true");
    await addTerm("maligne");
    await editFiles("akut", { en: "sudden", la: "acutus" });
    await editFiles("benigne", { en: "benign" });

    expect(await load()).toContain("Terms with unreleased changes: 3.");
    expect(await changes()).toEqual([
      ["maligne", "added", null, null, null],
      ["akut", "changed", "en", "sudden", "acute"],
      ["latent", "retired", null, null, null],
    ]);
    expect(await rowOf("akut")).toMatchObject({ en: "acute", la: "acutus" });
    expect(await rowOf("benigne")).toMatchObject({ en: "benign", reviewed_at: SIGNED_ON });
  });

  it("clears a sign-off from either side that was given for another wording", async () => {
    await edit("akut", "reviewed_at = current_date");
    await editFiles("akut", { en: "sudden" });
    await edit("latent", "en = 'hidden'");
    await editFiles("latent", { reviewedAt: SIGNED_ON });
    await load();
    expect(await rowOf("akut")).toMatchObject({ en: "sudden", reviewed_at: null });
    expect(await rowOf("latent")).toMatchObject({ en: "hidden", reviewed_at: null });
  });

  it("follows a release made elsewhere, but keeps an edit to a term that it retired", async () => {
    await edit("akut", "en = 'acute'");
    const terms = [aTerm("maligne"), ...TERMS.slice(2)];
    await writeContentFiles(folder, {
      contentVersion: 2,
      terms,
      releasedIds: [],
      retiredIds: ["akut", "latent"],
    });
    await load();
    expect(await changes()).toEqual([["akut", "added", null, null, null]]);
    expect(await rowOf("latent")).toMatchObject({ retired: true });
    await expect(release()).rejects.toThrow("akut: id: belongs to a retired term");
  });

  it("recovers a release whose files were never committed", async () => {
    const before = await readContentFiles(folder);
    await edit("akut", "en = 'acute'");
    await edit("latent", "retired = true");
    await addTerm("maligne");
    await release();
    const released = await fileTexts(folder);

    await writeContentFiles(folder, before);
    await load();
    await release();
    expect(await fileTexts(folder)).toEqual(released);
  });

  it("waits for an edit in progress, and keeps it", async () => {
    await withConnection(database.url, async (console) => {
      await console.execute("begin; update editorial.terms set en = 'acute' where id = 'akut'");
      const loading = load();
      const blocked =
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
      await vi.waitUntil(async () => (await owner(blocked)).length, { timeout: 30_000 });
      await console.execute("commit");
      await loading;
    });
    expect(await changes()).toEqual([["akut", "changed", "en", "meaning", "acute"]]);
  });

  it("names a file that cannot be read", async () => {
    await writeFile(join(folder, "terms/anatomy.json"), "[{");
    await expect(load()).rejects.toThrow("terms/anatomy.json");
  });
});

describe("a release", () => {
  it("does nothing without a change", async () => {
    const before = await fileTexts(folder);
    await edit("akut", "en = 'acute'");
    await edit("akut", "en = 'meaning'");
    expect(await release()).toBe("There is nothing to release.");
    expect(await fileTexts(folder)).toEqual(before);
  });

  it("raises the version of the changed terms only, orders them and records every id", async () => {
    await edit("latent", "retired = true");
    await addTerm("maligne");
    await release();
    await edit("benigne", "position = 0.5");
    await release();

    expect(await readContentFiles(folder)).toEqual({
      contentVersion: 3,
      terms: [TERMS[2], TERMS[1], aTerm("maligne", { contentVersion: 2 }), ...TERMS.slice(3)],
      releasedIds: ["akut", "benigne", "distal", "kardial", "latent", "maligne"],
      retiredIds: ["latent"],
    });
    await load();
    expect(await changes()).toEqual([]);
  });

  it.each([
    ["ar = 'acute'", "akut: ar: must be Arabic script"],
    ["meaning_de = 'sehr akut'", "akut: meaning_de: repeats the headword"],
    ["en = 'acute '", "akut: en: must be words"],
    ["word_class = 'Adjektiv'", "akut: word_class:"],
    ["example_patient = 'Das kam plötzlich.'", "akut: example_report:"],
    ["german = 'latent'", "akut: german: repeats latent"],
  ])(
    "writes nothing for a row with %s, and names the term and the column",
    async (assignment, fault) => {
      const before = await fileTexts(folder);
      await edit("distal", "en = 'distal'");
      await edit("akut", assignment);
      await expect(release()).rejects.toThrow(fault);
      expect(await fileTexts(folder)).toEqual(before);
      expect(await changes()).toHaveLength(2);
    },
  );

  it("stops when the files have changed since the load, and keeps both sides after another", async () => {
    await edit("akut", "en = 'acute'");
    await editFiles("latent", { en: "hidden" });
    const before = await fileTexts(folder);
    await expect(release()).rejects.toThrow("content:load");
    expect(await fileTexts(folder)).toEqual(before);

    await load();
    await release();
    expect((await readContentFiles(folder)).terms.slice(0, 2)).toMatchObject([
      { en: "hidden" },
      { en: "acute" },
    ]);
  });

  it("writes the bundled terms back byte for byte, and the other files as Prettier would", async () => {
    const copy = await temporaryContent((await readContentFiles(CONTENT_FOLDER)).terms);
    expect(await fileTexts(join(copy, "terms"))).toEqual(
      await fileTexts(join(CONTENT_FOLDER, "terms")),
    );
    for (const texts of [await fileTexts(copy), await fileTexts(folder)]) {
      for (const filepath of ["ids.json", "release.json"]) {
        expect(await check(texts[filepath], { filepath, printWidth: 100 })).toBe(true);
      }
    }
  });
});
