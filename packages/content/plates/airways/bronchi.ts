import {
  along,
  faded,
  oval,
  rungs,
  section,
  step,
  strokes,
  TISSUES,
  translucent,
  tubes,
  zone,
} from "../kit";
import type { Point, Points } from "../kit";

const TRACHEA = "354,612,46! 358,680,44 360,760,44 360,822,46";
const RIGHT_MAIN = "357,814,38 338,846,34 314,880,30";
const LEFT_MAIN = "362,820,34 402,858,29 462,890,26";

const LOBAR_BRONCHI = {
  rightUpper: "324,862,22 290,857,18 258,842,15",
  intermediate: "318,874,29 292,914,23 272,950,19",
  rightMiddle: "273,948,16 254,970,12 230,988,11",
  leftUpper: "456,888,22 482,880,18 502,862,15",
};

const SEGMENTAL_BRONCHI = [
  "260,843,12 248,806,9 248,768,7",
  "260,843,11 226,824,8 204,802,6",
  "260,843,11 228,860,9 196,868,6.5",
  "231,987,9 204,1002,7 186,1020,5",
  "231,987,9 228,1008,7 236,1028,4.8",
  "500,864,12 496,820,9 484,774,7",
  "500,864,11 524,848,8 542,826,5",
  "480,882,11 510,898,9 534,902,6",
  "504,896,8 524,924,7 534,952,5",
];

/** They lie behind the middle lobe and the lingula. */
const LOWER_LOBE_BRONCHI = [
  { line: "274,944,19 264,990,15 240,1026,13", root: "268,976", depth: "246,1020" },
  { line: "452,884,25 490,936,19 520,990,14", root: "484,926", depth: "516,984" },
];

const BASAL_BRONCHI = [
  "241,1024,11 196,1050,8 146,1066,6",
  "252,1010,9 266,1034,6 270,1050,3",
  "500,956,10 540,972,7 576,972,5",
  "519,988,11 526,1022,8 526,1050,5",
  "519,988,12 550,1018,9 580,1040,5",
];

/** Two smaller branches from a bronchus's end, and so on until they are too thin to see. */
function twigs(from: Point, angle: number, width: number): Point[][] {
  if (width < 1.5) return [];
  return [-33, 22].flatMap((turn) => {
    const length = (width * 3.2 + 5) * (1 + turn / 120);
    const bend = step(from, angle + turn * 0.7, length / 2);
    const end = { ...step(from, angle + turn, length), width: width * 0.62 };
    const twig = [{ ...from, width: width * 0.85 }, { ...bend, width: width * 0.7 }, end];
    return [twig, ...twigs(end, angle + turn, end.width)];
  });
}

const withTwigs = (bronchi: string[]): Points[] =>
  bronchi.flatMap((line) => {
    const end = along(line, 1);
    return [line, ...twigs(end, end.angle, end.width)];
  });

const RING_GAPS = [
  ...rungs(section(TRACHEA, 0.05, 0.98), 16, 0.1),
  ...rungs(section(RIGHT_MAIN, 0.22, 0.7), 3, 0.1),
  ...rungs(section(LEFT_MAIN, 0.2, 1), 8, 0.1),
  ...Object.values(LOBAR_BRONCHI).flatMap((line) => rungs(section(line, 0.35, 0.95), 3, 0.1)),
];

export const esophagus = faded(
  "390,630",
  "380,740",
  tubes("smoothMuscle", { esophagus: ["393,613,24! 391,660,24 376,750,26"] }),
);

export const bronchialTree = [
  translucent(
    0.5,
    tubes("cartilage", {
      deepBronchi: [...LOWER_LOBE_BRONCHI.map(({ line }) => line), ...withTwigs(BASAL_BRONCHI)],
    }),
  ),
  LOWER_LOBE_BRONCHI.map(({ line, root, depth }) =>
    faded(root, depth, tubes("cartilage", { lobarBronchus: [line] }, { rim: 2.5, outline: 1 })),
  ),
  tubes(
    "cartilage",
    {
      trachea: [TRACHEA],
      mainBronchus: [RIGHT_MAIN, LEFT_MAIN],
      lobarBronchus: Object.values(LOBAR_BRONCHI),
      segmentalBronchus: withTwigs(SEGMENTAL_BRONCHI),
    },
    {
      rim: 2.5,
      outline: 1,
      inside: [
        strokes(RING_GAPS, TISSUES.lung.shade, { width: 3.4, opacity: 0.8 }),
        zone("bifurcation", oval(360, 826, 16)),
      ],
    },
  ),
];
