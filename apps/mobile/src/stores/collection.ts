import { createAnswerGrader, createTermSearch } from "@wortvisite/learning";
import type { Queries } from "../lib/db/database";
import type { StoredTerm } from "../lib/db/schema";
import { readCollection } from "../lib/db/terms";

function openCollection(terms: StoredTerm[]) {
  let search: ReturnType<typeof createTermSearch<StoredTerm>> | undefined;
  let grade: ReturnType<typeof createAnswerGrader> | undefined;
  return {
    terms,
    searcher: () => (search ??= createTermSearch(terms)),
    grader: () => (grade ??= createAnswerGrader(terms)),
  };
}

export type Collection = ReturnType<typeof openCollection>;

let opened: Collection | undefined;

/** Every term in full. Tests and the dictionary read it on first use; a launch never does. */
export async function loadCollection(db: Queries): Promise<Collection> {
  return (opened ??= openCollection(await readCollection(db)));
}
