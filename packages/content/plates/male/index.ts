import { placed } from "../kit";
import type { Plate } from "../kit";
import { labels } from "./labels";
import { medianSection } from "./medianSection";
import { glandsFromBehind } from "./glandsFromBehind";
import { openedTestis } from "./testis";

export const plate: Plate = {
  order: 12,
  name: {
    de: "Männliches Genitale",
    en: "Male reproductive organs",
    ar: "الأعضاء التناسلية الذكرية",
  },
  height: 1320,
  drawing: [
    medianSection,
    glandsFromBehind,
    placed({ x: 20, rotate: -14, about: "520,1150" }, openedTestis),
  ],
  labels,
  facts: [
    "Above, a median section faces left, with the right testis, duct and seminal vesicle added.",
    "The prostate lies under the bladder, behind the symphysis and directly in front of the rectum.",
    "The deferent duct climbs in front of the pubis, crosses over the ureter and descends behind the bladder.",
    "It joins the seminal vesicle's duct, and the ejaculatory duct opens into the prostatic urethra.",
    "The urethra runs through the prostate, the sphincter and the corpus spongiosum to the tip of the glans.",
    "The bulbourethral gland lies behind the membranous urethra, above the bulb.",
    "The glans continues the corpus spongiosum and caps the corpus cavernosum.",
    "Below left, seen from behind, each duct's ampulla lies medial to its seminal vesicle.",
    "Below right, the epididymis caps the testis, runs down its back, and turns into the duct at its tail.",
    "The spermatic cord holds the duct, the testicular artery and the pampiniform plexus.",
  ],
};
