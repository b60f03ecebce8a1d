import { faded, highlight, oval, part, readPoints, strokes, TISSUES, tube, zone } from "../kit";
import { dusk, DUSK, foramen, inlay, ridge, serrated, TINTS } from "./bones";
import { crowns, rootFurrows } from "./teeth";
import type { Quadrant } from "./teeth";

const { frontalBone, maxilla, nasalBone, occipitalBone, parietalBone } = TINTS;
const { plainBone, sphenoidBone, temporalBone, zygomaticBone } = TINTS;

const VAULT = `94,978! 84,953 89,921 100,870 132,806 193,750 270,716 350,703 430,705 520,735 593,802 638,889 660,969 654,1026 635,1065 616,1081 580,1113 526,1132 462,1138 398,1110 353,1071 302,1081 232,1090! 142,1052!`;
const CORONAL_SUTURE = "347,694,13 321,764,13 286,841,13 248,911,13 235,930,13";
const LAMBDOID_SUTURE = "648,886,13 612,930,13 577,994,13 523,1055,13";
const ORBIT = "110,972 126,962 148,975 161,1014 158,1055 139,1071 120,1058 113,1030 115,998";

const UPPER_TEETH: Quadrant = {
  bite: "75,1238 129,1236 193,1230 251,1217",
  widths: [4.4, 5, 6.6, 6.4, 6.4, 10, 9, 8],
  rise: -35,
  slant: 8,
};
const LOWER_TEETH: Quadrant = {
  bite: "83,1233 129,1234 193,1227 252,1215",
  widths: [2.8, 3, 4.8, 6.4, 6.8, 10.4, 9.8, 9],
  rise: 31,
  slant: 10,
};

const skullBase = [
  part("mouth", "97,1206! 264,1167! 264,1238! 104,1257!", "hollow", { flat: "base" }),
  part("styloidProcess", tube("388,1103,19 380,1142,10 366,1183,4"), temporalBone, { rim: 4 }),
  part(
    "pterygoidProcess",
    "232,1078! 315,1084! 299,1116 292,1148 296,1180! 270,1186 238,1180!",
    sphenoidBone,
    {
      inside: dusk(oval(270, 1122, 58, 77), 0.45, 6),
    },
  ),
];

const temporalLines = [
  ridge("155,972 164,924 206,863 289,815 398,802 494,834 555,905 558,975 529,1033", 4),
  ridge("164,972 180,927 222,879 296,844 392,831 475,860 523,918 523,982 494,1026", 3),
];
const temporalFossa = dusk("168,982 190,937 238,937 257,1020 276,1110 174,1110", 0.3, 14);
const browRidge = ridge("91,946 116,943 142,956 155,975", 7);
const nuchalLine = ridge("635,1058 590,1068 539,1084", 5);

const vault = part("parietalBone", VAULT, parietalBone, {
  outline: 2,
  inside: [
    inlay(
      "occipitalBone",
      occipitalBone,
      serrated(LAMBDOID_SUTURE, 5),
      "430,1084! 430,1180! 705,1180! 705,886!",
    ),
    inlay("frontalBone", frontalBone, serrated(CORONAL_SUTURE, 4), "206,1020! 46,1020! 46,687!"),
    inlay(
      "sphenoidBone",
      sphenoidBone,
      serrated("174,991 200,975 216,943 235,924 296,918", 2),
      "321,1116! 164,1116!",
    ),
    strokes([VAULT], DUSK, { width: 44, opacity: 0.2, blur: 16 }),
    highlight(oval(456, 815, 96, 54, 20), { opacity: 0.45, blur: 22 }),
    highlight(oval(187, 822, 64, 32, -48), { opacity: 0.5, blur: 14 }),
    temporalLines,
    temporalFossa,
    browRidge,
    nuchalLine,
    zone("coronalSuture", tube(CORONAL_SUTURE)),
    zone("lambdoidSuture", tube(LAMBDOID_SUTURE)),
  ],
});

const TEMPORAL_OUTLINE = [
  serrated("273,1078 260,1046 254,994 273,946 321,914 385,911 440,937 472,982 484,1026", 1.6),
  serrated("491,1033 526,1052 516,1090 484,1129", 3),
  "465,1135 446,1154 427,1167 411,1154 403,1122! 385,1122 369,1110 363,1078! 321,1081",
].flatMap(readPoints);

const arterialGroove = strokes(
  ["388,1033 382,994 392,950", "382,994 363,962 356,937"],
  temporalBone.shade,
  { width: 2.5, opacity: 0.35, blur: 1.4 },
);
const supramastoidCrest = ridge("366,1052 411,1049 452,1033 478,1007", 7);
const mastoidProcess = [
  highlight(oval(433, 1119, 13, 29, 12), { opacity: 0.5, blur: 5 }),
  dusk(tube("411,1065,10 411,1097,13 404,1129,6"), 0.25, 3),
  dusk(tube("481,1090,6 465,1135,16"), 0.2, 5),
  zone("mastoidProcess", oval(430, 1135, 26, 29)),
];
const mastoidForamen = foramen(oval(491, 1084, 3, 3));

