import { clipped, merge, oval, placed, series, step, strokes, TISSUES, zone } from "../kit";
import type { Plate } from "../kit";
import { labyrinth, nerves } from "./innerEar";
import { labels } from "./labels";
import { eardrum, ossicles, tympanicCavity } from "./middleEar";
import { auricle, canalWall, earCanal, softTissue } from "./outerEar";
import { aboveTheBone, belowTheBone, temporalBone } from "./temporalBone";

/** Drawn at twice the size of the rest. */
const middleAndInnerEar = [tympanicCavity, nerves, labyrinth, eardrum, ossicles];

const ear = [
  softTissue,
  aboveTheBone,
  belowTheBone,
  temporalBone,
  canalWall,
  auricle,
  earCanal,
  placed({ x: 350, y: 130, scale: 0.5 }, middleAndInnerEar),
];

function roundedFrame(left: number, top: number, right: number, bottom: number, radius: number) {
  const centres = [
    { x: right - radius, y: bottom - radius },
    { x: left + radius, y: bottom - radius },
    { x: left + radius, y: top + radius },
    { x: right - radius, y: top + radius },
  ];
  const outline = centres.flatMap((centre, quarter) =>
    series(12, (share) => ({ ...step(centre, 90 * (quarter + share), radius), sharp: true })),
  );
  return merge(outline);
}

const WHOLE = roundedFrame(0, 30, 710, 600, 26);
const INSIDE_THE_SKIN = "168,0! 720,0! 720,620! 180,620!";
const ENLARGED = roundedFrame(386, 150, 702, 427, 12);

const overview = [
  clipped(WHOLE, ear),
  clipped(INSIDE_THE_SKIN, strokes(WHOLE.rings, TISSUES.bone.ink, { width: 1.8 })),
  strokes(ENLARGED.rings, TISSUES.bone.ink, { width: 1.6, dash: "7 6" }),
  zone("middleEar", oval(496, 360, 20)),
  zone("innerEar", oval(556, 288, 14)),
];

const enlargement = placed({ about: "386,150", x: -372, y: 490, scale: 2.2 }, [
  clipped(ENLARGED, ear),
  strokes(ENLARGED.rings, TISSUES.bone.ink, { width: 0.8 }),
]);

export const plate: Plate = {
  order: 15,
  name: { de: "Ohr", en: "Ear", ar: "الأذن" },
  height: 1270,
  drawing: [overview, enlargement],
  labels,
  facts: [
    "The right ear is opened from the front, and its middle and inner part are enlarged below.",
    "The ear canal has cartilage, hairs and wax in its outer part, and bone round its inner part.",
    "The eardrum closes the canal at a slant, so the canal's floor is longer than its roof.",
    "The handle of the malleus ends at the eardrum's centre, and its head meets the incus above.",
    "The long limb of the incus carries the stapes, whose footplate sits in the oval window.",
    "The round window lies below the oval one, at the base of the cochlea.",
    "The auditory tube runs down and inward from the tympanic cavity, first in bone, then in cartilage.",
    "There are three semicircular canals, and the anterior and the posterior one share a limb.",
    "The cochlea leaves the vestibule and makes two and a half turns.",
    "The vestibular and the cochlear nerve join, and the facial nerve runs above them.",
    "From the outside in lie the mastoid, the styloid process, the jugular vein and the carotid.",
  ],
};
