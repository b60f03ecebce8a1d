import {
  along,
  between,
  faded,
  highlight,
  merge,
  oval,
  paired,
  part,
  readPoints,
  section,
  series,
  shadow,
  shift,
  step,
  strokes,
  TISSUES,
  tube,
  tubes,
  wash,
  zone,
} from "../kit";

const { gut, mucosa } = TISSUES;

const COLON = `180,1088,72 168,1020,70 163,930,66 158,850,64 168,790,62 214,788,60 268,832,60
  346,860,60 430,852,60 498,810,58 534,760,54 570,730,52 597,768,50 584,860,52 576,970,50
  566,1070,50 534,1144,48 484,1178,46 436,1166,46 396,1148,46 364,1166,46`;

const HAUSTRA = 40;

const RECTUM =
  "376,1154,42 352,1186,48 358,1218,60 360,1248,68 360,1284,42 360,1304,28 360,1320,28!";

/** Each section's start and end, as shares of the colon's length. */
const SECTIONS = {
  ascendingColon: [0.04, 0.19],
  transverseColon: [0.23, 0.53],
  descendingColon: [0.58, 0.8],
  sigmoidColon: [0.83, 0.98],
} as const;

/** The share of the colon's length at which a haustrum starts. No two are quite the same size. */
const creaseAt = (index: number) => (index + 0.16 * Math.sin(index * 2.2)) / HAUSTRA;

const haustra = series(HAUSTRA - 1, (_, index) =>
  along(COLON, (creaseAt(index) + creaseAt(index + 1)) / 2),
);
const core = section(COLON, 0, 1).map((spot) => ({ ...spot, width: (spot.width ?? 0) * 0.84 }));
const cecum = oval(182, 1092, 38, 36);

const wall = merge(
  cecum,
  tube(core),
  tube(RECTUM),
  ...haustra.map(({ x, y, width, angle }) => oval(x, y, 24, width / 2 + 2, angle)),
);

/** Each runs in from the edge and thins out before the tenia. */
const creases = merge(
  ...series(HAUSTRA - 1, (_, index) => along(COLON, creaseAt(index + 1))).flatMap((spot) =>
    [-1, 1].map((side) =>
      tube([
        { ...step(spot, spot.angle + side * 90, spot.width * 0.46), width: 2.6 },
        { ...step(spot, spot.angle + side * 84, spot.width * 0.26), width: 1.6 },
        { ...step(spot, spot.angle + side * 80, spot.width * 0.08), width: 0.3 },
      ]),
    ),
  ),
);

const freeTenia = tube([
  ...readPoints("198,1124,6 188,1108,6"),
  ...section(COLON, 0, 0.99).map((spot) => ({ ...spot, width: 6 })),
  ...readPoints("356,1184,0"),
]);

const RECTAL_LUMEN = `354,1196 378,1204 387,1244 378,1278 367,1298 365,1314 374,1328! 346,1328!
  355,1314 353,1298 342,1278 332,1244 334,1208`;

const TRANSVERSE_FOLDS = [
  "386,1214,7 370,1218,5 354,1216,0",
  "328,1232,7 348,1238,5 368,1235,0",
  "390,1254,7 372,1258,5 356,1256,0",
];

const PELVIC_FLOOR =
  "258,1240! 300,1266 336,1282 346,1300 344,1325 328,1324 324,1300 296,1280 254,1250!";

const pelvicFloor = paired(
  faded(
    "310,1280",
    "258,1244",
    part("pelvicFloor", PELVIC_FLOOR, "muscle", { rim: 4, outline: 1 }),
  ),
);

const openedRectum = part("rectum", RECTAL_LUMEN, "mucosa", {
  rim: 8,
  outline: 1.2,
  inside: [
    shadow(oval(354, 1196, 28, 12), { blur: 5, opacity: 0.5 }),
    TRANSVERSE_FOLDS.map((fold) => [
      wash(tube(shift(fold, 0, 3)), mucosa.shade),
      wash(tube(fold), mucosa.light),
    ]),
    strokes(between("348,1278 356,1302", "372,1278 364,1302", 5), mucosa.shade),
    shadow(oval(360, 1327, 10, 5), { blur: 2, opacity: 0.5 }),
    zone("anus", oval(360, 1323, 8, 5)),
  ],
});

export const largeIntestine = [
  tubes("gut", { appendix: ["196,1116,16 204,1144,14 210,1170,14 228,1188,13 250,1188,11"] }),
  pelvicFloor,
  part("colon", wall, "gut", {
    flat: "base",
    rim: 12,
    lift: 8,
    inside: [
      highlight(
        merge(
          ...haustra.map(({ x, y, width, angle }) => oval(x - 2, y - 3, 8, width * 0.33, angle)),
        ),
        { blur: 4, opacity: 0.3 },
      ),
      wash(creases, gut.ink, { blur: 3 }),
      wash(creases, gut.ink, { opacity: 0.8 }),
      wash(freeTenia, gut.ink, { blur: 3, opacity: 0.7 }),
      wash(freeTenia, gut.light),
      Object.entries(SECTIONS).map(([name, [from, to]]) =>
        zone(name, tube(section(COLON, from, to))),
      ),
      zone("cecum", cecum),
      zone("freeTenia", freeTenia),
    ],
  }),
  openedRectum,
];
