import {
  between,
  clipped,
  faded,
  lobules,
  oval,
  part,
  scalloped,
  stipple,
  strokes,
  TISSUES,
  translucent,
  tube,
  tubes,
  wash,
  zone,
} from "../kit";
import type { Area, Figure } from "../kit";
import { LOOSE_TISSUE, PERITONEUM } from "./tissues";

// What the median sections of both sexes share. They face left, at about 30 units to a centimetre.

const { cartilage, gut, muscle, skin, smoothMuscle } = TISSUES;

/** The thigh and buttock of the far side. */
export const farSide = faded(
  "360,630",
  "360,730",
  part(
    "thigh",
    "130,380! 112,520 112,640 124,750! 540,750! 556,640! 630,602 684,520 698,420 680,310 640,200!",
    "skin",
    {
      rim: 26,
      inside: strokes(["556,640 510,650 460,644"], skin.shade, { width: 4, blur: 3 }),
    },
  ),
);

/** The cut face: fat inside a band of skin. */
export const cutSurface = (outline: string, inside: Figure, underTheSkin: Figure = []): Figure =>
  part("fat", outline, LOOSE_TISSUE, {
    lift: 10,
    inside: [
      lobules(outline, LOOSE_TISSUE, { size: 15, opacity: 0.35 }),
      underTheSkin,
      strokes([outline], skin.shade, { width: 13 }),
      strokes([outline], skin.base, { width: 11 }),
      inside,
    ],
  });

const iliacVessels = translucent(0.3, [
  tubes("vein", { iliacVein: ["372,40,26 322,120,24 240,200,22 150,290,22"] }),
  tubes("artery", {
    iliacArtery: [
      "344,20,24 306,104,21 226,182,19 136,268,19",
      "316,86,16 350,126,14 410,146,12 470,146,10",
    ],
  }),
]);

export const peritonealCavity = (outline: Area, inside: Figure = []): Figure =>
  part("peritonealCavity", outline, PERITONEUM, {
    rim: 18,
    outline: 2,
    inside: [iliacVessels, inside],
  });

const VERTEBRAE = [
  "352,0! 368,38 378,78! 420,56 460,30! 444,0 436,-30!",
  "400,106! 468,142 532,192 576,256 595,320 594,370! 614,372! 622,310 606,232 562,148 516,90 476,48! 440,80",
  "593,377! 589,400! 606,405! 614,379!",
  "587,406! 578,424! 591,432! 603,411!",
  "574,429! 562,442! 571,451! 586,437!",
  "558,446! 544,460 550,464 566,455!",
];

const FUSED_DISCS = ["466,141 514,90", "530,190 562,150", "575,254 605,232", "595,318 622,312"];

export const spine = [
  part("sacralCanal", tube("468,-20,30 500,40,30 562,118,22 608,206,12 626,280,4"), "ligament", {
    rim: 5,
    outline: 1,
    inside: strokes(
      between("460,-20 494,44 558,122 604,208", "476,-20 508,38 568,116 624,270", 3),
      TISSUES.nerve.shade,
    ),
  }),
  part("sacralCrest", scalloped(tube("534,42,16 580,106,18 620,196,12 632,256,6"), 44, 5), "bone", {
    rim: 4,
  }),
  part("disc", "378,78! 384,96 400,106! 476,48! 460,30!", "cartilage", { rim: 6 }),
  VERTEBRAE.map((outline) =>
    part("vertebra", outline, "bone", {
      rim: 6,
      inside: stipple(outline, "bone", { size: 6, opacity: 0.7 }),
    }),
  ),
  strokes(FUSED_DISCS, cartilage.shade, { width: 3 }),
];

export const symphysis = part(
  "symphysis",
  "184,364 210,370 238,410 254,454 242,474 214,460 184,420 172,384",
  "cartilage",
  {
    rim: 9,
    inside: strokes(between("170,392 204,368", "226,470 256,446", 9), cartilage.shade, {
      width: 1,
      opacity: 0.5,
    }),
  },
);

export const abdominalMuscle = part(
  "rectusAbdominis",
  tube("124,-10,32 120,130,32 136,260,28 182,372,14"),
  "muscle",
  {
    rim: 6,
    inside: strokes(
      between("114,0 110,130 128,264 178,372", "134,0 130,130 144,256 186,370", 4),
      muscle.light,
      { width: 1 },
    ),
  },
);

export const cutMuscle = (name: string, area: Area): Figure =>
  part(name, area, "muscle", {
    rim: 4,
    outline: 1.2,
    inside: lobules(area, "muscle", { size: 6, opacity: 0.6 }),
  });

const RECTAL_WALL = `462,166! 512,206 552,262 566,310 568,356 554,410 512,456 476,486 468,520 476,600!
  450,600! 428,538 420,484 440,440 482,400 494,350 488,306 470,268 446,240 422,220!`;

/** The three notches are the transverse folds. */
const RECTAL_LUMEN = `456,174! 494,205 508,222 496,240! 520,238 544,270 556,312 556,340 528,352! 555,364
  544,405 505,448 466,478 453,520 467,604! 461,604! 442,534 434,486 449,447 491,405 504,352 504,320
  526,298! 496,300 478,262 453,232 429,212!`;

export const rectum = [
  part("levatorAni", tube("548,460,7 514,484,14 470,506,18"), "muscle", { rim: 4, outline: 1.2 }),
  cutMuscle("analSphincter", tube("476,522,20 482,542,24 486,558,20")),
  cutMuscle("analSphincter", tube("420,536,12 426,556,16 432,570,14")),
  part("rectum", RECTAL_WALL, "smoothMuscle", { rim: 4, lift: 5 }),
  part("rectum", RECTAL_LUMEN, "gut", {
    rim: 12,
    outline: 1,
    inside: strokes(
      [
        "444,476 442,500 446,524",
        "456,472 450,496 448,520",
        "496,240 484,246 470,246",
        "526,298 538,290 548,290",
        "528,352 516,352 506,346",
      ],
      gut.shade,
      { width: 1.6 },
    ),
  }),
  part("cutSigmoid", oval(442, 193, 34, 14, -53), "smoothMuscle", {
    inside: part(
      "sigmoidLumen",
      oval(442, 193, 26, 8, -53),
      { ...gut, light: gut.ink, base: gut.shade },
      { outline: 1 },
    ),
  }),
];

/** The fibrous body in front of the anus. It has no sharp border. */
export const perineum = (area: Area): Figure => [
  wash(area, smoothMuscle.light, { blur: 3 }),
  clipped(
    area,
    strokes(between("360,520 390,526 420,516", "360,590 390,594 420,584", 19), smoothMuscle.shade, {
      width: 0.8,
      opacity: 0.5,
      dash: "14 4 8 3",
    }),
  ),
  zone("perineum", area),
];

export const bladderWall = (outline: Area): Figure =>
  part("detrusor", outline, "smoothMuscle", {
    rim: 5,
    lift: 4,
    inside: stipple(outline, "smoothMuscle", { size: 5 }),
  });
