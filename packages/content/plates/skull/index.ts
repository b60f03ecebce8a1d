import type { Plate } from "../kit";
import { TINTS } from "./bones";
import { frontView } from "./front";
import { labels } from "./labels";
import { sideView } from "./side";

export const plate: Plate = {
  order: 7,
  name: { de: "Schädel", en: "Skull", ar: "الجمجمة" },
  height: 1372,
  drawing: [frontView((bone) => TINTS[bone]), sideView],
  labels,
  facts: [
    "The skull is seen from the front and from the left, and each bone has one tint in both views.",
    "The orbits lie at half the skull's height, each with an optic canal and two fissures.",
    "The supraorbital, infraorbital and mental foramina lie on one vertical line.",
    "The nasal bones roof the pear-shaped aperture, which shows the septum and two conchae a side.",
    "The coronal suture parts frontal from parietal bone, and the lambdoid parietal from occipital.",
    "The frontal, parietal, sphenoid and temporal bones meet at the pterion.",
    "The zygomatic and the temporal bone form the arch, and the coronoid process passes behind it.",
    "From the front, the jaw joint, the ear canal and the mastoid process follow one another.",
    "Each quadrant has two incisors, a canine, two premolars and three molars.",
    "The upper teeth overlap the lower ones.",
  ],
};
