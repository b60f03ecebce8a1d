import {
  between,
  clipped,
  faded,
  oval,
  part,
  scalloped,
  strokes,
  TISSUES,
  tube,
  zone,
} from "../kit";
import type { Figure, Tones } from "../kit";
import { CEREBELLAR_CORTEX, folia } from "./cerebellum";
import { meandering, notched, relief } from "./cortex";

const INK = "#5e4a52";
const FRONTAL: Tones = { light: "#e0ecf7", base: "#bdd5ec", shade: "#84a3c6", ink: INK };
const PARIETAL: Tones = { light: "#fbe9c2", base: "#f5dba6", shade: "#c9a365", ink: INK };
const TEMPORAL: Tones = { light: "#dcebd2", base: "#c4dcb8", shade: "#86a882", ink: INK };
const OCCIPITAL: Tones = { light: "#eadff2", base: "#d6c2e4", shade: "#a085b8", ink: INK };

const HEMISPHERE = `176,334! 130,340 80,330 42,302 22,250 28,196 56,140 104,92 170,54 250,30 330,20
  400,22 470,36 540,68 600,116 645,176 680,240 699,305 692,360 655,394 600,406 548,410 490,424
  420,442 350,458 280,468 215,462 168,434 150,392 157,356`;

const CENTRAL_SULCUS = `400,18,12 394,48,12 374,74,12 376,104,12 354,130,12 338,160,12 337,192,12
  317,222,12 310,256,12`;
const LATERAL_SULCUS = `168,340,14 205,311,14 250,292,14 302,283,14 348,268,14 400,261,14 446,244,14`;

const FRONTAL_SULCI = [
  "340,16 334,46 316,72 316,102 298,126",
  "272,132 286,152 282,196 264,230 260,268",
  "316,90 280,80 246,94 208,92 178,114 142,122 116,150 86,168 72,206",
  "283,184 250,176 220,192 186,192 160,214 128,222 106,254",
  "214,306 218,270 208,232",
  "204,311 178,286 140,280",
  "160,214 174,234 170,254",
  "250,132 222,140 200,156 176,152",
  "222,140 214,124",
  "138,178 112,192 100,212",
  "246,26 254,46 284,52",
  "168,50 186,68 220,62",
  "100,90 122,100 146,90",
  "50,140 72,140 88,126",
  "18,232 44,232 66,246 82,240",
  "44,232 48,196",
  "36,304 60,284 92,286 112,276",
  "98,340 112,316 146,310",
  "246,94 256,112",
  "250,176 244,160",
  "240,214 238,246",
  "286,286 286,262",
];

const PARIETAL_SULCI = [
  "462,30 450,66 430,94 428,126 404,152 392,186 386,212 366,240",
  "418,140 452,138 484,124 520,136 552,140 580,168 612,196",
  "446,244 468,220 472,186",
  "450,180 472,186 490,196",
  "528,58 510,78 482,84",
  "510,78 520,104",
  "574,90 558,108 560,122",
  "520,256 540,226 542,190",
  "526,180 542,190 568,200",
  "484,124 490,154",
  "410,260 420,230 428,204",
  "594,222 574,234 568,254",
  "340,270 344,246",
  "420,40 416,60",
  "506,212 496,238",
];

const TEMPORAL_SULCI = [
  "184,392 212,364 254,344 296,340 336,322 384,318 426,300 470,294 502,276 520,256",
  "208,432 244,408 284,406 318,394 352,396",
  "366,372 402,374 440,356 480,358 516,340 556,346",
  "336,322 352,346",
  "254,344 264,372",
  "470,294 478,322",
  "284,472 300,446 336,434",
  "402,374 396,404 372,420",
  "452,440 450,410 480,392 510,392",
  "548,414 544,384 556,370",
  "530,300 556,290 574,300",
  "164,436 184,420",
  "384,318 380,296",
];

const OCCIPITAL_SULCI = [
  "622,138 612,162 600,172",
  "612,196 630,222 630,256",
  "674,222 654,232 630,230",
  "592,322 622,326 652,316 680,326",
  "600,272 618,284",
  "698,282 674,278 658,262",
  "586,372 618,362 648,368 670,390",
  "622,326 630,344",
];

const SULCI = [FRONTAL_SULCI, PARIETAL_SULCI, TEMPORAL_SULCI, OCCIPITAL_SULCI]
  .flat()
  .map(meandering);

const SURFACE = notched(HEMISPHERE, [...SULCI, CENTRAL_SULCUS]);

const lobe = (name: string, territory: string, tones: Tones): Figure =>
  clipped(territory, part(name, SURFACE, tones, { flat: "base", rim: 20 }));

const hemisphere = [
  part("hemisphere", SURFACE, "brain", { lift: 14, outline: 0 }),
  lobe("parietalLobe", "280,0! 720,0! 720,320! 280,320!", PARIETAL),
  lobe("frontalLobe", `400,0! ${CENTRAL_SULCUS} 306,300! 170,360! 0,360! 0,0!`, FRONTAL),
  lobe("temporalLobe", `140,366! ${LATERAL_SULCUS}! 520,256 620,262! 620,480! 140,480!`, TEMPORAL),
  lobe("occipitalLobe", "628,126! 612,162 590,260 548,414! 548,430! 720,430! 720,126!", OCCIPITAL),
  clipped(SURFACE, [relief(SULCI, INK), relief([CENTRAL_SULCUS, LATERAL_SULCUS], INK, 5.5)]),
  zone("centralSulcus", tube(CENTRAL_SULCUS)),
  zone("lateralSulcus", tube(LATERAL_SULCUS)),
];

const { whiteMatter } = TISSUES;

const brainstem = faded("440,584", "446,622", [
  part("brainstem", "388,490! 402,540 420,582 430,630! 476,630! 468,570 470,490!", "whiteMatter", {
    rim: 14,
    inside: [
      strokes(["402,510 416,552 434,590 442,630", "446,520 450,570 462,630"], whiteMatter.shade),
      part("brainstem", oval(426, 538, 9, 21, -16), "whiteMatter", { rim: 5, outline: 0.8 }),
    ],
  }),
  part("brainstem", "352,430! 350,468 366,500 398,516 440,508 480,480! 480,420!", "whiteMatter", {
    rim: 14,
    lift: 5,
    inside: strokes(
      between("348,462 400,462 460,436", "384,512 430,502 476,474", 7),
      whiteMatter.shade,
      { width: 1.1, opacity: 0.8 },
    ),
  }),
]);

const HORIZONTAL_FISSURE = "426,452 490,474 584,474 672,428";

const cerebellum = part(
  "cerebellum",
  scalloped(
    "440,420 428,456 444,496 484,528 544,542 604,526 646,488 662,440 648,390 560,380",
    15,
    2,
  ),
  CEREBELLAR_CORTEX,
  {
    rim: 20,
    lift: 8,
    inside: [
      folia([
        ...between("430,430 500,416 580,404 670,370", HORIZONTAL_FISSURE, 8),
        ...between("426,460 488,484 584,485 670,442", "430,500 484,536 556,546 630,520", 8),
      ]),
      strokes([HORIZONTAL_FISSURE], CEREBELLAR_CORTEX.ink, { width: 2.4 }),
    ],
  },
);

export const lateralView = [brainstem, cerebellum, hemisphere];
