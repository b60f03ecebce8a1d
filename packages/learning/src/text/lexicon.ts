import type { Term } from "@wortvisite/shared";
import { wordingsOf, type Wording } from "./acceptedWordings";
import { foldPunctuation, foldTyped, foldUmlautDigraphs } from "./fold";
import { groupBy } from "./groupBy";
import type { IsWord } from "./misspelling";
import { keepSenseWords, soundOf } from "./reading";

/** The German of the whole collection, by which a slip is told from another word or term. */
export interface Lexicon {
  isWord: IsWord;
  soundingLike: (typed: string) => Wording[];
}

export function createLexicon(terms: readonly Term[]): Lexicon {
  const wordings = [
    ...terms.flatMap((term) => wordingsOf(term, "german")),
    ...terms.flatMap((term) => wordingsOf(term, "meaning")),
  ];
  const lines = keepSenseWords(foldPunctuation(wordings.map(({ text }) => text).join("\n")));
  const words = new Set(foldUmlautDigraphs(lines).split(/\s/));
  const sounds = soundOf(lines).split("\n");
  const bySound = groupBy(wordings, (_, nth) => sounds[nth]);

  return {
    isWord: (letters) => words.has(letters),
    soundingLike: (typed) => bySound.get(soundOf(keepSenseWords(foldTyped(typed)))) ?? [],
  };
}
