import type { Article, Term } from "@wortvisite/shared";

/** The lower-case words before a noun, which are its adjectives. */
const LEADING_ADJECTIVES = /^([a-zäöü]\S* )+/;

/** An adjective's stem and ending. In "quer verlaufender", only the second word has one. */
const STRONG_FORM = /(^| )(?!(?:quer|schwer|oder) )(\S+?)e[rs]?(?= )/g;

/** "rechter Vorhof" becomes "rechte Vorhof", as it reads after der, die or das. */
export function afterArticle(noun: string, isPlural = false): string {
  return noun.replace(LEADING_ADJECTIVES, (adjectives) =>
    adjectives.replace(STRONG_FORM, isPlural ? "$1$2en" : "$1$2e"),
  );
}

export function withArticle(word: {
  german: string;
  article?: Article;
  pluralOnly?: true;
}): string {
  const { german, article, pluralOnly } = word;
  return article ? `${article} ${afterArticle(german, pluralOnly)}` : german;
}

/** The headwords that stand for more than one term, such as HWI. */
export function findAmbiguousHeadwords(terms: readonly Term[]): Set<string> {
  const seen = new Set<string>();
  const ambiguous = new Set<string>();
  for (const { german } of terms) (seen.has(german) ? ambiguous : seen).add(german);
  return ambiguous;
}
