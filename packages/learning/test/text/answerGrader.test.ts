import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createAnswerGrader, MAX_TYPED_LENGTH } from "../../src/text";
import { SAMPLE, term } from "./fixtures";

const grade = createAnswerGrader(SAMPLE);

/** Grades `typed` where the sample's headword or meaning `wanted` is asked for. */
function answer(wanted: string, typed: string) {
  const asked = SAMPLE.find(({ german, meaningDe }) => [german, meaningDe].includes(wanted))!;
  return grade(asked, asked.german === wanted ? "german" : "meaning", typed);
}

/** The verdict of a grader that knows no other term. */
function verdictAlone(wanted: string, typed: string) {
  const asked = term(wanted, "Frage");
  return createAnswerGrader([asked])(asked, "german", typed).verdict;
}

describe("a right answer", () => {
  it.each([
    ["Gallenblasenentzündung", ["gallenblasenentzuendung", "GALLENBLASENENTZUNDUNG"]],
    ["Gallenblasenentzündung", ["eine Gallenblasen-Entzündung.", "Entzündung der Gallenblase"]],
    ["Ösophagus", ["der Oesophagus", "\u200f Osophagus\u200e\n", "O\u0308sophagus"]],
    ["Fuß", ["Fuss"]],
    ["Ödem", ["die Ödeme"]],
    ["Hypertonie", ["der Hypertonus"]],
    ["Pyrexie", ["Febris"]],
    ["Typ-2-Diabetes", ["typ ٢ diabetes"]],
    ["i. v.", ["iv", "I.V."]],
    ["ÖGD", ["OGD"]],
    ["BÄK", ["BAeK"]],
    ["Kopfschmerzen", ["Kopfschmerzen / Kopfweh", "Kopfweh (Kopfschmerzen)"]],
  ])("for %s may be any of %j", (wanted, answers) => {
    for (const typed of answers) {
      expect(answer(wanted, typed), typed).toMatchObject({ verdict: "right", wrongArticle: false });
    }
  });

  it("may come from another record that asks the same question", () => {
    expect(answer("Emesis", "der Vomitus")).toMatchObject({
      verdict: "right",
      expected: "Vomitus",
      wrongArticle: false,
    });
    expect(answer("Harnwegsinfekt", "Hinterwandinfarkt").verdict).toBe("right");
  });
});

describe("a near answer", () => {
  it.each([
    ["Cholezystitis", ["cholecystitis", "Cholezistitis", "Cholezystitsi", "Kolezystitis"]],
    ["Cholezystektomie", ["cholecystectomy"]],
    ["Ösophagus", ["esophagus", "Ösofagus"]],
    ["Ödem", ["edema", "oedema"]],
    ["Anämie", ["anemia", "anaemia", "Anemie"]],
    ["Dyspnoe", ["dyspnea", "Dyspno", "Disbnoe"]],
    ["Hepatitis", ["Hebatitis", "Hibatetis"]],
    ["Prostatitis", ["Brustatitis"]],
    ["Blutarmut", ["Blütarmut", "Plutarmot", "lButarmut"]],
    ["Gallenblasenentzündung", ["Galenblaseentzündng", "Gallenblasentzündung"]],
    ["Kopfschmerzen", ["Kopfschmerz", "Kopfshmerzen"]],
    ["hoher Blutdruck", ["hohe Blutdruck", "hohen Blutdruk", "zu hoher Blutdruck"]],
    ["Leberentzündung", ["Entzündung der Leber", "eine Entzündung von der Leber"]],
    ["Entfernung der Gallenblase", ["Entfernung des Gallenblase", "Gallenblasenentfernung"]],
    ["Typ-2-Diabetes", ["Typ II Diabetes", "Typ zwei Diabetes"]],
    ["Elektrokardiogramm", ["electrocardiogram"]],
    ["Ureter", ["Urether"]],
    ["Fuß", ["Fus", "Fsus"]],
  ])("shows the spelling %s for %j", (wanted, answers) => {
    for (const typed of answers) {
      expect(answer(wanted, typed), typed).toMatchObject({ verdict: "near", expected: wanted });
    }
  });

  it("shows the nearest of the accepted wordings", () => {
    expect(answer("Kopfschmerzen", "Kopfwe").expected).toBe("Kopfweh");
    expect(answer("Hypertonie", "Hypertonuss").expected).toBe("Hypertonus");
  });
});

