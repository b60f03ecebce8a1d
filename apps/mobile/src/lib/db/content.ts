import { findAmbiguousHeadwords, inTeachingOrder } from "@wortvisite/learning";
import type { Specialty, Term } from "@wortvisite/shared";
import { upsertRows } from "./bulk";
import type { Database, Queries } from "./database";
import { content, terms } from "./schema";

export interface BundledContent {
  version: number;
  specialties: readonly Specialty[];
  /** Called only when the stored content is older. */
  loadTerms: () => Promise<readonly Term[]>;
}

export async function readContentInfo(db: Queries) {
  const [stored] = await db.select().from(content);
  return stored ?? { version: 0, reviewedTerms: 0 };
}

/** Stores a newer collection in one transaction. Progress is untouched; removed terms are hidden. */
export async function installContent(database: Database, bundled: BundledContent): Promise<void> {
  const stored = await database.read(readContentInfo);
  if (stored.version >= bundled.version) return;

  const collection = inTeachingOrder(await bundled.loadTerms(), bundled.specialties);
  const ambiguous = findAmbiguousHeadwords(collection);
  const rows = collection.map((term, position) => ({
    id: term.id,
    position,
    specialtyId: term.specialtyId,
    type: term.type,
    highYield: term.highYield,
    record: ambiguous.has(term.german) ? { ...term, ambiguous: true as const } : term,
  }));
  const reviewedTerms = collection.filter(({ reviewedAt }) => reviewedAt !== null).length;

  await database.write(async (db) => {
    await db.update(terms).set({ position: null });
    await upsertRows(db, terms, rows);
    await upsertRows(db, content, [{ id: 1, version: bundled.version, reviewedTerms }]);
  });
}
