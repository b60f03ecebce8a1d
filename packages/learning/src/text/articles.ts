import type { Article } from "@wortvisite/shared";
import { dropArticles } from "./fold";

/** With the accusative, which a patient hears: "Sie haben einen Herzinfarkt." */
const FORMS: Record<Article, string[]> = {
  der: ["der", "den", "ein", "einen"],
  die: ["die", "eine"],
  das: ["das", "ein"],
};

const FEMININE_NOUN = /^[A-ZÄÖÜ]\S+(?:ung|heit|keit|schaft|itis)$/;
const MASCULINE_IN_UNG = /(?:sprung|schwung)$/i;

/** Takes text with its punctuation folded. */
export function splitArticle(text: string): { article: string | undefined; rest: string } {
  const start = text.slice(0, text.indexOf(" ") + 1);
  if (start === "" || dropArticles(start) !== "") return { article: undefined, rest: text };
  return { article: start.trim(), rest: text.slice(start.length) };
}

/** Records give only the headword's article. That of another wording shows in a few endings. */
export function articleByEnding(wording: string): Article | undefined {
  return FEMININE_NOUN.test(wording) && !MASCULINE_IN_UNG.test(wording) ? "die" : undefined;
}

export function startsWithWrongArticle(text: string, wanted: Article | undefined): boolean {
  const { article } = splitArticle(text);
  return article !== undefined && wanted !== undefined && !FORMS[wanted].includes(article);
}