describe("a wrong answer", () => {
  it.each([
    ["nothing", "Ileum", ["", " ", "?", "das", "\u200f"]],
    ["a fragment", "Gallenblasenentzündung", ["Entzündung", "Gallenblasenentzünd", "Galle"]],
    ["a fragment", "Cholezystitis", ["Cholezyst", "Cholezystit", "itis"]],
    ["a fragment", "hoher Blutdruck", ["Blutdruck", "hoher"]],
    ["the question", "Gallenblasenentzündung", ["Cholezystitis", "cholecystitis"]],
    ["the question", "Zephalgie", ["Kopfschmerzen", "Kopfweh"]],
    ["jargon for a patient", "hoher Blutdruck", ["Hypertonus"]],
    ["a translation", "Zephalgie", ["headache"]],
    ["a translation", "Leber", ["liver", "الكبد"]],
    ["a negation", "Fieber", ["kein Fieber"]],
    ["a respelled abbreviation", "EKG", ["ECG", "EKGs", "EEG"]],
    ["a list of guesses", "Ileum", ["Ileum, Ileus", "Ileum oder Jejunum"]],
  ])("is %s, where %s is wanted", (_, wanted, answers) => {
    for (const typed of answers) {
      expect(answer(wanted, typed), typed).toMatchObject({
        verdict: "wrong",
        expected: wanted,
        confusedWith: undefined,
      });
    }
  });

  it.each([
    ["Ileum", "Ileus", "Ileus"],
    ["Ileus", "das ileum", "Ileum"],
    ["Ureter", "Urethra", "Urethra"],
    ["Ureter", "Uretra", "Urethra"],
    ["Harnleiter", "Harnroehre", "Urethra"],
    ["Gallenblasenentzündung", "Blasenentzündung", "Zystitis"],
    ["EZ", "EK", "EK"],
    ["BÄK", "bak", "BAK"],
    ["Immunglobulin E", "Immunglobuline", "Ig"],
  ])("names the term that %s was confused with in %s", (wanted, typed, german) => {
    expect(answer(wanted, typed)).toMatchObject({ verdict: "wrong", confusedWith: { german } });
  });

  it.each([
    ["Hyperglykämie", "Hypoglykämie"],
    ["Hyperparathyreoidismus", "Hiboparathyreoidismus"],
    ["Abduktion", "Adduktion"],
    ["Schulterabduktion", "Schulteradduktion"],
    ["intrazellulär", "interzellulär"],
    ["präoperativ", "postoperativ"],
    ["pränatal", "perinatal"],
    ["Ektoparasit", "Endoparasit"],
    ["Mikroangiopathie", "Makroangiopathie"],
    ["Mikroangiopathie", "Macroangiopatie"],
    ["afferent", "efferent"],
    ["Inspiration", "Exspiration"],
    ["Inversion", "Eversion"],
    ["Enophthalmus", "Exophthalmus"],
    ["regelmäßig", "unregelmäßig"],
    ["Arbeitsfähigkeit", "Arbeitsunfähigkeit"],
    ["symptomatisch", "asymptomatisch"],
    ["typische Pneumonie", "atypische Pneumonie"],
    ["Gesichtssymmetrie", "Gesichtsasymmetrie"],
    ["aerob", "anaerob"],
    ["Suffizienz", "Insuffizienz"],
    ["Schilddrüsenüberfunktion", "Schilddrüsenunterfunktion"],
    ["Oberschenkelknochen", "Unterschenkelknochen"],
    ["Migräne mit Aura", "Migräne ohne Aura"],
    ["Linksherzinsuffizienz", "Rechtsherzinsuffizienz"],
    ["Links-rechts-Shunt", "Rechts-links-Shunt"],
    ["Gewichtszunahme", "Gewichtsabnahme"],
    ["ein Puls", "kein Puls"],
    ["Diabetes mellitus Typ 1", "Diabetes mellitus Typ 2"],
    ["AV-Block Grad II", "AV-Block Grad III"],
    ["zweimal täglich", "dreimal täglich"],
    ["Trisomie 21", "Trisomie 12"],
    ["1,5 Liter", "15 Liter"],
    ["Hepatitis A", "Hepatitis E"],
    ["Hepatitis B", "Hepatitis"],
    ["Vitamin-C-Mangel", "Vitamin-K-Mangel"],
    ["reduzierter AZ", "reduzierter EZ"],
    ["Gastrotomie", "Gastrostomie"],
    ["Gastrostomie", "Gastrektomie"],
    ["Cholezystotomie", "Cholezystostomie"],
    ["Cholezystotomie", "Cholezystektomie"],
    ["Dysphagie", "Dysphasie"],
    ["Hyperkaliämie", "Hyperkalzämie"],
    ["Ureterstenose", "Urethrastenose"],
    ["Ileum", "Ilium"],
    ["perineal", "peroneal"],
    ["Injektion", "Infektion"],
    ["Lungenentzündung", "Zungenentzündung"],
    ["Hirnhautentzündung", "Hornhautentzündung"],
    ["Halsschmerzen", "Handschmerzen"],
  ])("turns %s into %s or back, though the collection has only one", (one, other) => {
    expect([verdictAlone(one, other), verdictAlone(other, one)]).toEqual(["wrong", "wrong"]);
  });

  it("turns part of a compound into another word of the collection", () => {
    const asked = term("Omphalitis", "Nabelentzündung");
    const grader = createAnswerGrader([asked, term("Umbilicus", "Nabel"), term("Unguis", "Nagel")]);
    expect(grader(asked, "meaning", "Nagelentzündung").verdict).toBe("wrong");
    expect(grader(asked, "meaning", "Navelentzündung").verdict).toBe("near");
  });

  it("is over-long", () => {
    expect(answer("Ileum", "Ileum".padEnd(MAX_TYPED_LENGTH + 1)).verdict).toBe("wrong");
  });

  it("is any random text", () => {
    const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (typed) => {
      expect(answer("Cholezystitis", typed).verdict).toBe("wrong");
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe("a wrong article", () => {
  it.each([
    ["Cholezystitis", "der Cholezystitis", "right", "die"],
    ["Ösophagus", "eine Ösofagus", "near", "der"],
    ["Emesis", "die Vomitus", "right", "der"],
    ["Leberentzündung", "das Leberentzündung", "right", "die"],
    ["EKG", "der EKG", "right", "das"],
  ])("for %s is pointed out in %s, which still counts", (wanted, typed, verdict, article) => {
    expect(answer(wanted, typed)).toMatchObject({ verdict, article, wrongArticle: true });
  });

  it("is not seen in the first half of a split word", () => {
    const asked = term("Einweisung", "Schein für das Krankenhaus", { article: "die" });
    expect(grade(asked, "german", "Ein weisung")).toMatchObject({
      verdict: "right",
      wrongArticle: false,
    });
  });

  it("is not judged by the headword's gender when the answer is another noun", () => {
    expect(answer("Speiseröhre", "die Speiseröhre").wrongArticle).toBe(false);
  });
});
