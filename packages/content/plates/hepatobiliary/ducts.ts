import {
  along,
  clipped,
  highlight,
  rungs,
  section,
  series,
  step,
  strokes,
  TISSUES,
  translucent,
  tube,
  tubes,
  wash,
} from "../kit";
import { FRONT } from "./liver";

const { bile } = TISSUES;

const CYSTIC_DUCT = "236,352,22 256,364,16 264,394,14 282,424,13 302,452,13";

const INTRAHEPATIC_DUCTS = [
  "278,302,13 242,263,10 190,240,8 130,250,5 76,280,2",
  "246,268,9 236,210,7 210,160,4 176,120,1.5",
  "234,204,5 262,160,3 270,116,1",
  "196,242,6 160,204,4 142,160,1",
  "160,243,5 124,292,3 84,338,1",
  "122,252,3 92,232,2 66,226,1",
  "214,166,3 220,132,2 216,102,1",
  "364,283,12 398,234,9 450,196,7 520,176,4 590,142,1.5",
  "378,264,7 346,216,5 336,170,3 318,130,1",
  "346,216,4 312,204,2.5 290,184,1",
  "440,202,5 456,160,3 484,124,1",
  "490,184,3 520,194,2 546,188,1",
];

/** Seen through the liver. */
export const intrahepaticDucts = clipped(
  FRONT,
  translucent(0.55, tubes("bile", { intrahepaticDucts: INTRAHEPATIC_DUCTS }, { flat: "light" })),
);

export const biliaryTract = tubes(
  "bile",
  {
    gallbladder: ["244,355,18 218,360,36 184,392,60 142,446,82"],
    commonHepaticDuct: ["320,350,19 312,400,19 304,446,19"],
    bileDuct: ["304,446,20 298,510,21 292,600,20"],
    cysticDuct: [CYSTIC_DUCT],
    hepaticDucts: ["320,352,16 298,324,15 268,288,13", "320,352,16 346,316,14 374,264,12"],
  },
  {
    lift: 6,
    rim: 7,
    inside: [
      strokes(rungs(section(CYSTIC_DUCT, 0, 0.7), 7, 0.3), bile.shade, { opacity: 0.7 }),
      wash(tube("214,376,6 186,430,22 146,478,22 112,462,6"), bile.shade, {
        blur: 7,
        opacity: 0.6,
      }),
      highlight(tube("176,372,3 146,404,10 124,440,6"), { blur: 3, opacity: 0.5 }),
    ],
  },
);

const MAIN_DUCT =
  "630,534,3 570,576,7 490,622,10 410,650,12 350,682,13 296,732,13 244,751,13 204,755,12";

const sideBranches = series(18, (share, index) => {
  const root = along(MAIN_DUCT, 0.07 + 0.74 * share);
  const side = index % 2 === 0 ? 1 : -1;
  const length = 20 + 14 * share;
  return [
    { ...root, width: 4 },
    { ...step(root, root.angle + side * 142, length / 2), width: 3 },
    { ...step(root, root.angle + side * 120, length), width: 1 },
  ];
});

/** Laid bare from the front. The bile duct in truth runs through the back of the head. */
export const ductsInThePancreas = [
  strokes([MAIN_DUCT], TISSUES.gland.shade, { width: 26, blur: 5, opacity: 0.7 }),
  tubes(
    "bile",
    { bileDuct: ["294,570,20 288,640,19 268,698,17 234,736,14 204,750,12"] },
    { lift: 4 },
  ),
  tubes("membrane", {
    pancreaticDuct: [MAIN_DUCT],
    sideBranches,
    accessoryDuct: ["372,668,7 316,660,6 256,672,6 204,680,5"],
  }),
];
