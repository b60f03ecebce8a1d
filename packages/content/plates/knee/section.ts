import { faded, lobules, oval, part, stipple, strokes, TISSUES, tube, wash, zone } from "../kit";
import type { Area, Figure } from "../kit";
import { FIBROCARTILAGE, ligament, muscle } from "./tissues";

const { bone, fat, fluid, marrow, mucosa, skin } = TISSUES;

const LEG = `166,624! 164,724 158,810 136,874 125,938 142,1008 174,1084 198,1158 224,1234 242,1314!
  590,1314! 592,1234 580,1144 560,1054 550,974 558,884 580,764 596,624!`;

const FEMUR = `296,624! 292,744 283,824 268,874 251,922 257,967 285,1003 333,1021 384,1019 429,998
  451,959 445,920 420,894 404,859 398,774 402,624!`;

const TIBIA = `261,1073 300,1060 360,1056 420,1059 451,1069 454,1098 430,1134 400,1184 384,1244
  378,1314! 270,1314! 258,1248 241,1198 239,1160 250,1114`;

const PATELLA = "188,860 209,860 217,888 216,928 211,958 200,984 184,966 171,926 173,882";

const JOINT_CAVITY = `246,770 257,782 252,828 266,864 416,894 414,880 450,882 474,920 480,970 466,1008
  458,1074! 274,1064! 250,1018 212,974 214,864 228,836 233,794`;

const FAT_PAD =
  "204,984! 220,972 240,990 256,1012 272,1022 274,1056 256,1084 242,1116 228,1110 208,1044";

const fatty = (name: string, area: Area, size: number): Figure =>
  part(name, area, "fat", { rim: 8, outline: 1.2, inside: lobules(area, "fat", { size }) });

/** Joint fluid within its synovial lining. */
const synovial = (name: string, area: Area): Figure =>
  part(name, area, { ...fluid, ink: mucosa.shade }, { flat: "shade", outline: 2.2 });

/** Spongy bone in a shell of compact bone. */
const cutBone = (name: string, area: Area, shaft: Figure = []): Figure => [
  part(name, area, "bone", { outline: 4.6 }),
  part(
    name,
    area,
    { ...marrow, light: bone.base, base: marrow.light, ink: bone.light },
    {
      outline: 3,
      inside: [stipple(area, "marrow", { size: 8, opacity: 0.6 }), shaft],
    },
  ),
];

/** Towards the shaft the shell thickens, and marrow replaces the spongy bone. */
const shaft = (cavity: string, walls: string[]): Figure => [
  wash(tube(cavity), marrow.base, { blur: 12 }),
  walls.map((wall) => wash(tube(wall), bone.light)),
];

const skinAndFat = [
  part("skin", LEG, "skin", { outline: 8 }),
  part(
    "subcutaneousFat",
    LEG,
    { ...fat, ink: skin.base },
    {
      flat: "light",
      outline: 6,
      rim: 5,
      inside: [
        lobules(LEG, "fat", { size: 15, opacity: 0.25 }),
        zone("poplitealFossa", oval(533, 920, 14)),
      ],
    },
  ),
];

const muscles = [
  muscle("quadriceps", ["180,624! 182,704 190,784!", "220,624! 216,704 204,784!"], 5),
  muscle("quadriceps", ["222,624! 216,714 212,812!", "290,624! 282,708 252,756 222,814!"], 8),
  muscle(
    "bicepsFemoris",
    ["410,624! 420,714 466,786 506,844 524,860", "580,624! 568,734 551,808 542,844 533,859"],
    16,
    { rim: 12 },
  ),
  muscle(
    "soleus",
    ["466,1148! 432,1206 394,1240 384,1314!", "477,1114! 477,1174 474,1244 468,1314!"],
    9,
  ),
  muscle(
    "popliteus",
    ["460,1094! 432,1140 406,1184 393,1228!", "474,1082! 474,1140 440,1190 398,1228!"],
    4,
  ),
  muscle(
    "gastrocnemius",
    [
      "404,856! 452,870 486,910 494,974 482,1054 482,1134 480,1224 472,1314!",
      "400,810! 452,838 498,894 520,974 538,1058 563,1148 576,1234 574,1314!",
    ],
    9,
    { rim: 10 },
  ),
];

const joint = [
  synovial("jointCavity", JOINT_CAVITY),
  fatty("fatPad", FAT_PAD, 12),
  ligament(
    "jointCapsule",
    [
      "408,882! 446,884 472,920 478,970 464,1014 460,1054 450,1100!",
      "402,862! 452,870 486,912 493,972 480,1020 474,1060 458,1108!",
    ],
    2,
    { rim: 3 },
  ),
  [
    "266,864! 243,898 235,942 250,990 288,1024 340,1038 392,1034 441,1010 468,962 459,912 428,892!",
    "272,1062! 304,1045 360,1039 424,1043 456,1062!",
    "216,856! 231,874 234,906 230,942 216,970! 200,914",
  ].map((layer) =>
    part("cutCartilage", layer, "cartilage", { flat: "light", rim: 3, outline: 1.2 }),
  ),
  [
    "272,1014! 296,1031 326,1040! 300,1045 274,1056! 268,1034",
    "396,1037! 430,1021 458,996! 463,1026 456,1056! 428,1043",
  ].map((horn) => part("cutMeniscus", horn, FIBROCARTILAGE, { rim: 4, outline: 1.2 })),
];

const extensors = [
  synovial("infrapatellarBursa", "224,1108 236,1104 248,1108 240,1136 234,1152"),
  ligament(
    "quadricepsTendon",
    [
      "219,660! 196,734 177,808 159,874 157,928 175,1008 202,1088 222,1166 250,1220!",
      "222,660! 224,734 222,808 212,874 206,928 210,1010 224,1088 240,1154 266,1206!",
    ],
    6,
    {
      rim: 5,
      inside: zone("patellarLigament", "150,924! 270,924! 270,1224! 150,1224!"),
    },
  ),
  synovial("bursa", "153,878 153,908 153,940 159,976 146,964 137,934 141,902"),
];

const epiphysealLines = strokes(
  ["260,900 300,922 350,916 410,902", "254,1130 280,1100 350,1092 446,1096"],
  marrow.shade,
  { width: 2, opacity: 0.5 },
);

const bones = [
  cutBone(
    "cutFemur",
    FEMUR,
    shaft("348,614,80 346,724,76 344,794,50", [
      "296,614,40 292,744,30 283,824,12 264,874,0",
      "402,614,44 398,774,26 404,859,8 420,894,0",
    ]),
  ),
  cutBone(
    "cutTibia",
    TIBIA,
    shaft("324,1324,76 322,1264,70 322,1224,50", [
      "270,1324,44 258,1248,30 241,1198,14 239,1160,0",
      "378,1324,38 384,1244,26 400,1184,14 430,1134,0",
    ]),
  ),
  cutBone("patella", PATELLA),
  epiphysealLines,
];

export const sagittalSection = faded(
  "360,696",
  "360,666",
  faded("360,1234", "360,1270", [skinAndFat, muscles, joint, extensors, bones]),
);
