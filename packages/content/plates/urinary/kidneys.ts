import {
  between,
  highlight,
  lobules,
  oval,
  part,
  scalloped,
  series,
  step,
  stipple,
  strokes,
  TISSUES,
  translucent,
  tube,
  tubes,
  wash,
  zone,
} from "../kit";
import type { Figure, Point, Tones } from "../kit";

const { artery, kidney, membrane, vein } = TISSUES;

const CORTEX: Tones = { ...kidney, light: "#eab09c", base: "#dc9482", shade: "#b5655a" };
const MEDULLA: Tones = { light: "#b9575a", base: "#9d4148", shade: "#732a33", ink: "#732a33" };

export const adrenalGlands = [
  "166,152 190,112 226,76 244,92 254,140 250,190 216,180",
  "562,100 530,72 490,64 462,92 454,146 468,190 510,160",
].map((outline) =>
  part("adrenalGland", scalloped(outline, 17, 2.5), "gland", {
    rim: 9,
    inside: lobules(outline, "gland", { size: 10 }),
  }),
);

const CAPSULE_EDGE = "10,290! 50,270 92,268 132,250 180,250 240,236!";

export const rightKidney = part(
  "kidney",
  `164,146 110,150 62,190 32,256 21,332 30,404 62,455 112,477 160,466 190,428 195,388 183,356
  180,318 194,280 218,254 228,214 210,168`,
  "kidney",
  {
    rim: 28,
    lift: 8,
    outline: 2,
    inside: [
      stipple(oval(124, 310, 130, 180), "kidney", { size: 7, opacity: 0.22 }),
      strokes(["182,350 158,362 138,384", "188,292 166,284 148,268"], kidney.shade, {
        width: 4,
        blur: 3,
        opacity: 0.6,
      }),
      translucent(
        0.62,
        part("capsule", `${CAPSULE_EDGE} 240,130! 10,130!`, "membrane", { lift: 6 }),
      ),
      strokes([CAPSULE_EDGE], membrane.ink, { width: 6 }),
      strokes([CAPSULE_EDGE], membrane.base, { width: 3.6 }),
      highlight(tube("130,182,14 84,226,26 62,310,26 66,380,10")),
    ],
  },
);

export const rightUreter = tubes(
  "urine",
  {
    renalPelvis: ["160,326,40 192,346,36 212,380,23 223,420,17 229,456,15"],
    ureter: [
      "225,430,15 229,456,15 234,500,15 240,590,16 238,670,14 226,740,14 200,826,15 194,910,15 216,980,14 270,1010,13",
    ],
  },
  { lift: 5 },
);

/** The tip of each pyramid, the direction from there to its base, its size, and its calyx's root. */
const LOBES = [
  { x: 549, y: 190, angle: -146, length: 44, breadth: 44, root: { x: 570, y: 220 } },
  { x: 572, y: 178, angle: -96, length: 56, breadth: 58, root: { x: 572, y: 220 } },
  { x: 602, y: 200, angle: -50, length: 60, breadth: 54, root: { x: 574, y: 226 } },
  { x: 620, y: 246, angle: -22, length: 54, breadth: 52, root: { x: 590, y: 276 } },
  { x: 628, y: 290, angle: 4, length: 52, breadth: 52, root: { x: 590, y: 278 } },
  { x: 624, y: 340, angle: 32, length: 54, breadth: 52, root: { x: 584, y: 324 } },
  { x: 604, y: 370, angle: 74, length: 52, breadth: 54, root: { x: 586, y: 330 } },
  { x: 572, y: 368, angle: 122, length: 42, breadth: 40, root: { x: 586, y: 330 } },
];

type Lobe = (typeof LOBES)[number];

/** A spot in a lobe, as shares of its length from the tip and of its breadth from the axis. */
const within = (lobe: Lobe, outward: number, across: number): Point =>
  step(step(lobe, lobe.angle, outward * lobe.length), lobe.angle + 90, across * lobe.breadth);

/** The interlobar vessel, its arch over the pyramid's base, and the twigs into the cortex. */
function lobeVessels(lobe: Lobe, side: number, color: string): Figure {
  const at = (outward: number, across: number) => within(lobe, outward, across * side);
  const twigs = series(2, (share) => [
    at(1.07 - 0.08 * share, 0.13 + 0.27 * share),
    at(1.3 - 0.07 * share, 0.16 + 0.33 * share),
  ]);
  return [
    strokes([[lobe.root, at(0.1, 0.36), at(0.72, 0.6), at(0.99, 0.4), at(1.08, 0.06)]], color, {
      width: 2.2,
    }),
    strokes(twigs, color, { width: 1.2 }),
  ];
}

const LEFT_KIDNEY = `556,100 612,103 661,145 692,214 704,294 695,369 662,423 610,445 559,434 527,394
  522,352 532,321 532,278 520,237 500,212 489,171 509,123`;

const SINUS = `500,232 540,218 544,186 574,174 606,196 624,244 632,290 628,340 606,374 570,370 556,338 516,330`;

export const leftKidney = [
  part("cutCapsule", LEFT_KIDNEY, "kidney", { outline: 5.5, lift: 9 }),
  part(
    "cortex",
    LEFT_KIDNEY,
    { ...CORTEX, ink: membrane.base },
    {
      rim: 9,
      outline: 3.6,
      inside: [
        stipple(LEFT_KIDNEY, "kidney", { size: 6 }),
        part("sinus", SINUS, "membrane", {
          outline: 0.8,
          rim: 6,
          inside: lobules(SINUS, "membrane", { size: 9, opacity: 0.7 }),
        }),
        LOBES.map((lobe) => [
          lobeVessels(lobe, -1, vein.shade),
          lobeVessels(lobe, 1, artery.shade),
        ]),
      ],
    },
  ),
];

const minorCalyx = (lobe: Lobe): Point[] => [
  { ...lobe.root, width: 17 },
  { ...step(lobe, lobe.angle, -15), width: 13 },
  { ...step(lobe, lobe.angle, 3), width: 27 },
];

export const leftUreter = tubes(
  "urine",
  {
    renalPelvis: ["570,282,50 546,300,44 516,332,27 500,374,18 493,420,15"],
    calyx: [
      "562,290,40 570,252,23 572,220,21",
      "560,290,36 592,277,23",
      "562,286,38 578,310,26 586,332,22",
      ...LOBES.map(minorCalyx),
    ],
    ureter: [
      "498,386,15 493,420,15 489,466,15 482,570,16 483,664,14 495,740,14 520,826,15 526,910,15 504,980,14 450,1010,13",
    ],
  },
  { lift: 5 },
);

export const pyramids = LOBES.map((lobe) => {
  const at = (outward: number, across: number) => within(lobe, outward, across);
  const flank = (side: number) => [
    at(0.1, 0.14 * side),
    at(0.42, 0.32 * side),
    at(0.76, 0.49 * side),
    at(0.94, 0.33 * side),
  ];
  const rays = between([at(0.06, -0.06), at(1, -0.5)], [at(0.06, 0.06), at(1, 0.5)], 9);
  return part("medulla", [at(0, 0), ...flank(1), at(1, 0), ...flank(-1).reverse()], MEDULLA, {
    rim: 4,
    outline: 0.9,
    inside: [
      strokes(rays, CORTEX.light, { width: 0.9, opacity: 0.6 }),
      wash(oval(lobe.x, lobe.y, 15), CORTEX.light, { blur: 3, opacity: 0.85 }),
      zone("papilla", oval(lobe.x, lobe.y, 14)),
    ],
  });
});
