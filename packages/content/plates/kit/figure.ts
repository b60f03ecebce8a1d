import { strokes, wash } from "./details";
import { paired } from "./groups";
import type { Tones } from "./palette";
import { part } from "./parts";
import type { Points } from "./points";
import { oval, symmetric, tube } from "./shapes";
import type { Figure } from "./svg";

/*
 * An adult in the anatomical position, at 7.4 units to the centimetre. Heights: crown 20, chin 192,
 * jugular notch 256, xiphoid 405, elbow 510, navel 545, symphysis 665, wrist 695, knee 965,
 * ankle 1270.
 */
const HEAD_AND_NECK = `360,20 334,24 313,40 303,68 303,98 305,122 310,150 318,171! 319,192 316,214
  301,232 270,247`;

const ARM = `238,258 211,271 194,297 187,331 184,362 176,400 171,445 168,482 158,515 152,555 148,605
  144,655 140,687 131,703 115,721 104,745 92,765 89,776 98,778 111,765 122,749! 119,778 113,810
  109,833 114,840 121,835 127,812 134,787! 132,820 130,846 136,852 142,846 146,820 150,789! 151,818
  151,840 157,845 162,839 164,815 165,785! 169,805 172,821 178,825 182,818 181,798 180,774 184,742
  183,714 182,695 191,660 207,612 221,565 227,528 230,500 236,455 241,410 246,366!`;

const FLANK_AND_LEG = `249,405 255,450 262,492 263,522 255,562 243,605 235,655 231,705 234,765 243,830
  256,890 263,935 265,970 263,1000 257,1045 259,1095 270,1160 283,1220 287,1250 284,1274`;

const INNER_LEG = `337,1264 333,1240 333,1195 340,1135 347,1080 344,1030 340,1000 344,965 345,925
  347,870 352,800 356,748 357,716 360,709`;

/** The body's outline round a right foot, given from the outer ankle to the inner. */
export const silhouette = (foot: string) =>
  symmetric([HEAD_AND_NECK, ARM, FLANK_AND_LEG, foot, INNER_LEG].join(" "));

const FOREFOOT = `285,1291 277,1311 268,1328 268,1337 275,1338! 278,1343 285,1342! 289,1347 296,1345!
  301,1350 309,1347! 317,1352 328,1349 334,1334 333,1310 335,1287`;

/** Skin folds and muscle borders, each thinning out towards both ends. */
export const creases = (lines: readonly Points[], { ink }: Tones, opacity = 0.5): Figure =>
  lines.map((line) => wash(tube(line), ink, { opacity }));

/** Soft relief, from centre lines with widths. */
export const relief = (hollows: Points[], swellings: Points[], tones: Tones): Figure => [
  hollows.map((line) => wash(tube(line), tones.shade, { opacity: 0.5, blur: 5 })),
  swellings.map((line) => wash(tube(line), tones.light, { opacity: 0.85, blur: 8 })),
];

export const ears = (tones: Tones): Figure =>
  paired(
    part("ear", "308,104 300,96 294,102 295,120 301,137 309,141", tones, {
      rim: 3,
      inside: creases(["303,106,0 299,104,2 300,120,2 305,130,0"], tones),
    }),
  );

const face = (tones: Tones): Figure => [
  paired([
    wash("316,166! 338,190 360,196! 360,210! 338,202", tones.shade, { opacity: 0.6, blur: 3 }),
    wash(oval(338, 104, 15, 8), tones.shade, { opacity: 0.45, blur: 3 }),
    wash(tube("352,104,4 352,122,5 348,136,5"), tones.shade, { opacity: 0.4, blur: 2 }),
    part("eye", "325,108! 331,103 340,103 347,109! 336,111", tones, {
      flat: "light",
      outline: 0.6,
      inside: wash(oval(336, 106, 4.8), tones.ink),
    }),
    creases(["323,108,0 331,103,2 340,103,2 347,109,0", "319,97,0 329,92,4 349,95,3"], tones, 0.9),
    creases(
      ["350,130,0 347,137,2 353,140,2.4 360,142,1", "341,159,0 352,158,2 360,159,2"],
      tones,
      0.7,
    ),
    wash("342,159! 354,153 360,155! 360,166! 350,164", tones.shade, { opacity: 0.6 }),
  ]),
  strokes(["313,160 324,177 344,191 360,194 376,191 396,177 407,160"], tones.ink, {
    width: 1.2,
    opacity: 0.7,
  }),
];

const HOLLOWS = [
  "322,222,2 312,244,14 284,250,3",
  "270,276,8 254,310,8 244,350,10",
  "252,366,8 276,394,12 316,398,12 350,386,3",
  "188,352,2 204,372,8 236,340,3",
  "240,380,12 228,450,12 206,505,8 192,524,10",
  "354,410,4 326,446,9 296,486,9 270,500,3",
  "304,470,3 304,540,11 318,610,3",
  "262,596,3 296,644,10 346,698,14",
  "282,670,2 322,770,12 336,860,8",
  "246,760,6 260,860,10 276,930,8",
  "280,950,4 286,986,10 298,1000,3",
  "332,945,4 326,984,10 312,1000,3",
  "326,1020,3 322,1110,10 320,1210,4",
  "190,580,2 174,640,7 164,684,3",
  "152,722,6 150,756,22",
];

const SWELLINGS = [
  "340,66,22 360,66,26",
  "322,128,12 330,134,14",
  "224,284,18 208,326,20",
  "322,316,44 294,346,44",
  "208,396,16 200,462,22",
  "176,540,20 164,620,10",
  "334,460,16 334,580,26",
  "278,700,30 286,800,44 300,890,24",
  "304,952,24 304,966,24",
  "290,1040,20 304,1200,10",
  "310,1290,14 302,1322,24",
];

const FOLDS = [
  "324,186,0 338,224,1.6 352,254,0",
  "352,254,0 356,260,2 360,261,2",
  "348,264,0 318,262,2.2 284,264,2 246,262,0",
  "240,334,0 244,352,2 246,368,2",
  "250,364,0 272,390,1.6 312,396,1.6 346,386,0",
  "176,506,0 194,513,1.6 216,514,0",
  "144,689,0 160,694,1.6 179,695,0",
  "158,702,0 149,728,1.6 126,746,0",
  "126,754,0 148,756,1.3 170,748,0",
  "140,768,0 160,764,1.3 180,764,0",
  "266,604,0 298,648,1.6 334,684,2 358,712,2.4",
  "286,950,0 290,974,1.5 305,983,1.8 320,974,1.5 324,950,0",
  "281,1324,0 275,1338,2",
  "290,1326,0 285,1342,2",
  "300,1327,0 296,1345,2",
  "312,1326,0 309,1347,2.4",
  "329,1258,0 328,1272,1.4 333,1282,0",
  "291,1266,0 292,1278,1.4 287,1288,0",
];

/** The figure from the front. `markings` lie on the skin, under its folds and the face. */
export const humanFigure = (tones: Tones, markings: Figure = []): Figure => [
  ears(tones),
  part("body", silhouette(FOREFOOT), tones, {
    flat: "base",
    rim: 13,
    inside: [
      paired(relief(HOLLOWS, SWELLINGS, tones)),
      relief(["360,280,3 360,390,9 360,530,5"], [], tones),
      markings,
      paired(creases(FOLDS, tones)),
      face(tones),
    ],
  }),
];
