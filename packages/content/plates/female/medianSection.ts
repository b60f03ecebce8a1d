import {
  between,
  faded,
  lobules,
  merge,
  oval,
  part,
  placed,
  rungs,
  stipple,
  strokes,
  TISSUES,
  tube,
  tubes,
  wash,
  wavy,
  zone,
} from "../kit";
import {
  abdominalMuscle,
  bladderWall,
  cutMuscle,
  cutSurface,
  farSide,
  perineum,
  peritonealCavity,
  rectum,
  spine,
  symphysis,
} from "./pelvis";
import { infundibulum } from "./infundibulum";
import { ENDOMETRIUM, ERECTILE, OVARY } from "./tissues";

const { mucosa, smoothMuscle, urine } = TISSUES;

const BODY = `70,0! 62,130 74,260 94,350 104,420 132,492 172,538 204,550 236,540 280,546 330,562
  366,584 410,594 452,588 510,572 588,512 648,412 666,300 648,170 606,70 580,0!`;

const CAVITY = `146,-10! 142,130 158,250 192,322 240,350 330,364 400,330 446,366 456,404 470,410
  500,380 520,300 470,180 430,134 394,112 372,84 346,-10!`;

/** On the far wall of the pelvis, beyond the plane of the cut. */
const farAdnexa = [
  faded(
    "200,246",
    "160,236",
    tubes("ligament", { roundLigament: ["262,256,10 210,250,9 156,232,8"] }),
  ),
  faded(
    "350,140",
    "338,96",
    tubes("ligament", { suspensoryLigament: ["356,190,16 350,140,13 336,92,16"] }),
  ),
  tubes("ligament", { ovarianLigament: ["346,212,9 318,232,8 290,256,9"] }),
  part("farOvary", oval(358, 200, 32, 20, -48), OVARY, {
    rim: 8,
    lift: 5,
    inside: lobules(oval(358, 200, 34), OVARY, { size: 14, opacity: 0.3 }),
  }),
  tubes(
    "smoothMuscle",
    {
      farTube: ["268,250,10 282,208,11 310,170,15 342,148,17 364,153,15 372,168,14"],
    },
    { lift: 4 },
  ),
  placed({ x: 371, y: 165, scale: 0.52, rotate: 12 }, infundibulum),
];

const URETHRA = "304,440,16 304,470,9 298,510,8 284,558,9";

const bladder = [
  cutMuscle("urethralSphincter", oval(299, 502, 25, 16, 12)),
  bladderWall(
    merge(
      "204,332 246,326 300,338 344,366 356,408 334,448 306,466 272,436 240,384",
      tube("304,440,34 304,470,25 298,510,22 284,558,20!"),
    ),
  ),
  part(
    "bladder",
    merge("226,344 254,341 296,352 332,374 341,406 324,436 304,450 282,426 254,382", tube(URETHRA)),
    "urine",
    {
      rim: 8,
      outline: 1,
      inside: [
        strokes(
          ["262,360 290,366 318,384", "286,408 306,414 326,408"].map((fold) => wavy(fold, 1.5, 24)),
          urine.shade,
          { opacity: 0.6 },
        ),
        zone("urethra", "270,462! 330,462! 330,560! 270,560!"),
      ],
    },
  ),
];

const VAGINA = "406,388,36 384,440,22 354,500,19 332,566,22 324,586,26";

const vagina = [
  part(
    "vaginalWall",
    "376,356 410,322 444,332 454,366 436,404 404,454 374,512 350,592! 304,576! 334,494 362,432 372,392",
    "smoothMuscle",
    { rim: 4, lift: 4 },
  ),
  part(
    "vagina",
    merge("384,364 414,332 438,338 444,366 424,402 398,420 384,398", tube(VAGINA)),
    "mucosa",
    {
      rim: 7,
      outline: 1,
      inside: strokes(rungs(VAGINA, 16).slice(2), mucosa.shade, { width: 1.4 }),
    },
  ),
];

const uterus = part(
  "uterus",
  "222,270 236,238 274,226 324,238 368,268 398,308 420,342 430,366 421,378 414,378 408,388 394,384 378,358 354,338 312,328 262,320 232,300",
  "smoothMuscle",
  {
    rim: 9,
    lift: 6,
    outline: 1.8,
    inside: [
      strokes(
        between(
          "424,364 366,276 280,234 230,272 266,312 356,330 398,378",
          "418,368 358,290 286,256 254,272 280,294 358,318 404,376",
          3,
        ),
        smoothMuscle.shade,
        { width: 1.1, opacity: 0.5, dash: "30 6 16 5" },
      ),
      part(
        "uterineLining",
        tube("262,272,8 282,273,19 312,281,20 358,304,10 390,342,11 414,380,6"),
        ENDOMETRIUM,
        { outline: 0.8 },
      ),
      strokes(["268,272 310,280 358,304 390,342 414,380"], TISSUES.lumen.base, { width: 3 }),
    ],
  },
);

const CLITORIS = tube("252,496,3 228,488,13 206,498,16 204,524,13 211,544,15");

const labia = [
  part("labiumMajus", "160,510 176,570 220,616 282,634 340,618 378,580 300,520", "skin", {
    rim: 14,
    lift: 8,
  }),
  part("labiumMinus", "208,540 226,572 262,594 306,596 352,578 330,540 270,520", "mucosa", {
    rim: 9,
    lift: 5,
  }),
];

export const medianSection = faded("360,90", "360,20", [
  farSide,
  labia,
  cutSurface(BODY, [
    peritonealCavity(CAVITY, [farAdnexa, zone("rectouterinePouch", oval(468, 388, 16, 20))]),
    abdominalMuscle,
    spine,
    symphysis,
    perineum("402,506 412,546 418,582 392,584 366,570 380,538"),
    rectum,
    vagina,
    bladder,
    uterus,
  ]),
  wash(tube("337,552,17 331,570,19"), mucosa.base, { blur: 1.5 }),
  part("clitoralBody", CLITORIS, ERECTILE, {
    rim: 4,
    outline: 1.2,
    inside: [stipple(CLITORIS, ERECTILE, { size: 4 }), zone("clitoris", oval(210, 540, 14))],
  }),
]);
