import {
  along,
  between,
  faded,
  highlight,
  oval,
  paired,
  part,
  readPoints,
  series,
  shadow,
  strokes,
  TISSUES,
  translucent,
  tube,
  tubes,
  wash,
} from "../kit";
import type { Figure, Tones } from "../kit";

const { ligament, marrow, muscle } = TISSUES;

const CHEST_WALL =
  "222,650,14 180,680,18 132,742,20 92,836,21 66,950,22 54,1070,22 52,1170,20 58,1262,16";

const ribs = series(10, (share) => {
  const { x, y, angle } = along(CHEST_WALL, 0.01 + 0.98 * share);
  return part("rib", oval(x, y, 17, 10, angle), "bone", {
    outline: 1.3,
    inside: wash(oval(x, y, 11, 5, angle), marrow.base),
  });
});

export const chestWall = paired([
  part("intercostalMuscles", tube(CHEST_WALL), "muscle", { rim: 5, outline: 1.2 }),
  ribs,
]);

const RIGHT_SAC = `71,1222! 92,1166 130,1124 188,1098 250,1092 304,1100! 302,1030 306,960 310,900
  308,840 317,770 311,704 290,665 254,654 202,676 148,744 107,838 82,950 70,1060 68,1160`;

const LEFT_SAC = `649,1236! 628,1184 592,1144 544,1124 498,1120 452,1110! 470,1070 468,1024 448,984
  426,952 420,900 418,840 405,770 409,704 430,665 466,654 518,676 572,744 613,838 638,950 650,1060
  652,1170`;

const PLEURA: Tones = { light: "#d5cbec", base: "#b3a4d8", shade: "#8674b8", ink: "#5c4d8c" };

function pleuralSac(outline: string): Figure {
  const points = readPoints(outline).map((point) => ({ ...point, width: 5 }));
  return [
    part("pleuralCavity", outline, "fluid", { flat: "light", outline: 0 }),
    part("pleura", tube([...points, ...points.slice(0, 1)]), PLEURA, { outline: 0.8 }),
  ];
}

export const pleuralSacs = [RIGHT_SAC, LEFT_SAC].map(pleuralSac);

const DIAPHRAGM = `66,1262! 74,1200 110,1130 180,1094 260,1088 360,1102 460,1112 546,1120 610,1152
  646,1216 654,1268! 610,1250 540,1226 470,1224 424,1246 402,1310! 388,1310! 383,1248 364,1228
  345,1248 340,1310! 320,1310! 296,1242 250,1210 180,1210 112,1236`;

const CENTRAL_TENDON =
  "190,1090 360,1080 520,1120 486,1148 424,1150 366,1160 300,1150 230,1132 190,1100";

const FIBRES = [
  ...between("344,1150 338,1210 330,1270", "368,1156 358,1190 368,1226", 3),
  ...between("210,1112 120,1150 76,1250", "330,1140 326,1220 324,1296", 15),
  ...between("510,1134 604,1172 644,1256", "394,1146 398,1220 398,1290", 15),
];

const UNCUT_PLEURA =
  "520,1121! 574,1098 620,1070 652,1030! 655,1170 651,1238! 626,1187 590,1147 546,1127";

/** Left on over one lung's base, to show the pleura as a sheet. */
export const costalPleura = [
  translucent(
    0.85,
    part("pleura", UNCUT_PLEURA, PLEURA, {
      rim: 6,
      outline: 1,
      inside: strokes(
        between("570,1116 614,1094 646,1062", "622,1166 636,1158 648,1144", 4),
        PLEURA.light,
        { width: 3, blur: 1 },
      ),
    }),
  ),
  tubes(PLEURA, { rolledEdge: ["520,1121,5 574,1098,11 620,1070,11 650,1032,5"] }, { lift: 5 }),
];

const muscleSheet = part("diaphragm", DIAPHRAGM, "muscle", {
  rim: 12,
  inside: [
    strokes(FIBRES, muscle.shade, { opacity: 0.45 }),
    part("centralTendon", CENTRAL_TENDON, "ligament", {
      outline: 0,
      inside: strokes(
        between("210,1096 360,1110 510,1122", "220,1124 360,1154 496,1142", 7),
        ligament.shade,
        { width: 1, opacity: 0.4 },
      ),
    }),
    strokes([CENTRAL_TENDON], muscle.light, { width: 7, blur: 3 }),
    part("cavalOpening", oval(316, 1126, 17, 10, 8), "lumen", { outline: 1 }),
    part("esophagealHiatus", oval(378, 1190, 11, 17, 12), "lumen", { outline: 1 }),
    shadow(
      tube("80,1256,20 180,1214,30 290,1232,30 362,1240,40 460,1228,30 550,1230,30 650,1266,20"),
    ),
  ],
});

/** Its crura run on down the spine, out of the picture. */
export const diaphragm = faded("360,1256", "360,1306", muscleSheet);

/** The space that the heart and the great vessels have been taken from. */
export const mediastinum = faded(
  "360,800",
  "360,690",
  part("mediastinum", "296,680! 424,680! 440,940! 500,1030! 470,1130! 290,1120!", "backdrop", {
    flat: "shade",
    outline: 0,
    inside: highlight(oval(378, 1010, 52, 78, -20), { blur: 20, opacity: 0.45 }),
  }),
);
