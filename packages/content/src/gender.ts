import type { Article } from "@wortvisite/shared";

const SUFFIX_ARTICLES: [RegExp, Article][] = [
  [/(itis|ie|ung|ose|tion|sion|heit|keit|tät|enz|anz)$/, "die"],
  [/om$/, "das"],
  [/ismus$/, "der"],
];

/** Words that end in one of those suffixes only by chance. */
const EXCEPTIONS = /(knie|sprung|strom|kranz|schwanz)$/i;

/** The article that a one-word noun's ending calls for, if it calls for one. */
export function articleBySuffix(noun: string): Article | undefined {
  if (noun.includes(" ") || EXCEPTIONS.test(noun)) return undefined;
  return SUFFIX_ARTICLES.find(([suffix]) => suffix.test(noun))?.[1];
}
