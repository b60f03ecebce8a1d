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
} from "../female/pelvis";
import {
  faded,
  highlight,
  lobules,
  merge,
  oval,
  part,
  scalloped,
  strokes,
  TISSUES,
  tube,
  tubes,
  wash,
  wavy,
  zone,
} from "../kit";
import { penis } from "./penis";
import { DUCT, epididymis } from "./testis";

const { urine } = TISSUES;

const BODY = `70,0! 62,130 74,260 94,350 102,420 90,474 56,522 38,586 33,660 28,720 30,758 46,794 74,818
  90,818 92,796! 100,796! 106,816 124,810 145,772 149,724 146,664 150,622 161,602 170,618 166,670 164,740
  186,806 238,828 292,804 316,736 316,664 334,622 372,608 412,600 452,588 510,572 588,512 648,412
  666,300 648,170 606,70 580,0!`;

const CAVITY = `146,-10! 142,130 156,230 190,296 240,300 330,300 392,316 436,312 464,326 478,356 492,352
  520,300 470,180 430,134 394,112 372,84 346,-10!`;

const DEFERENT_DUCT = `266,782,10 290,764,9 288,700,10 254,630,10 196,540,10 158,440,10 152,360,10
  176,274,11 240,230,11 320,228,11 384,262,11 410,324,13 408,372,19 394,410,9`;

const URETHRA = `326,390,22 330,420,11 338,456,13 334,494,9 328,524,8 312,552,11 270,562,12
  220,556,10 170,555,10 136,574,10 120,612,10 115,664,10 112,724,10 106,764,14 96,794,6`;

const SEMINAL_VESICLE = scalloped(tube("400,410,12 428,380,28 448,342,32"), 15, 5);
const PROSTATE = "296,412 336,402 384,404 410,430 402,470 368,498 330,502 300,480 288,444";

/** Under the skin of the penis and the scrotum, smooth muscle takes the place of fat. */
const dartos = wash("10,500! 120,500 200,590 340,630! 340,860! 10,860!", TISSUES.skin.light, {
  blur: 12,
});

const cordVessels = faded("150,330", "164,280", [
  tubes("vein", {
    testicularVein: [wavy("232,680,7 222,616,7 182,540,7 146,440,6 140,360,6 160,276,6", 2, 40)],
  }),
  tubes("artery", {
    testicularArtery: [
      wavy("242,680,4 232,616,4 188,540,4 151,440,4 145,360,4 166,276,4", 1.5, 52),
    ],
  }),
]);

const testis = [
  part("testis", oval(227, 739, 44, 63, -12), "ligament", {
    rim: 12,
    lift: 4,
    inside: highlight(oval(212, 712, 12, 24)),
  }),
  epididymis("220,672,20 246,680,21 268,718,14 273,754,14 266,780,17", 4),
];

export const medianSection = faded("360,90", "360,20", [
  farSide,
  cutSurface(
    BODY,
    [
      peritonealCavity(CAVITY),
      spine,
      perineum("400,526 412,556 420,588 394,594 370,598 378,562"),
      rectum,
      zone("scrotum", oval(244, 820, 50, 12)),
      zone("foreskin", oval(90, 790, 60, 30)),
      zone("penis", oval(46, 600, 20, 50)),
      part("tunicaVaginalis", oval(232, 736, 56, 74, -12), "fluid", { outline: 0.8 }),
    ],
    dartos,
  ),
  cordVessels,
  faded(
    "326,96",
    "316,50",
    tubes("urine", { ureter: ["316,44,11 328,100,11 356,170,11 378,256,11 374,330,11"] }),
  ),
  tubes(DUCT, { deferentDuct: [DEFERENT_DUCT] }, { lift: 4 }),
  abdominalMuscle,
  testis,
  symphysis,
  part("seminalVesicle", SEMINAL_VESICLE, DUCT, {
    rim: 5,
    lift: 4,
    inside: lobules(SEMINAL_VESICLE, DUCT, { size: 12, opacity: 0.7 }),
  }),
  cutMuscle("urethralSphincter", tube("290,506,12 326,515,22 384,516,16")),
  penis,
  bladderWall("192,304 230,276 290,264 350,280 386,324 388,376 360,412 322,420 278,400 234,356"),
  part("prostate", PROSTATE, "gland", {
    rim: 9,
    lift: 4,
    inside: lobules(PROSTATE, "gland", { size: 9 }),
  }),
  tubes(DUCT, { ejaculatoryDuct: ["398,406,11 372,430,9 340,458,6"] }),
  tubes("gland", { bulbourethralDuct: ["362,520,4 340,546,3 306,558,3"] }),
  part("bulbourethralGland", scalloped(oval(364, 518, 10), 8, 2), "gland", {
    rim: 3,
    outline: 1.2,
  }),
  part(
    "bladder",
    merge(
      "214,308 240,290 290,280 342,294 371,330 372,372 350,396 324,404 286,386 248,348",
      tube(URETHRA),
    ),
    "urine",
    {
      rim: 7,
      outline: 1,
      inside: [
        strokes(
          ["250,310 290,302 334,314", "290,366 320,372 352,360"].map((fold) => wavy(fold, 1.5, 24)),
          urine.shade,
          { opacity: 0.6 },
        ),
        zone("urethra", "60,414! 360,414! 360,800! 60,800!"),
      ],
    },
  ),
]);
