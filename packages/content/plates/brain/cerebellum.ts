import {
  along,
  between,
  merge,
  part,
  series,
  shift,
  step,
  strokes,
  TISSUES,
  tube,
  wash,
} from "../kit";
import type { Area, Figure, Points, Tones } from "../kit";
import { notched } from "./cortex";

export const CEREBELLAR_CORTEX: Tones = {
  light: "#efc0ab",
  base: "#dc9f8a",
  shade: "#ad6c5e",
  ink: "#7a463e",
};

export const folia = (fissures: readonly Points[]): Figure => [
  strokes(
    fissures.map((fissure) => shift(fissure, 0, 3)),
    CEREBELLAR_CORTEX.light,
    { width: 3, opacity: 0.7 },
  ),
  strokes(fissures, CEREBELLAR_CORTEX.ink, { width: 1.2, opacity: 0.7 }),
];

const VERMIS = `496,446! 466,416 450,388 464,360 494,344 532,352 578,378 616,410 628,450 612,494 574,528 528,542
  490,530 472,504 474,476`;

/** The white core of each lobule of the vermis, from the central lobule round to the nodule. */
const ARBOR_VITAE = [
  "508,436,8 488,412,5 466,386,1.5",
  "508,440,13 508,408,8 497,382,4 490,358,1.5",
  "508,412,6 520,388,4 526,364,1.5",
  "530,446,8 550,424,5 574,392,1.5",
  "498,446,16 526,447,14 562,444,7 590,434,4 612,428,1.5",
  "550,445,6 582,460,4 610,472,1.5",
  "528,448,8 554,474,5 578,510,1.5",
  "514,448,9 526,486,5 528,528,1.5",
  "512,452,6 500,480,4 490,512,1.5",
];
const FISSURES = [
  "464,356 482,384 498,410",
  "510,344 509,376",
  "554,360 538,396 522,430",
  "602,394 582,418 564,432",
  "630,450 606,451 584,448",
  "606,504 578,478 556,458",
  "554,538 546,500 534,470",
  "504,540 510,504 513,478",
];

function leaflets(branch: string): Area[] {
  return series(5, (share) => along(branch, 0.46 + 0.48 * share)).flatMap((fork, index) =>
    [-1, 1].map((side) => {
      const length = 6 + 1.6 * index;
      const bend = step(fork, fork.angle + side * 56, length * 0.6);
      const tip = step(bend, fork.angle + side * 44, length * 0.5);
      return tube([
        { ...fork, width: 3.4 },
        { ...bend, width: 2.8 },
        { ...tip, width: 1.8 },
      ]);
    }),
  );
}

export const cerebellarHemisphere = part(
  "cerebellum",
  "470,380 520,350 590,376 642,414 654,462 626,520 570,554 512,562 480,540 470,480",
  CEREBELLAR_CORTEX,
  {
    flat: "base",
    rim: 22,
    inside: folia(between("500,380 580,390 670,400", "460,520 540,560 670,510", 15)),
  },
);

export const vermis = part("cerebellum", notched(VERMIS, FISSURES), CEREBELLAR_CORTEX, {
  rim: 6,
  lift: 6,
  inside: [
    strokes(FISSURES, CEREBELLAR_CORTEX.shade, { width: 6, opacity: 0.4 }),
    strokes(FISSURES, CEREBELLAR_CORTEX.ink, { width: 1.4 }),
    wash(
      merge(...ARBOR_VITAE.map(tube), ...ARBOR_VITAE.flatMap(leaflets)),
      TISSUES.whiteMatter.light,
    ),
  ],
});
