import { placed } from "../kit";
import type { Plate } from "../kit";
import { frontalSection } from "./frontalSection";
import { labels } from "./labels";
import { medianSection } from "./medianSection";

export const plate: Plate = {
  order: 11,
  name: {
    de: "Weibliches Genitale",
    en: "Female reproductive organs",
    ar: "الأعضاء التناسلية الأنثوية",
  },
  height: 1280,
  drawing: [placed({ y: 540 }, medianSection), frontalSection],
  labels,
  facts: [
    "Above, the uterus, vagina and one tube and ovary are opened from behind.",
    "The tubes leave the uterus under the fundus, widen to the ampulla and end in fimbriae at the ovary.",
    "One lumen runs from the fimbriae through the triangular cavity and the cervical canal to the vagina.",
    "The ovarian ligament joins the uterus below the tube, and the ovarian vessels come from the side.",
    "The cervix projects into the vagina, with a fornix on either side.",
    "Below, a median section faces left: symphysis, bladder, uterus and vagina, rectum, sacrum.",
    "The uterus is anteverted and anteflexed, and rests on the bladder.",
    "The rectouterine pouch is the peritoneum's lowest point, and touches the posterior fornix.",
    "From the front come the clitoris, the urethra, the vagina, the perineum and the anus.",
  ],
};
