import {
  between,
  oval,
  part,
  readPoints,
  stipple,
  strokes,
  TISSUES,
  tube,
  tubes,
  wash,
  zone,
} from "../kit";

const { boneFar, brain, muscle, whiteMatter } = TISSUES;

const TEMPORAL_BONE = `258,-10! 290,-10! 300,60 326,126 384,160 450,158 510,142 570,140 640,166 730,196! 730,430! 660,424
  606,440 560,462 500,452 450,456 400,444 372,460 352,510 316,544 280,530 262,480 268,420 296,386 306,350
  290,280 272,250 274,190 268,100`;

/** Each air cell's centre and width. */
const AIR_CELLS = `312,402,19 334,388,15 356,392,18 376,400,11 292,422,16 314,426,21 338,412,20 362,416,18
  284,446,17 306,452,18 330,444,17 350,438,13 284,470,13 324,468,15 344,462,11 304,474,10
  322,246,14 342,252,11 338,228,17 362,240,18 376,256,10 360,214,15 340,206,10 318,222,9`;

const TEMPORAL_LOBE = `298,-10! 308,58 332,118 372,146 412,150 430,140! 456,148 508,133 556,128 574,120! 596,138
  642,157 730,186! 730,-10!`;
const WHITE_MATTER = `322,0! 328,44 344,54 372,30 400,24 398,52 374,78 352,96 360,114 394,126 418,110 418,72
  434,52 458,66 462,102 476,118 516,110 552,102 568,70 596,42 626,42 628,74 610,102 626,124 660,134 670,104
  694,80 730,90! 730,0!`;
const SULCI = [
  "316,84 352,72 382,46",
  "430,142 437,104 434,72",
  "574,122 588,86 610,60",
  "682,172 688,132 704,106",
];

const airCells = readPoints(AIR_CELLS).map(({ x, y, width = 0 }, index) =>
  part("airCell", oval(x, y, width * 0.58, width * 0.44, index * 67), "boneFar", {
    flat: "shade",
    outline: 0.6,
    inside: wash(oval(x + 2, y + 3, width / 2), boneFar.base),
  }),
);

const fibres = (first: string, last: string) =>
  strokes(between(first, last, 8), muscle.shade, { width: 1, opacity: 0.6 });

export const aboveTheBone = [
  part("dura", "280,0! 730,0! 730,220! 280,220!", "ligament", { flat: "base", outline: 0 }),
  part("temporalLobe", TEMPORAL_LOBE, "brain", {
    rim: 5,
    inside: [wash(WHITE_MATTER, whiteMatter.base, { blur: 1.5 }), strokes(SULCI, brain.ink)],
  }),
];

export const belowTheBone = [
  part("neck", "300,380! 730,380! 730,630! 300,630!", "backdrop", { flat: "base", outline: 0 }),
  tubes("vein", { internalJugularVein: ["476,430,58 488,486,42 494,550,42 492,640,46"] }),
  tubes("artery", { internalCarotidArtery: ["562,430,28 544,484,28 540,550,28 548,640,30"] }),
  part("palatineLevator", tube("584,440,16 622,500,34 690,610,42"), "muscle", {
    rim: 7,
    inside: fibres("578,444 608,508 672,620", "590,436 636,492 708,600"),
  }),
  part("sternocleidomastoid", "266,490! 356,490! 372,560 392,630! 280,630! 270,560", "muscle", {
    rim: 9,
    inside: fibres("274,490 278,560 290,630", "348,490 364,560 384,630"),
  }),
];

export const temporalBone = [
  part("styloidProcess", tube("424,430,34 434,476,17 458,556,5"), "bone", { rim: 4 }),
  part("temporalBone", TEMPORAL_BONE, "bone", {
    rim: 8,
    lift: 4,
    inside: [
      stipple(TEMPORAL_BONE, "bone", { size: 8 }),
      airCells,
      zone("mastoidProcess", oval(310, 504, 34)),
    ],
  }),
];
