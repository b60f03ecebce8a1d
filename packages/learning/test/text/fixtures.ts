import type { Term } from "@wortvisite/shared";

export function term(german: string, meaningDe: string, more: Partial<Term> = {}): Term {
  return {
    id: `${german}: ${meaningDe}`,
    specialtyId: "general",
    german,
    type: "term",
    wordClass: "noun",
    meaningDe,
    en: "untranslated",
    la: null,
    ar: "غير مترجم",
    highYield: false,
    reviewedAt: null,
    contentVersion: 1,
    ...more,
  };
}

const abbreviation = (german: string, meaningDe: string, more: Partial<Term> = {}) =>
  term(german, meaningDe, { type: "abbreviation", ...more });

export const SAMPLE = [
  term("Cholezystektomie", "Entfernung der Gallenblase", { en: "cholecystectomy" }),
  term("Cholezystitis", "Gallenblasenentzündung", {
    article: "die",
    plural: "Cholezystitiden",
    otherMeanings: ["Entzündung der Gallenblase"],
    en: "cholecystitis",
    la: "Cholecystitis",
    ar: "التهاب المرارة",
  }),
  term("Vesica biliaris", "Gallenblase", { en: "gallbladder", ar: "المرارة" }),
  term("Zystitis", "Blasenentzündung"),
  term("Prostatitis", "Prostataentzündung"),
  term("Hepatitis", "Leberentzündung"),
  term("Hepar", "Leber", { en: "liver" }),
  term("Ösophagus", "Speiseröhre", { article: "der", en: "esophagus", ar: "المريء" }),
  term("Ödem", "Wassereinlagerung", { article: "das", plural: "Ödeme", en: "edema" }),
  term("Anämie", "Blutarmut", { en: "anemia", ar: "فقر الدم" }),
  term("Dyspnoe", "Atemnot", { en: "dyspnea" }),
  term("Dolor", "Schmerz", { ar: "ألم" }),
  term("Pes", "Fuß"),
  term("Pyrexie", "Fieber", { la: "Febris", ar: "حمى" }),
  term("Zephalgie", "Kopfschmerzen", { otherMeanings: ["Kopfweh"], en: "headache" }),
  term("Hypertonie", "hoher Blutdruck", { article: "die", synonyms: ["Hypertonus"] }),
  term("Ileum", "Krummdarm"),
  term("Ileus", "Darmverschluss"),
  term("Ureter", "Harnleiter"),
  term("Urethra", "Harnröhre"),
  term("Emesis", "Erbrechen", { article: "die" }),
  term("Vomitus", "Erbrechen", { article: "der" }),
  term("Typ-2-Diabetes", "Alterszucker", { ar: "السكري من النمط 2" }),
  abbreviation("EKG", "Elektrokardiogramm", { article: "das", en: "electrocardiogram" }),
  abbreviation("EZ", "Ernährungszustand"),
  abbreviation("EK", "Erythrozytenkonzentrat"),
  abbreviation("HWI", "Harnwegsinfekt"),
  abbreviation("HWI", "Hinterwandinfarkt"),
  abbreviation("ÖGD", "Ösophagogastroduodenoskopie"),
  abbreviation("BÄK", "Bundesärztekammer"),
  abbreviation("BAK", "Blutalkoholkonzentration"),
  abbreviation("Ig", "Immunglobuline"),
  abbreviation("IgE", "Immunglobulin E"),
  abbreviation("i. v.", "intravenös"),
  abbreviation("Z. n.", "Zustand nach"),
  abbreviation("z. N.", "zur Nacht"),
];
