import {
  between,
  faded,
  highlight,
  lobules,
  oval,
  paired,
  part,
  shift,
  strokes,
  symmetric,
  TISSUES,
  tube,
  wash,
  zone,
} from "../kit";

const { mucosa, muscle } = TISSUES;

const WALL = symmetric(
  `360,858 300,864 246,892 218,942 222,1000 254,1056 300,1098 330,1130 339,1170 340,1230 338,1274! 360,1276`,
);

const CAVITY = symmetric(
  `360,882 306,887 264,908 243,948 247,994 274,1040 316,1078 344,1110 351,1160 350,1230 348,1276! 360,1277`,
);

const TRIGONE = symmetric("360,1008 326,1005 294,998 288,1014 318,1048 342,1088 360,1116");

const FOLDS = [
  "366,898,0 336,903,6 308,902,6 276,918,0",
  "352,916,0 384,908,6 414,908,6 446,922,0",
  "366,930,0 338,922,7 310,930,6 284,930,0",
  "282,924,0 266,944,6 256,976,0",
  "378,928,0 406,926,6 432,940,7 462,944,0",
  "396,946,0 362,952,7 328,944,7 290,956,0",
  "292,944,0 278,968,6 276,992,5 270,1010,0",
  "346,966,0 320,966,6 294,982,0",
  "372,968,0 402,960,6 430,968,6 444,986,0",
  "324,986,0 354,982,6 384,986,6 416,982,0",
  "450,952,0 462,978,6 454,1010,5 436,1036,0",
  "264,1004,0 282,1032,5 310,1060,0",
  "430,1026,0 416,1052,5 396,1076,0",
];

export const pelvicFloor = paired([
  faded(
    "280,1190",
    "200,1190",
    part(
      "perinealMembrane",
      "196,1194! 270,1208 344,1214! 344,1228! 268,1222 196,1208!",
      "ligament",
      { rim: 4 },
    ),
  ),
  part("externalSphincter", oval(334, 1184, 21, 32), "muscle", {
    rim: 7,
    lift: 4,
    inside: lobules(oval(334, 1184, 21, 32), "muscle", { size: 7, opacity: 0.7 }),
  }),
]);

export const bladder = [
  part("detrusor", WALL, "smoothMuscle", {
    flat: "base",
    rim: 7,
    lift: 7,
    outline: 2,
    inside: paired(
      strokes(
        between(
          "360,864 300,870 250,896 224,944 228,998 259,1052 304,1093 334,1128 343,1180 343,1270",
          "360,877 304,882 260,904 238,947 242,995 270,1044 312,1082 341,1116 348,1180 347,1270",
          3,
        ),
        muscle.shade,
        { width: 1.3, opacity: 0.55, dash: "22 6 12 5" },
      ),
    ),
  }),
  part("bladder", CAVITY, "mucosa", {
    rim: 16,
    outline: 1.3,
    inside: [
      FOLDS.map((fold) => [
        wash(tube(shift(fold, 1, 3.5)), mucosa.shade, { opacity: 0.6, blur: 1 }),
        wash(tube(fold), mucosa.light, { opacity: 0.9 }),
      ]),
      part(
        "trigone",
        TRIGONE,
        { ...TISSUES.oxygenRich, ink: mucosa.shade },
        { rim: 5, lift: 2, outline: 0 },
      ),
      highlight(tube("312,1010,4 360,1016,7 408,1010,4"), { blur: 2, opacity: 0.5 }),
      paired(
        part("uretericOrifice", oval(303, 1012, 8, 3, 25), "lumen", { outline: 0.8, lift: 4 }),
      ),
      zone("bladderNeck", oval(360, 1112, 14)),
      zone("urethra", tube("360,1146,24 360,1280,24")),
      strokes(["360,1124 360,1270"], mucosa.light, { width: 3, opacity: 0.7 }),
    ],
  }),
];
