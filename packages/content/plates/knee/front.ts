import {
  between,
  faded,
  highlight,
  oval,
  part,
  shadow,
  stipple,
  strokes,
  TISSUES,
  tube,
  wash,
  zone,
} from "../kit";
import type { Area } from "../kit";
import { ligament, meniscus, SINEW } from "./tissues";

const { bone, cartilage } = TISSUES;

const hollow = (area: Area, blur = 10) => wash(area, bone.shade, { opacity: 0.5, blur });

const FEMUR = `276,0! 266,52 240,106 206,150 180,194 183,232 184,280 200,322 240,338 286,330 312,300
  322,258 338,226 362,216 388,228 403,262 414,305 440,336 486,342 526,322 541,275 543,230 551,188
  536,152 520,128 488,102 458,52 446,0!`;

const FEMORAL_CARTILAGE = `252,112 272,90 308,98 356,122 396,118 428,116 452,142 474,190 510,228
  532,278 523,322 486,344 440,338 413,305 406,256 392,217 362,203 333,215 319,255 312,300 286,332
  240,340 201,322 191,275 204,226 232,176`;

const TIBIA = `182,344 178,388 190,426 230,462 270,512 290,580 296,670! 428,670! 436,582 460,514 504,462
  538,422 548,382 544,342 490,304 364,304 236,304`;

const FIBULA = `164,436 184,438 222,452 236,484 224,524 216,580 220,670! 174,670! 170,586 164,532 146,496 148,462`;

const TUBEROSITY = "308,496 346,486 386,496 380,538 352,572 320,540";

const tuberosityAndCrest = [
  hollow(tube("304,500,8 314,542,14 338,580,8"), 4),
  hollow(tube("392,500,10 382,546,16 360,586,12 362,670,8"), 5),
  highlight(TUBEROSITY, { opacity: 0.55, blur: 6 }),
  highlight(tube("350,560,14 348,610,9 350,670,7"), { opacity: 0.7, blur: 3 }),
  stipple(TUBEROSITY, "bone", { size: 7 }),
  zone("tibialTuberosity", oval(349, 536, 20)),
];

const lowerLeg = [
  part("interosseousMembrane", "210,570! 250,566 280,534! 304,670! 210,670!", SINEW, {
    outline: 1,
    rim: 8,
    inside: strokes(between("300,520 206,590", "300,630 206,700", 13), SINEW.shade, {
      opacity: 0.5,
    }),
  }),
  part("fibula", FIBULA, "bone", {
    outline: 2,
    rim: 16,
    inside: highlight(oval(180, 490, 14, 18), { opacity: 0.6 }),
  }),
  part("tibia", TIBIA, "bone", {
    outline: 2,
    rim: 22,
    lift: 8,
    inside: [
      hollow(tube("214,440,10 274,480,36 306,570,30 318,670,26")),
      hollow(tube("520,430,10 446,470,32 404,540,14"), 14),
      hollow(tube("190,404,3 260,420,7 360,412,12 460,424,7 540,404,3"), 5),
      highlight(oval(256, 438, 18, 12, 25), { opacity: 0.5, blur: 7 }),
      tuberosityAndCrest,
    ],
  }),
];

const plateau = [
  wash(oval(364, 306, 64, 30), TISSUES.hollow.base, { blur: 10 }),
  [oval(256, 338, 70, 34), oval(474, 342, 68, 34)].map((facet) =>
    part("tibialCartilage", facet, "cartilage", { rim: 8, outline: 1 }),
  ),
];

const posteriorHorns = [
  meniscus("posteriorHorn", ["240,296! 310,300 356,314!", "240,316! 310,318 356,326!"], 2),
  meniscus("posteriorHorn", ["480,296! 420,298 376,308!", "480,318! 424,318 376,320!"], 2),
  shadow(oval(364, 306, 60, 16), { opacity: 0.35 }),
];

