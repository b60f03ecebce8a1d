import { faded } from "../kit";
import type { Plate } from "../kit";
import {
  chambers,
  ciliaryBody,
  conjunctiva,
  cornea,
  iris,
  lens,
  scleralVenousSinus,
} from "./anteriorSegment";
import { frontView } from "./frontView";
import { labels } from "./labels";
import {
  innerCoats,
  opticNerve,
  orbitalFat,
  rectusMuscles,
  sclera,
  vitreousBody,
} from "./posteriorSegment";

const horizontalSection = [
  orbitalFat,
  rectusMuscles,
  vitreousBody,
  chambers,
  lens,
  sclera,
  iris,
  ciliaryBody,
  innerCoats,
  opticNerve,
  cornea,
  scleralVenousSinus,
  conjunctiva,
];

export const plate: Plate = {
  order: 14,
  name: { de: "Auge", en: "Eye", ar: "العين" },
  height: 1280,
  drawing: [frontView, faded("360,1216", "360,1264", horizontalSection)],
  labels,
  facts: [
    "The right eye is seen from the front and in a horizontal section, with the nose on the right.",
    "The lacrimal gland lies above the outer corner, and two canaliculi drain the inner one to the sac.",
    "The upper lid covers the top of the iris, and the lower lid just touches it.",
    "The cornea is more curved than the sclera, and the conjunctiva ends at the limbus.",
    "From the outside, the coats are sclera, choroid and retina.",
    "Iris, ciliary body and choroid are continuous, and the retina ends behind the ciliary body.",
    "The lens hangs behind the iris on the zonule, and its back is more curved than its front.",
    "The macula lies on the axis, and the optic nerve leaves on its nasal side.",
    "The nerve passes through all three coats, and its sheath joins the sclera.",
    "Both recti insert in front of the equator, the medial one closer to the limbus.",
  ],
};
