import { faded, TISSUES, tubes } from "../kit";
import type { Tones } from "../kit";

// The two great vessels are paler than the ones that cross in front of them.
const FAR_VEIN: Tones = { ...TISSUES.vein, light: "#c9dcf3", base: "#9bb8e0", shade: "#6686bb" };
const FAR_ARTERY: Tones = {
  ...TISSUES.artery,
  light: "#f9bdb3",
  base: "#e98b82",
  shade: "#bd5854",
};

export const greatVessels = [
  tubes(FAR_VEIN, {
    inferiorVenaCava: ["316,30,66! 312,300,66 304,640,64 308,940,62 326,1056,60"],
    commonIliacVeins: [
      "325,1050,52 322,1108,42 308,1168,40!",
      "328,1050,52 384,1104,42 476,1158,40!",
    ],
  }),
  tubes(
    FAR_ARTERY,
    {
      aorta: ["450,240,60 448,640,58 446,900,54 440,1010,52"],
      commonIliacArteries: [
        "440,1002,44 368,1074,35 268,1138,33!",
        "442,1004,42 488,1066,35 552,1134,33!",
      ],
    },
    { lift: 6 },
  ),
];

export const portalVein = tubes(
  "portalVein",
  {
    portalVein: ["380,660,42 358,540,44 346,440,44 344,366,42"],
    splenicVein: ["380,650,28 480,590,24 556,534,20 606,504,16 634,495,10 660,494,4"],
    portalBranches: ["344,368,32 300,346,28 256,290,24", "344,368,30 380,326,25 392,250,22"],
  },
  { lift: 6 },
);

export const celiacTrunk = faded(
  "448,504",
  "448,470",
  tubes("artery", { celiacTrunk: ["448,474,44 448,498,28 448,520,24"] }),
);

export const celiacBranches = tubes(
  "artery",
  {
    commonHepaticArtery: ["448,520,18 414,528,17 386,506,16"],
    hepaticArtery: ["387,508,16 381,460,15 378,390,14"],
    hepaticBranches: [
      "378,392,11 392,344,10 388,260,8",
      "378,392,11 350,368,10 300,364,9 272,336,8 240,290,7",
    ],
    gastroduodenalArtery: ["390,510,11 350,522,10 322,548,10 318,600,9"],
    leftGastricArtery: ["450,519,12 474,486,10 500,444,9!"],
    splenicArtery: ["448,520,17 476,534,16 504,524,16 524,496,15 556,494,15 578,472,14 610,474,13"],
    splenicBranches: [
      "608,474,9 624,456,7 634,436,5",
      "608,474,9 628,470,7 644,460,5",
      "608,474,8 630,482,7 650,480,5",
    ],
  },
  { lift: 5 },
);

export const cysticArtery = tubes("artery", {
  cysticArtery: [
    "266,331,5 242,333,4.5 212,352,4 184,392,3 150,428,2 136,462,1",
    "196,374,3 188,412,2 170,450,1",
    "176,402,2 146,410,1.5 122,436,1",
  ],
});

export const mesentericVessels = [
  tubes(
    "portalVein",
    { mesentericVein: ["382,714,34 380,800,32 374,890,28 360,968,22!"] },
    { lift: 6 },
  ),
  tubes(
    "artery",
    {
      mesentericArtery: ["429,704,23 423,760,23 416,860,22 396,966,17!"],
      jejunalArteries: ["417,846,10 462,884,9 524,898,8!", "411,892,10 452,926,9 508,944,8!"],
    },
    { lift: 6 },
  ),
];