const temporal = part("temporalBone", TEMPORAL_OUTLINE, temporalBone, {
  rim: 9,
  lift: 3,
  inside: [
    dusk("251,1007 302,1026 366,1039 360,1110 251,1110", 0.3, 10),
    highlight(oval(385, 969, 54, 35), { blur: 14 }),
    arterialGroove,
    supramastoidCrest,
    mastoidProcess,
    mastoidForamen,
    part(
      "tympanicPart",
      "369,1081 379,1074 401,1071 409,1087 406,1110 395,1127 376,1121 366,1100",
      temporalBone,
      { rim: 5, outline: 1 },
    ),
    part("earCanal", oval(390, 1084, 13, 17, -15), "hollow", { rim: 9 }),
  ],
});

const face = [
  part(
    "maxilla",
    "104,978! 123,982! 148,1052! 206,1078! 241,1090! 251,1135 254,1174 249,1202! 193,1212 129,1215 83,1212! 89,1183 91,1161 78,1146! 96,1138 105,1116 99,1084 84,1058!",
    maxilla,
    {
      rim: 9,
      inside: [
        dusk("174,1129 212,1097 257,1084 257,1167 219,1161 187,1167", 0.34, 8),
        dusk(oval(142, 1126, 16, 26), 0.2, 8),
        ridge("174,1129 177,1154 184,1180", 7),
        rootFurrows(UPPER_TEETH),
        foramen(oval(131, 1097, 3, 5, 15)),
      ],
    },
  ),
  part(
    "nasalBone",
    "94,977! 106,978! 102,1014 88,1062! 75,1050 59,1046! 72,1023 88,998",
    nasalBone,
    { rim: 5 },
  ),
  part(
    "orbit",
    ORBIT,
    { ...frontalBone, ink: TISSUES.hollow.base },
    {
      inside: [
        inlay("maxilla", maxilla, "104,991! 174,1001! 174,1084! 104,1084!"),
        inlay("ethmoidBone", plainBone, "132,994! 174,998! 174,1039! 132,1046!"),
        inlay("lacrimalBone", plainBone, "121,994! 136,996! 140,1023 136,1049 123,1052 120,1023"),
        dusk(ORBIT, 0.36, 0),
        dusk(tube("116,966,22 148,988,32 158,1046,26"), 0.65, 6),
        dusk(tube("123,1014,5 124,1049,11"), 0.6, 1.5),
        zone("orbit", ORBIT),
      ],
    },
  ),
];

const MANDIBLE = `92,1250! 136,1252 200,1246 251,1231! 259,1212 257,1174 248,1132 248,1090! 267,1110 289,1138 312,1132 328,1106 329,1086 344,1076 360,1084 360,1106 353,1145 352,1199 350,1250 331,1282 296,1297 260,1308 193,1340 136,1359 107,1351 96,1327 104,1295 100,1273`;

const obliqueLine = ridge("260,1142 270,1199 260,1247 225,1276 180,1298", 7);
const massetericTuberosity = strokes(
  ["340,1238 324,1225", "334,1263 315,1241", "315,1279 302,1254", "292,1286 286,1266"],
  plainBone.shade,
  { width: 5, opacity: 0.4, blur: 3 },
);
const mentalForamen = foramen(oval(158, 1298, 5, 4));

const jaw = [
  part("jawJoint", oval(344, 1082, 24, 18), "cartilage", { outline: 1 }),
  part("mandible", MANDIBLE, "bone", {
    outline: 2,
    rim: 13,
    lift: 7,
    inside: [
      dusk(oval(305, 1202, 26, 51, 8), 0.15, 11),
      dusk(oval(257, 1103, 29, 19), 0.3, 6),
      rootFurrows(LOWER_TEETH),
      obliqueLine,
      highlight(oval(120, 1330, 13, 16), { opacity: 0.5, blur: 8 }),
      massetericTuberosity,
      mentalForamen,
    ],
  }),
  crowns(LOWER_TEETH),
  crowns(UPPER_TEETH),
];

const cheek = [
  faded(
    "353,1052",
    "388,1052",
    part(
      "zygomaticArch",
      "232,1062! 276,1062 321,1057 360,1047 398,1042! 398,1062! 372,1066 368,1081! 360,1069 344,1065 328,1072 316,1094 302,1094 286,1087 264,1094!",
      temporalBone,
      { rim: 6, lift: 6 },
    ),
  ),
  part(
    "zygomaticBone",
    "144,982! 155,983 166,977! 179,1001 185,1033 203,1057 241,1062! 244,1073 257,1079 267,1094! 235,1105 206,1124 184,1134 171,1130! 161,1110 148,1087 126,1070! 145,1063 155,1036 153,1007",
    zygomaticBone,
    {
      rim: 9,
      lift: 6,
      inside: [
        highlight(oval(180, 1084, 22, 19), { opacity: 0.5 }),
        foramen(oval(174, 1068, 2, 2)),
      ],
    },
  ),
  zone("jawJoint", oval(344, 1072, 10, 10)),
];

export const sideView = [skullBase, vault, temporal, face, jaw, cheek];
