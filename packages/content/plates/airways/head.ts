import { between, faded, oval, part, shadow, strokes, TISSUES, tube, wash, zone } from "../kit";
import type { Figure, Tones } from "../kit";

const { mucosa, muscle } = TISSUES;

/** The head in profile, from the throat over the face and the crown to the nape. */
export const PROFILE = `300,584 293,548 286,522 260,510 215,508 172,502 153,476 156,444 143,422
  145,410 154,404! 141,396 142,380 148,357 132,350 114,340 114,320 139,282 158,244 154,208 166,145
  205,76 280,30 380,18 478,34 552,88 584,175 572,264 530,334 496,396 482,480 484,560`;

/** Darkest towards the light, as a hollow is. */
export const AIR_SPACE: Tones = {
  light: "#cf777d",
  base: "#d67f83",
  shade: "#93414c",
  ink: mucosa.ink,
};

const PASSAGES = `126,346! 130,324 152,290 176,256 198,238 236,234 268,240 280,268 300,284 332,289
  352,312 358,360 362,420 370,480 384,540 398,590 402,616! 332,616! 328,584 314,552 312,520 306,484
  250,470 196,452 176,424 154,406! 154,402! 176,384 200,350! 168,343 146,346 140,351!`;

/** Each grows out of the wall at its root, and hangs free over its meatus. */
const CONCHAE = [
  { root: "250,246", free: "247,260", outline: "222,254 244,246 266,254 276,272 258,272 238,267" },
  {
    root: "232,268",
    free: "230,286",
    outline: "194,274 216,264 252,274 284,294 260,302 224,299 200,294",
  },
  {
    root: "230,303",
    free: "229,319",
    outline: "174,316 198,302 244,304 274,312 291,325 262,332 216,333 188,329",
  },
];

const TONGUE = `178,408 196,392 232,378 272,380 300,400 314,432 315,462 307,482 288,484 250,482
  202,474! 200,450 205,432 188,422`;

const passages = part("pharynx", PASSAGES, AIR_SPACE, {
  rim: 11,
  inside: [
    zone("nasalCavity", "110,220! 290,220! 290,346! 110,356!"),
    zone("oralCavity", "140,356! 310,350! 310,480! 140,480!"),
    shadow(tube("186,338,8 240,338,12 286,334,6"), { blur: 3, opacity: 0.35 }),
    shadow(tube("160,406,14 200,392,34 270,374,26"), { blur: 6, opacity: 0.3 }),
    CONCHAE.map(({ root, free, outline }) =>
      faded(free, root, part("nasalConcha", outline, "mucosa", { rim: 4, lift: 6, outline: 1.2 })),
    ),
    wash(tube("308,312,3 318,304,6 329,312,7 332,334,2"), mucosa.light, { opacity: 0.8 }),
    wash(oval(317, 318, 4, 7, -20), mucosa.ink),
    part("palatineTonsil", oval(316, 412, 7, 13, -18), "mucosa", { rim: 4, outline: 0.8 }),
  ],
});

const LARYNGEAL_CARTILAGES = {
  thyroid: "303,516,6 305,542,10 315,570,6",
  cricoidArch: "322,586,8 325,596,9",
  cricoidLamina: "369,558,8 375,578,11 379,598,9",
  arytenoid: "362,522,4 364,540,8",
};

const larynx = [
  part(
    "laryngealLigaments",
    tube("299,496,9 305,522,13 309,552,10 320,582,10 329,612,8"),
    "ligament",
    { outline: 1 },
  ),
  part("larynx", "330,462! 346,488 362,508! 380,616! 332,616! 328,584 314,552 314,520", "mucosa", {
    rim: 7,
    outline: 1,
    inside: [
      wash(tube("316,542,2 336,539,8 356,543,2"), TISSUES.lumen.base),
      part("vocalFold", tube("312,549,6 336,550,10 360,551,8"), "ligament", {
        outline: 0.8,
        lift: 4,
      }),
    ],
  }),
  part(
    "laryngealWall",
    "358,510 367,512 376,548 385,590 386,616! 375,616! 366,580 356,546",
    "smoothMuscle",
    { rim: 3, outline: 1.2 },
  ),
  part("preEpiglotticFat", "304,486! 324,486! 313,526! 305,514!", "fat", { outline: 0.8 }),
  part("epiglottis", tube("311,532,4 320,502,9 331,474,12 334,456,10 331,442,5"), "cartilage", {
    rim: 3,
    outline: 1.2,
  }),
  Object.entries(LARYNGEAL_CARTILAGES).map(([name, line]) =>
    part(name, tube(line), "cartilage", { rim: 2, outline: 1 }),
  ),
];

const SOFT_PALATE = `246,342! 284,339 310,346 329,368 337,396 332,408 324,398 311,375 288,362
  246,359 214,365 194,375 178,386! 180,360`;

const palate = [
  part("softPalate", SOFT_PALATE, "smoothMuscle", { rim: 5, outline: 1.2 }),
  part(
    "hardPalate",
    "158,346! 200,342 250,341 284,344! 250,351 212,357 191,368 180,381! 163,378! 165,360",
    "bone",
    { rim: 4, outline: 1.2 },
  ),
  part("incisor", tube("175,360,3 166,383,12 163,407,4"), "tooth", { outline: 1 }),
];

const floorOfMouth = [
  part("geniohyoid", tube("190,480,10 240,488,17 294,490,9"), "muscle", { rim: 4, outline: 1 }),
  part("tongue", TONGUE, "muscle", {
    rim: 8,
    inside: [
      strokes(between("202,468 214,436 200,404", "202,470 240,440 262,390", 5), muscle.light, {
        opacity: 0.8,
      }),
      strokes(between("202,470 248,442 280,400", "202,472 256,476 302,470", 6), muscle.light, {
        opacity: 0.8,
      }),
      strokes(["186,420 179,408 196,392 232,378 272,380 300,400 314,432 315,462"], mucosa.base, {
        width: 11,
      }),
    ],
  }),
  part("mandible", "169,432 183,430 191,454 201,478 189,493 170,484 171,456", "bone", {
    rim: 5,
    outline: 1.2,
  }),
  part("incisor", tube("179,446,3 173,424,11 172,403,4"), "tooth", { outline: 1 }),
  part("hyoid", oval(298, 492, 6, 9, -20), "bone", { outline: 1.2 }),
];

const lips = ["142,384 150,390 156,403! 143,397", "156,405! 154,418 146,426 146,412"].map((lip) =>
  wash(lip, mucosa.shade, { opacity: 0.6, blur: 1 }),
);

/** Nose, mouth, pharynx and larynx, cut in the midline. The digestive tract starts with it too. */
export const noseAndThroat: Figure = [
  faded(
    "360,380",
    "350,290",
    part(
      "pharyngealWall",
      tube("346,300,10 359,340,14 365,420,14 373,480,14 387,540,13 400,590,10 403,612,6"),
      "smoothMuscle",
      { outline: 1.2 },
    ),
  ),
  lips,
  passages,
  palate,
  larynx,
  floorOfMouth,
];
