import type { Specialty } from "@wortvisite/shared";

/** By weight in the exams, which is also the order of new cards. */
const NAMES = [
  ["general", "Allgemeinmedizin", "General medicine", "الطب العام"],
  ["anatomy", "Anatomie", "Anatomy", "التشريح"],
  ["cardiology", "Kardiologie und Angiologie", "Cardiology and angiology", "أمراض القلب والأوعية"],
  ["gastroenterology", "Gastroenterologie", "Gastroenterology", "أمراض الجهاز الهضمي"],
  ["pulmonology", "Pneumologie", "Pulmonology", "أمراض الرئة"],
  ["surgery", "Chirurgie", "Surgery", "الجراحة"],
  [
    "orthopedics",
    "Orthopädie und Unfallchirurgie",
    "Orthopedics and trauma surgery",
    "جراحة العظام والإصابات",
  ],
  ["neurology", "Neurologie", "Neurology", "طب الأعصاب"],
  ["endocrinology", "Endokrinologie", "Endocrinology", "الغدد الصماء"],
  ["urology", "Nephrologie und Urologie", "Nephrology and urology", "الكلى والمسالك البولية"],
  ["oncology", "Hämatologie und Onkologie", "Hematology and oncology", "أمراض الدم والأورام"],
  [
    "infectiology",
    "Infektiologie und Immunologie",
    "Infectious disease and immunology",
    "الأمراض المعدية والمناعة",
  ],
  [
    "emergency",
    "Notfallmedizin und Anästhesie",
    "Emergency medicine and anesthesia",
    "طب الطوارئ والتخدير",
  ],
  ["pharmacology", "Pharmakologie", "Pharmacology", "علم الأدوية"],
  ["psychiatry", "Psychiatrie", "Psychiatry", "الطب النفسي"],
  [
    "diagnostics",
    "Radiologie und Labormedizin",
    "Radiology and laboratory medicine",
    "الأشعة والطب المخبري",
  ],
  [
    "gynecology",
    "Gynäkologie und Geburtshilfe",
    "Gynecology and obstetrics",
    "أمراض النساء والتوليد",
  ],
  ["pediatrics", "Pädiatrie", "Pediatrics", "طب الأطفال"],
  ["dermatology", "Dermatologie", "Dermatology", "الأمراض الجلدية"],
  ["ent", "Hals-Nasen-Ohren-Heilkunde", "Ear, nose and throat", "الأنف والأذن والحنجرة"],
  ["ophthalmology", "Augenheilkunde", "Ophthalmology", "طب العيون"],
] as const;

export const SPECIALTIES: Specialty[] = NAMES.map(([id, nameDe, nameEn, nameAr], index) => ({
  id,
  nameDe,
  nameEn,
  nameAr,
  order: index + 1,
}));
