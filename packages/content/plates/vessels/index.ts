import { TISSUES } from "../kit";
import type { Plate } from "../kit";
import { humanFigure } from "../kit/figure";
import { aortaAndLeg, archAndArm, deepArteries, gutArteries } from "./arteries";
import { labels } from "./labels";
import { heart, kidneys, kneecaps, pulmonaryArteries } from "./organs";
import { leftRenalVein, lowerVeins, upperVeins } from "./veins";

export const plate: Plate = {
  order: 2,
  name: { de: "Große Gefäße", en: "Large vessels", ar: "الأوعية الدموية الكبيرة" },
  height: 1370,
  drawing: [
    humanFigure(TISSUES.backdrop),
    deepArteries,
    lowerVeins,
    aortaAndLeg,
    leftRenalVein,
    gutArteries,
    kidneys,
    kneecaps,
    pulmonaryArteries,
    archAndArm,
    upperVeins,
    heart,
  ],
  labels,
  facts: [
    "The patient's right limbs show the arteries, and the left limbs the veins.",
    "The arch gives off the brachiocephalic trunk, the left carotid and the left subclavian artery.",
    "The left brachiocephalic vein crosses in front of these three branches.",
    "Each jugular vein lies lateral to its carotid artery.",
    "Both venae cavae lie to the patient's right of the aorta.",
    "The left renal vein crosses in front of the aorta, under the superior mesenteric artery.",
    "The right renal artery passes behind the inferior vena cava, to the lower of the two kidneys.",
    "The right iliac artery crosses in front of the veins. In the groin each vein lies medial.",
    "The radial artery and the cephalic vein run on the thumb's side.",
    "The popliteal vessels pass behind the kneecaps.",
    "The anterior tibial artery ends on the foot's back, and the posterior one at the inner ankle.",
    "The great saphenous vein runs from the inner ankle up the inner leg to the groin.",
  ],
};