const menisci = [
  ligament("transverseLigament", ["280,370! 350,380 440,376!", "280,381! 350,391 440,388!"], 2, {
    rim: 3,
    lift: 4,
    outline: 1.2,
  }),
  meniscus(
    "lateralMeniscus",
    [
      "196,300! 175,328 181,364 228,387 286,384 324,366 343,344",
      "214,304! 206,318 214,340 250,353 298,350 334,338",
    ],
    4,
    { lift: 6, rim: 9 },
  ),
  meniscus(
    "medialMeniscus",
    [
      "532,300! 552,332 543,370 496,392 440,391 400,381 374,368",
      "514,306! 522,322 512,346 474,358 424,362 378,360",
    ],
    4,
    { lift: 6, rim: 9 },
  ),
];

const cruciates = [
  ligament("posteriorCruciate", ["366,206! 353,256 346,306!", "424,240! 398,280 372,322!"], 6, {
    lift: 6,
  }),
  faded(
    "378,348",
    "383,366",
    ligament(
      "anteriorCruciate",
      ["300,250! 330,292 347,330 355,374!", "330,214! 358,262 385,310 412,360!"],
      6,
      { lift: 9 },
    ),
  ),
];

const femur = part("femur", FEMUR, "bone", {
  outline: 2,
  rim: 22,
  lift: 8,
  inside: [
    hollow(oval(362, 98, 44, 16, 8)),
    hollow(tube("236,130,6 208,190,18 190,240,8"), 6),
    hollow(tube("466,130,6 498,190,20 534,240,8"), 6),
  ],
});

const femoralCartilage = part("articularCartilage", FEMORAL_CARTILAGE, "cartilage", {
  rim: 18,
  inside: [
    wash(tube("358,116,40 362,160,34 362,206,30"), cartilage.shade, { opacity: 0.6, blur: 12 }),
    strokes(["212,222 262,226 318,238", "500,226 454,220 402,230"], cartilage.shade, {
      width: 5,
      opacity: 0.45,
      blur: 3,
    }),
    ["282,114,14 280,156,26 264,200,12", "420,134,10 430,164,18 444,198,10"].map((crest) =>
      highlight(tube(crest), { opacity: 0.7 }),
    ),
    [oval(246, 274, 22, 28, 15), oval(466, 276, 22, 30, -15)].map((dome) =>
      highlight(dome, { opacity: 0.7, blur: 10 }),
    ),
  ],
});

const collaterals = [
  faded(
    "180,214",
    "186,182",
    faded(
      "160,452",
      "162,480",
      ligament(
        "lateralCollateral",
        ["188,182! 161,250 149,340 147,420 150,480!", "212,188! 181,256 168,340 168,420 184,480!"],
        4,
        { lift: 4 },
      ),
    ),
  ),
  faded(
    "546,204",
    "540,168",
    faded(
      "466,482",
      "428,530",
      ligament(
        "medialCollateral",
        [
          "512,170! 538,240 544,330 524,400 464,458 398,528!",
          "542,168! 566,240 573,334 550,418 492,476 436,546!",
        ],
        6,
        { lift: 5 },
      ),
    ),
  ),
];

const patellarStump = [
  faded(
    "346,484",
    "346,514",
    ligament("cutLigament", ["298,446! 305,480 308,516!", "396,446! 389,480 386,516!"], 11, {
      lift: 6,
    }),
  ),
  part("cutLigament", oval(347, 446, 49, 9), SINEW, {
    flat: "light",
    inside: stipple(oval(347, 446, 49, 9), SINEW, { size: 5, opacity: 0.7 }),
  }),
];

export const frontView = faded(
  "360,52",
  "360,20",
  faded("360,592", "360,626", [
    part("intercondylarNotch", "300,200! 430,200! 430,320! 300,320!", "hollow"),
    lowerLeg,
    plateau,
    posteriorHorns,
    cruciates,
    menisci,
    femur,
    femoralCartilage,
    collaterals,
    patellarStump,
  ]),
);
