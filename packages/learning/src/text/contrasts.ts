import { foldSpelling } from "./fold";
import { soundOf } from "./reading";

/**
 * Word parts that look or sound alike and mean different things. A dash is the rest of the word;
 * a part without one may stand anywhere. Parts that differ in their first letter or by a whole
 * syllable (un-, mit/ohne, links/rechts) need no entry, since that is never taken for a slip.
 */
const CONTRASTS = [
  "hyper hypo",
  "mikro makro",
  "intra inter infra extra intro",
  "ekto endo exo",
  "uber unter ober",
  "ab- ad- an- auf- aus-",
  "in- ex-",
  "en- ex- ek-",
  "ante- anti-",
  "pra- pro- post- peri- para-",
  "sub- supra-",
  "bi- tri- di-",
  "hemi hamo homo",
  "afferen efferen",
  "abduk adduk",
  "asym sym",
  "atyp typ",
  "asept sept",
  "ektom stom tom",
  "-somie -stomie",
  "photo phono phyto",
  "induz indiz infiz injiz",
  "seitig zeitig",
  "-otisch -itisch",
  "phag phas plas",
  "troph trop",
  "blast klast plast",
  "kaliam kalzam kalziam",
  "kalium kalzium",
  "nephr neur nekr",
  "hirn horn harn herz",
  "sprach sprech",
  "ureter urethr",
  "ileum ileus ilium",
  "perine perone",
  "arter arthr ather",
  "myo myelo myko myxo",
  "zyst zyt",
  "-ose -om -ase",
  "-skop -skopie",
  "-graph -graphie -gramm",
  "-loge -logie",
].map((group) => group.split(" "));

function compile(fold: (part: string) => string): (word: string, typed: string) => boolean {
  const patternOf = (part: string) => {
    const letters = fold(part.replace("-", ""));
    if (part.endsWith("-")) return `^${letters}`;
    return part.startsWith("-") ? `${letters}$` : letters;
  };
  const groups = CONTRASTS.map((parts) => new RegExp(parts.map(patternOf).join("|"), "g"));
  return (word, typed) => {
    const [foldedWord, foldedTyped] = [fold(word), fold(typed)];
    return groups.some((group) => {
      const wanted = foldedWord.match(group) ?? [];
      const given = foldedTyped.match(group) ?? [];
      return wanted.length === given.length && wanted.join() !== given.join();
    });
  };
}

const contrastsInSpelling = compile(foldSpelling);
const contrastsInSound = compile(soundOf);

/** Whether `typed` has another part of a group in the place of the one that `word` has. */
export function contrasts(word: string, typed: string): boolean {
  return contrastsInSpelling(word, typed) || contrastsInSound(word, typed);
}
