import {
  between,
  faded,
  highlight,
  lobules,
  oval,
  part,
  scalloped,
  series,
  along,
  step,
  strokes,
  TISSUES,
  tube,
  wash,
  zone,
} from "../kit";
import type { Tones } from "../kit";

const { muscle, skin } = TISSUES;
const CANAL_SKIN: Tones = { light: "#d6a07e", base: "#dba888", shade: "#96603f", ink: skin.ink };
const WAX: Tones = { light: "#e8ae3c", base: "#c9831f", shade: "#8f5514", ink: "#6b3f12" };

const SUBCUTIS = "176,0! 280,0! 310,260! 310,620! 190,620! 176,480 170,300";

export const softTissue = [
  part("subcutis", SUBCUTIS, "fat", { outline: 0, inside: lobules(SUBCUTIS, "fat", { size: 13 }) }),
  part("temporalMuscle", "208,0! 262,0! 276,120 272,214 250,226 224,160", "muscle", {
    rim: 8,
    inside: strokes(between("214,0 228,150 254,224", "256,0 268,130 266,220", 7), muscle.shade, {
      width: 1,
      opacity: 0.6,
    }),
  }),
  part("scalp", tube("176,-10,13 174,120,13 170,260,13 172,440,13 190,630,13"), "skin", { rim: 3 }),
];

const CANAL_ROOF = "166,288 200,290 250,282 310,278 370,282 416,281";
const CANAL_FLOOR = "464,376 430,374 380,358 320,350 260,356 206,370 156,376";
const CANAL = `${CANAL_ROOF}! 450,320 ${CANAL_FLOOR} 120,330`;

const hairs = series(7, (share) => {
  const [above, below] = [
    along(CANAL_ROOF, 0.12 + 0.22 * share),
    along(CANAL_FLOOR, 0.78 + 0.14 * share),
  ];
  return [
    [above, step(above, 116, 12)],
    [below, step(below, -116, 12)],
  ];
}).flat();

export const canalWall = [
  [
    "184,268,9 216,269,12 262,260,9",
    "186,392,10 220,386,13 246,378,11",
    "258,376,11 296,370,10",
  ].map((plate) => part("canalCartilage", tube(plate), "cartilage", { rim: 3, outline: 1.1 })),
  part(
    "canalSkin",
    "174,276! 204,280 250,272 310,272 370,278 416,278! 464,379! 430,378 380,362 320,356 260,366 206,380 174,388!",
    "skin",
    { outline: 1 },
  ),
];

export const earCanal = faded("176,330", "136,330", [
  part("earCanal", CANAL, CANAL_SKIN, {
    rim: 15,
    outline: 1.1,
    inside: [
      strokes(hairs, skin.ink, { width: 0.9 }),
      part("earwax", scalloped("222,368 232,350 250,339 270,341 286,356 256,368", 13, 2.5), WAX, {
        rim: 5,
        outline: 1,
      }),
    ],
  }),
]);

const AURICLE = `178,200! 164,146 132,104 88,90 46,110 20,160 14,224 26,294 48,360 70,416 82,470 108,508 146,510
  172,476 180,420! 180,300`;
const CONCHA = `196,290! 172,280 156,240 130,234 102,252 88,290 92,336 108,360 128,366 138,392
  152,402 164,384 196,372!`;

/** A fold of the auricle: lit along its crest, with a furrow beside it. */
const ridge = (crest: string) => highlight(tube(crest), { opacity: 0.5, blur: 3 });
const furrow = (course: string) => wash(tube(course), skin.shade, { opacity: 0.9, blur: 4 });

const HELIX = `104,290,7 138,272,16 163,240,22 163,184,26 141,129,28 92,100,30 47,122,30 26,176,29
  25,240,27 41,316,24 64,384,20 82,440,16`;

const helix = faded(
  "60,350",
  "74,424",
  part("auricle", tube(HELIX), "skin", { rim: 6, outline: 0.8, lift: 4 }),
);

export const auricle = part("auricle", AURICLE, "skin", {
  rim: 10,
  lift: 5,
  inside: [
    furrow("150,206,12 132,156,18 96,126,18 64,146,22 48,196,20 50,270,16 68,346,11 88,400,3"),
    furrow("132,180,30 112,198,24 90,222,3"),
    part("auricle", CONCHA, CANAL_SKIN, { rim: 14, outline: 0.7 }),
    helix,
    ridge("76,160,6 72,210,13 68,280,13 76,340,11 98,372,9 122,380,10"),
    ridge("76,262,6 102,234,9 138,220,4"),
    highlight(oval(124, 460, 22, 26)),
    zone("earlobe", oval(128, 468, 40)),
  ],
});
