import { MIDLINE, placed } from "../kit";
import type { Plate } from "../kit";
import { skull } from "./head";
import { labels } from "./labels";
import { arms, clavicles, legs, shoulderBlades } from "./limbs";
import { pelvis, pelvisBehind } from "./pelvis";
import { ribsBehind, ribsInFront, spine, sternum } from "./trunk";

export const plate: Plate = {
  order: 6,
  name: { de: "Skelett", en: "Skeleton", ar: "الهيكل العظمي" },
  height: 1220,
  drawing: placed({ x: MIDLINE }, [
    shoulderBlades,
    ribsBehind,
    spine,
    pelvisBehind,
    legs,
    pelvis,
    ribsInFront,
    sternum,
    arms,
    clavicles,
    skull,
  ]),
  labels,
  facts: [
    "The skeleton faces the viewer with its palms forward, so the radius and the thumb are lateral.",
    "The hip joints lie at half its height, the elbows at the waist and the fingertips at mid-thigh.",
    "Of twelve pairs of ribs, seven reach the sternum, three the cartilage above, and two end free.",
    "The second rib meets the sternum at its angle, and the scapulae lie behind the ribs.",
    "Five lumbar vertebrae stand on the sacrum, which has four pairs of foramina.",
    "Each iliac wing fans out to a crest at the fourth lumbar vertebra, and has two anterior spines.",
    "The femora slant inwards to the knees, and each patella lies above the joint line.",
    "The fibula is lateral, stays below the knee joint and reaches lower than the tibia.",
    "A wrist has eight bones in two rows, and a foot seven tarsal bones.",
    "Thumbs and great toes have two phalanges, and all other digits three.",
  ],
};
