import { cleanTypedText } from "@wortvisite/shared";

// Text is folded in steps, each forgiving more than the one before, whose result it takes:
// punctuation, letters, spelling, sound. Every step keeps line breaks, so the whole collection
// is folded as one text, which is several times faster than wording by wording.

/** No wording is longer, so nothing longer is searched for or graded. */
export const MAX_TYPED_LENGTH = 300;

const ARTICLE_BEFORE_WORD = /\b(?:d(?:e[rnms]|ie|as)|ein(?:e[rnms]?)?|the) /g;
/** Two letters must remain, since الم is "pain". It repeats so that التهاب meets الالتهاب. */
const ARABIC_ARTICLE = /(^|[ \n])(?:ال)+(?=\S\S)/g;

/** Lower-case words with single spaces between them. An umlaut keeps its dots, as a mark. */
export function foldPunctuation(text: string): string {
  return cleanTypedText(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u0307\u0309-\u036f\u064b-\u065f\u0670\u0640'’]/g, "")
    .replace(/[^\u0308a-z0-9ßα-ω\u0621-\u06d3 \n]+/g, " ")
    .replace(/ {2,}/g, " ")
    .replace(/ \n ?|\n /g, "\n")
    .replace(/^ | $/g, "");
}

/** What was typed or pasted, as one line with its punctuation folded. */
export function foldTyped(typed: string): string {
  return foldPunctuation(typed.replaceAll("\n", " "));
}

/** Letters that a keyboard may lack, or that Arabic writes in several forms. */
export function foldLetters(text: string): string {
  return text
    .replaceAll("\u0308", "")
    .replaceAll("ß", "ss")
    .replaceAll("ٱ", "ا")
    .replaceAll("ة", "ه")
    .replaceAll("ک", "ك")
    .replace(/[ىی]/g, "ي");
}

export function dropArticles(text: string): string {
  return text.replace(ARTICLE_BEFORE_WORD, "");
}

/** Takes ae, oe and ue for umlauts, except at the seam of Prostata|entzündung and its like. */
export function foldUmlautDigraphs(text: string): string {
  return text.replace(/([aou])e(?!nt[fz])/g, "$1");
}

/** Where German, Latin and English spell one word differently. Vitamin C is not vitamin K. */
export function foldSpelling(text: string): string {
  return foldUmlautDigraphs(dropArticles(text))
    .replace(ARABIC_ARTICLE, "$1")
    .replaceAll("ph", "f")
    .replaceAll("y", "i")
    .replace(/[cz]\B|\B[cz]/g, "k")
    .replace(/([a-z])\1+/g, "$1");
}

/**
 * What is misheard. Arabic has no p or v, and tells neither e from i nor o from u;
 * nobody hears the h in Ohr, or both en in Lungenentzündung.
 */
export function foldSound(text: string): string {
  return text
    .replace(/\Benen\B/g, "en")
    .replaceAll("skh", "sh")
    .replaceAll("p", "b")
    .replace(/[vw]/g, "f")
    .replace(/[eij]+/g, "i")
    .replace(/[ou]+/g, "u")
    .replace(/([rt])h|([aiu])h(?![aiu])/g, "$1$2");
}

/** Makes a split compound equal to the closed one. */
export function joinWords(text: string): string {
  return text.replaceAll(" ", "");
}
