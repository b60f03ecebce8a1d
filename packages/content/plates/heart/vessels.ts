import { clipped, part, section, tube, tubes, zone } from "../kit";

const AORTA =
  "416,496,86 376,440,88 318,392,84 294,324,82 304,246,78 346,192,72 408,186,68 456,228,62 470,310,60 468,440,58";

export const behindTheHeart = [
  tubes("artery", { descendingAorta: ["392,820,58 386,890,57 384,950,56!"] }),
  tubes("vein", { inferiorVenaCava: ["176,620,78 174,740,70 178,836,70!"] }),
  tubes("artery", {
    rightPulmonaryVeins: ["190,440,34 126,408,31 76,394,30!", "170,466,34 112,452,31 62,454,30!"],
    leftPulmonaryVeins: ["550,446,36 612,416,31 660,404,30!", "560,482,36 620,468,31 672,468,30!"],
  }),
  part("mediastinum", "214,300! 330,200! 440,200! 480,330! 480,520! 214,520!", "lumen", {
    outline: 0,
  }),
];

const pulmonaryArteries = tubes(
  "vein",
  {
    pulmonaryTrunk: ["352,430,84 372,364,80 404,322,72 424,306,62"],
    leftPulmonaryArtery: [
      "400,326,66 450,292,56 520,282,50 572,288,44",
      "560,284,34 600,270,28 636,250,26!",
      "560,288,38 604,302,33 644,320,31!",
    ],
    rightPulmonaryArtery: [
      "420,312,56 360,294,52 210,298,50 132,304,45",
      "144,300,34 106,286,28 72,266,26!",
      "144,304,38 102,318,33 64,334,31!",
    ],
  },
  { lift: 10 },
);

const aorta = tubes(
  "artery",
  {
    aorticArch: [AORTA],
    brachiocephalicTrunk: ["338,206,52 322,158,39 304,108,37"],
    rightSubclavianArtery: ["305,112,29 278,80,25 238,66,24!"],
    rightCarotidArtery: ["307,112,27 306,72,23 307,30,23!"],
    leftCarotidArtery: ["378,186,40 382,136,26 386,30,23!"],
    leftSubclavianArtery: ["416,192,42 436,142,29 460,94,26 506,68,25!"],
  },
  {
    lift: 10,
    rim: 13,
    inside: [
      zone("ascendingAorta", tube(section(AORTA, 0, 0.42))),
      zone("descendingAorta", tube(section(AORTA, 0.77, 1))),
    ],
  },
);

const superiorVenaCava = tubes(
  "vein",
  {
    superiorVenaCava: ["194,440,76 198,330,66 200,214,62"],
    brachiocephalicVeins: [
      "198,224,54 184,170,45 174,116,42!",
      "204,224,50 224,178,43 256,146,40!",
    ],
  },
  { lift: 10 },
);

export const greatVessels = [
  tubes("ligament", { ligamentumArteriosum: ["412,214,16 414,244,9 422,280,16"] }),
  pulmonaryArteries,
  aorta,
  // The aorta lies in front of the right pulmonary artery, but behind the trunk and the left one.
  clipped("366,200! 700,200! 700,480! 280,480! 300,372! 366,300!", pulmonaryArteries),
  superiorVenaCava,
];
