import { oval, part, placed, strokes, TISSUES, wash } from "../kit";
import type { Figure, Plate } from "../kit";
import { heading, readPoint, step } from "../kit/points";
import { diencephalon, pituitarySection } from "./brain";
import { adrenalSection, pancreaticTissue, thyroidFromBehind } from "./closeUps";
import { ovarySection, testisSection } from "./gonads";
import { inTheBody } from "./inTheBody";
import { labels } from "./labels";

const LENS_RADIUS = 122;

/** A round window on a view that is drawn about the origin. */
const lens = (centre: string, view: Figure, radius = LENS_RADIUS): Figure =>
  placed(
    readPoint(centre),
    part("lens", oval(0, 0, radius), "backdrop", { flat: "light", outline: 2.5, inside: view }),
  );

/** A lens, and a beam to it from the spot that it enlarges. */
function closeUp(source: string, centre: string, view: Figure, radius = LENS_RADIUS): Figure {
  const [from, to] = [readPoint(source), readPoint(centre)];
  const edges = [-110, 110].map((turn) => step(to, heading(from, to) + turn, radius));
  const beam = [from, ...edges].map((point) => ({ ...point, sharp: true }));
  return [
    wash(beam, TISSUES.fluid.shade, { opacity: 0.14 }),
    strokes(
      edges.map((edge) => [from, edge]),
      TISSUES.fluid.shade,
      { width: 1, opacity: 0.5 },
    ),
    lens(centre, view, radius),
  ];
}

export const plate: Plate = {
  order: 9,
  name: { de: "Hormondrüsen", en: "Endocrine glands", ar: "الغدد الصماء" },
  height: 1330,
  drawing: [
    inTheBody,
    closeUp("246,108", "592,134", diencephalon),
    closeUp("268,338", "592,396", thyroidFromBehind),
    closeUp("248,162", "408,258", pituitarySection, 76),
    closeUp("298,620", "592,658", adrenalSection),
    closeUp("316,682", "592,920", pancreaticTissue),
    closeUp("300,910", "300,1182", ovarySection),
    lens("592,1182", testisSection),
  ],
  labels,
  facts: [
    "The body shows the glands from the front, with a woman's pelvis. The testis stands apart.",
    "The pituitary hangs from the hypothalamus into the sella, behind the optic chiasm.",
    "Its anterior lobe is the larger, and the stalk runs on into the posterior lobe.",
    "The pineal gland lies behind the thalamus, under the splenium and above the tectum.",
    "The thyroid's isthmus crosses the trachea below the cricoid cartilage.",
    "Four parathyroid glands lie on the back of the thyroid's lobes.",
    "The inferior thyroid arteries pass behind the carotids, and do not arise from them.",
    "The thymus has two lobes, in front of the trachea and the base of the heart.",
    "The right adrenal gland is a pyramid and the left a crescent. Cortex surrounds medulla.",
    "The head of the pancreas fills the duodenal loop, and its tail crosses the left kidney.",
    "The ureters cross in front of the iliac vessels.",
    "The epididymis runs down the back of the testis and turns up into the deferent duct.",
  ],
};
