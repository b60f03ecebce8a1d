import { wordingColumns } from "../schema/editorial";
import { differingFields, type TermRow } from "./termRows";

const WORDING_FIELDS = new Set(Object.keys(wordingColumns()));

const isWordedAlike = (one: TermRow, other: TermRow) =>
  !differingFields(one, other).some((field) => WORDING_FIELDS.has(field));

/** Lays the fields that a reviewer changed since `released` over the row from the files. */
export function mergeRow(released: TermRow, working: TermRow, fromFiles: TermRow): TermRow {
  const editedFields = differingFields(working, released);
  const edits = Object.fromEntries(editedFields.map((field) => [field, working[field]]));
  const merged = { ...fromFiles, ...edits };

  // A sign-off holds only for the wording that was signed.
  const signed = editedFields.includes("reviewedAt") ? working : fromFiles;
  return isWordedAlike(merged, signed) ? merged : { ...merged, reviewedAt: null };
}
