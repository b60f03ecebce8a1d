import {
  between,
  faded,
  merge,
  oval,
  part,
  shadow,
  strokes,
  TISSUES,
  tube,
  tubes,
  wash,
  wavy,
  zone,
} from "../kit";
import type { Tones } from "../kit";
import { cerebellarHemisphere, vermis } from "./cerebellum";
import { meandering, notched, relief } from "./cortex";

const { brain, fluid, whiteMatter } = TISSUES;
const FAR_CORTEX: Tones = { light: "#dfb2aa", base: "#d3a098", shade: "#a87070", ink: brain.ink };
const HYPOTHALAMUS: Tones = { light: "#f5d9c0", base: "#e8bd9c", shade: "#bf8d6c", ink: "#85594a" };

const HEMISPHERE = `262,384! 226,404 170,414 110,408 60,382 28,334 21,276 40,206 84,142 150,90 230,56
  320,40 410,42 490,62 560,102 618,162 662,230 694,300 698,354 670,392 620,392 560,366 500,350
  440,400! 380,370! 300,370!`;

const SULCI = [
  // The cingulate sulcus, which ends in its marginal branch.
  "214,368 164,364 124,334 114,286 136,236 180,200 232,176 290,162 350,160 404,160 444,138 462,100 474,52",
  // The parieto-occipital and the calcarine sulcus.
  "618,154 590,196 566,244 528,292",
  "478,320 528,292 566,304 606,300 644,318 682,316",
  "418,38 420,66 408,92",
  "340,160 334,120 342,84",
  "430,186 470,192 500,220 506,256",
  "470,192 498,164 508,130",
  "500,220 534,204 552,176",
  "548,88 540,116 556,142",
  "290,38 292,72 274,98",
  "300,124 262,132 226,126 194,146 160,152",
  "226,126 220,94",
  "164,76 180,98 176,116",
  "180,200 150,184 122,186",
  "92,128 116,142 130,128",
  "96,176 86,216 66,244 70,280",
  "118,268 92,256",
  "18,304 48,308 76,324 92,354",
  "62,388 76,370",
  "112,380 150,392 190,390",
  "376,66 378,104 396,126",
  "662,220 634,232 618,262",
  "606,300 592,272",
  "688,276 658,280",
  "556,334 596,342 630,358 664,354",
].map(meandering);

const TEMPORAL_SULCI = ["204,494 240,480 290,488 350,474", "190,436 218,436 234,456"].map(
  meandering,
);

const temporalLobe = part(
  "farTemporalLobe",
  notched(
    "230,380 202,416 200,462 232,498 290,512 360,500 440,470 470,380 360,340",
    TEMPORAL_SULCI,
  ),
  FAR_CORTEX,
  {
    rim: 18,
    inside: [
      relief(TEMPORAL_SULCI, brain.ink, 2.4),
      shadow(oval(340, 396, 34, 24), { opacity: 0.35 }),
    ],
  },
);

const hemisphere = part("cerebrum", notched(HEMISPHERE, SULCI), "brain", {
  rim: 16,
  lift: 10,
  inside: [
    relief(SULCI, brain.ink),
    shadow("400,290 470,296 484,330 450,400 380,400", { opacity: 0.45 }),
  ],
});

const CORPUS_CALLOSUM = `268,340! 226,338 186,330 163,302 174,264 216,232 272,213 334,207 396,214 444,230
  468,260 460,288 434,292 414,272 388,248 334,236 278,241 232,258 204,284 206,308 232,324`;

const corpusCallosum = part("corpusCallosum", CORPUS_CALLOSUM, "whiteMatter", { rim: 6, lift: 8 });

const lateralVentricle = part(
  "lateralVentricle",
  "190,290 230,240 330,220 400,250 320,300 284,334 262,336 220,326",
  "fluid",
  {
    flat: "base",
    inside: strokes(["232,324 204,300 232,258 278,241 334,236"], fluid.shade, {
      width: 22,
      blur: 6,
    }),
  },
);

const fornix = tubes("whiteMatter", {
  fornix: ["410,264,8 376,250,13 336,256,15 304,278,15 290,310,13 294,338,10 308,364,8"],
});

const diencephalon = [
  part(
    "hypothalamus",
    "280,334! 306,330 334,344 362,350! 342,378 312,388 290,412! 284,390 272,380!",
    HYPOTHALAMUS,
    { rim: 7, outline: 1.2 },
  ),
  part(
    "thalamus",
    "306,306 322,280 356,268 390,276 406,300 398,326 366,340 328,332",
    "greyMatter",
    {
      rim: 12,
      outline: 1.2,
      inside: part("thalamus", oval(342, 308, 10, 7, -10), "greyMatter", {
        flat: "light",
        outline: 0.7,
      }),
    },
  ),
  tubes("thyroid", {
    choroidPlexus: [wavy("304,296,5 322,274,6 356,263,6 392,271,6 412,292,5", 1.8, 10)],
  }),
  part("pinealGland", "404,322! 420,311 440,311 453,322 440,333 420,331", "gland", {
    rim: 5,
    lift: 3,
  }),
  part("posteriorCommissure", tube("406,326,4 409,333,5 411,342,6"), "whiteMatter", { outline: 1 }),
  part("laminaTerminalis", tube("262,338,3 277,341,4 277,360,3.5 272,384,4"), "whiteMatter", {
    outline: 1,
  }),
  part("anteriorCommissure", oval(279, 336, 6, 8), "whiteMatter", { outline: 1.1 }),
  part("mammillaryBody", oval(329, 386, 10), "whiteMatter", { rim: 4, outline: 1.2 }),
  part("opticChiasm", oval(268, 390, 15, 9, 35), "nerve", { rim: 4, outline: 1.2 }),
];

const pituitaryGland = part(
  "pituitaryGland",
  "283,384! 283,416 274,431 256,435 248,450 258,465 280,468 297,458 298,442 292,424 297,406 310,389!",
  "gland",
  {
    rim: 6,
    lift: 5,
    inside: [
      wash("286,426! 280,446 284,470! 306,460! 304,426!", TISSUES.gland.shade, { opacity: 0.45 }),
      strokes(["286,426 280,446 284,470"], TISSUES.gland.ink, { width: 1 }),
    ],
  },
);

const BRAINSTEM = `338,376! 356,348 380,340 398,344 410,366 426,404 440,450 454,500 470,546 480,600 492,660
  500,716! 454,716! 444,660 430,604 408,556 394,514! 364,502 342,472 340,436 360,410! 356,390`;

const brainstem = part("cutBrainstem", BRAINSTEM, "whiteMatter", {
  rim: 9,
  lift: 6,
  inside: [
    wash("320,330! 420,330! 430,400! 360,410! 320,400!", brain.base, { opacity: 0.35, blur: 3 }),
    wash("394,514! 456,498! 484,596! 428,608!", brain.base, { opacity: 0.35, blur: 3 }),
    wash(oval(378, 460, 32, 48, -18), whiteMatter.shade, { opacity: 0.35, blur: 3 }),
    strokes(between("364,416 350,456 384,506", "386,414 408,456 414,504", 6), whiteMatter.shade, {
      dash: "9 4",
      width: 1.3,
    }),
    strokes(["410,516 424,560 442,604 462,716"], whiteMatter.shade, { width: 1, opacity: 0.7 }),
    strokes(["467,538 461,570 468,650 477,716"], fluid.shade, { width: 1.2, opacity: 0.7 }),
    zone("midbrain", "320,330! 420,330! 430,400! 340,410!"),
    zone("pons", oval(380, 460, 40, 48)),
    zone("medullaOblongata", tube("426,530,70 450,590,60")),
    zone("spinalCord", tube("464,650,50 478,716,50")),
  ],
});

const THIRD_VENTRICLE = "282,330! 296,280 340,254 400,258 420,292 410,322 408,346 340,374";
const AQUEDUCT_AND_FOURTH_VENTRICLE = `390,342! 408,326! 428,372 450,404 500,446! 484,486 478,516
  470,548! 430,500! 400,400!`;

const midlineVentricles = part(
  "ventricles",
  merge(THIRD_VENTRICLE, AQUEDUCT_AND_FOURTH_VENTRICLE),
  "fluid",
  {
    flat: "base",
    rim: 6,
    outline: 1.1,
    inside: zone("fourthVentricle", oval(464, 456, 40, 60)),
  },
);

const tectum = part(
  "tectum",
  "406,338! 424,338 436,350 435,364! 445,374 443,390! 462,414 496,442! 492,447! 456,420 432,392 418,364",
  "whiteMatter",
  { rim: 4, outline: 1.2 },
);

export const medianSection = [
  temporalLobe,
  cerebellarHemisphere,
  hemisphere,
  lateralVentricle,
  pituitaryGland,
  midlineVentricles,
  vermis,
  diencephalon,
  faded("484,434", "497,445", tectum),
  faded("294,330", "302,354", fornix),
  corpusCallosum,
  faded("470,686", "474,714", brainstem),
];
