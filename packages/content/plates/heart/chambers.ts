import {
  between,
  faded,
  highlight,
  lobules,
  oval,
  part,
  readPoints,
  scalloped,
  shadow,
  strokes,
  TISSUES,
  tube,
  wash,
  zone,
} from "../kit";
import type { Area, Figure, Points, Tones } from "../kit";

const { artery, muscle, oxygenPoor, oxygenRich, vein } = TISSUES;

const CUT_WALL = `196,390 148,403 112,447 97,512 103,584 128,640 162,668! 174,710 204,758 254,802
  324,839 398,864 476,880! 530,892 584,897 626,870 652,804 661,724 651,638 626,570 598,538!
  609,498 606,452 574,409 522,395 474,414 455,452 456,484! 438,458 402,444! 340,470 281,494!
  277,468 267,430 238,399`;

const RIGHT_CAVITY = `196,402 156,414 124,452 110,512 116,580 142,632 182,654! 190,694 218,744
  250,774 268,779 269,766 262,744 271,738 283,758 300,794 324,814 334,806 326,774 311,732
  322,722 340,746 370,798 404,838 452,853 476,836 458,786 432,738 410,712 380,696 360,683
  365,674 386,675 388,660 368,602 362,540 372,484
  390,440 399,404 384,380 354,372 330,386 320,420 305,470 295,530 291,570 278,590! 269,540
  266,480 256,436 232,410`;

const LEFT_CAVITY = `388,566 372,536 368,490 398,456 432,466 451,496 453,526 464,554! 470,510
  467,462 482,424 522,408 566,420 594,458 596,502 574,540! 592,582 610,650 617,706 614,728 606,716
  594,688 582,690 584,722 602,768 613,806 604,856 580,878 552,862 534,820 529,770 520,720
  508,708 500,722 501,750 494,750 480,722 442,652 406,600`;

const CONUS_WALL = `284,540! 283,490 294,462 309,416 321,379 353,360 391,371 411,403 401,445
  383,488 374,540 376,580! 300,590!`;

function auricle(name: string, outline: string, creases: string[]): Figure {
  return part(name, scalloped(outline, 20, 4), "muscle", {
    rim: 11,
    lift: 8,
    inside: creases.map((crease) => wash(tube(crease), muscle.shade, { opacity: 0.6 })),
  });
}

export const auricles = [
  auricle(
    "rightAuricle",
    "216,420 230,384 260,362 294,358 311,372 301,396 294,428 278,462 250,460",
    [
      "304,392,4 286,394,3 268,406,0",
      "296,424,4 282,422,3 270,428,0",
      "272,356,4 266,374,3 254,390,0",
    ],
  ),
  auricle(
    "leftAuricle",
    "556,420 540,378 502,352 462,346 428,356 412,378 430,390 446,408 456,440 500,440",
    [
      "452,344,4 460,362,3 474,378,0",
      "496,348,4 498,366,3 508,384,0",
      "434,396,4 448,386,3 466,390,0",
    ],
  ),
];

function coronaryGroove(fat: string, vessels: Figure): Figure {
  return part("epicardialFat", fat, "fat", {
    rim: 4,
    inside: [lobules(fat, "fat", { size: 8 }), vessels],
  });
}

const FIBRES = [
  ...between(
    "592,560 622,660 627,780 608,866 574,885 500,866",
    "612,560 648,660 648,790 616,868 570,891 500,880",
    5,
  ),
  ...between("378,600 412,680 462,770 496,856", "394,596 438,664 492,752 548,864", 5),
  "178,680 210,750 290,812 380,850 470,866",
];

/** They grow out of the wall, so each is a notch in its cavity's outline. */
const PAPILLARY_MUSCLES = [
  "267,745,4 278,772,9 286,798,12",
  "318,730,7 344,780,18 366,830,24",
  "366,679,4 392,688,10 416,700,12",
  "510,716,7 515,760,13 518,800,13",
  "588,694,7 600,734,12 620,776,12",
];

export const wall = [
  coronaryGroove("124,630! 132,664 148,696 178,722! 190,660!", [
    part("rightCoronaryArtery", oval(152, 678, 7), "artery", {
      inside: wash(oval(152, 678, 4), artery.ink),
    }),
  ]),
  coronaryGroove("606,492! 624,520 636,556 642,606! 586,540!", [
    part("greatCardiacVein", oval(613, 528, 5), "vein", { outline: 1 }),
    part("circumflexBranch", oval(621, 546, 5), "artery", { outline: 1 }),
  ]),
  part("wall", CUT_WALL, "muscle", {
    flat: "base",
    rim: 8,
    lift: 10,
    outline: 2,
    inside: [
      strokes(FIBRES, muscle.light, { width: 1.2, opacity: 0.55 }),
      zone("myocardium", "600,590! 680,590! 680,800! 600,800!"),
      zone("septum", "356,570! 396,570! 540,820! 474,836!"),
      zone("apex", oval(588, 890, 20, 14, -20)),
      PAPILLARY_MUSCLES.map((line) => [
        wash(tube(line), muscle.light, { blur: 4 }),
        zone("papillaryMuscle", tube(line)),
      ]),
    ],
  }),
];

/** Muscle ridges on a cavity's far wall, each thinning out towards its end. */
function ridges(lines: Points[], width: number, tones: Tones): Figure {
  return lines.map(readPoints).map((line) => {
    const tapered = (scale: number, drop: number) =>
      tube(
        line.map(({ x, y }, index) => ({
          x,
          y: y + drop,
          width: scale * width * (1 - index / line.length),
        })),
      );
    return [
      wash(tapered(1.3, 2), tones.shade, { opacity: 0.45 }),
      wash(tapered(0.7, -1), tones.light, { opacity: 0.75 }),
    ];
  });
}

const opening = (name: string, area: Area, tones: Tones) =>
  part(name, area, { ...tones, light: tones.ink, base: tones.shade }, { outline: 1.2 });

export const leftHeart = part("leftVentricle", LEFT_CAVITY, oxygenRich, {
  rim: 20,
  inside: [
    zone("leftAtrium", "460,390! 620,390! 620,530! 464,554!"),
    zone("aorticRoot", "350,440! 458,440! 460,540! 380,572!"),
    wash(oval(392, 474, 58, 40, -25), artery.base, { blur: 10 }),
    ridges(
      [
        "536,850 548,812 544,768",
        "566,886 560,838 570,786 564,742",
        "598,880 580,846 562,822",
        "614,844 594,812 588,774",
      ],
      10,
      oxygenRich,
    ),
    highlight(oval(520, 470, 26, 34)),
    opening("pulmonaryVeinOpening", oval(568, 446, 8, 14, -34), artery),
    opening("pulmonaryVeinOpening", oval(582, 484, 8, 14, -6), artery),
  ],
});

const TERMINAL_CREST = "166,404 167,444 161,490 159,540 160,584 154,612";

export const rightHeart = [
  faded(
    "340,520",
    "340,566",
    part("wall", CONUS_WALL, "muscle", { flat: "base", rim: 5, lift: 10 }),
  ),
  part("rightVentricle", RIGHT_CAVITY, oxygenPoor, {
    rim: 20,
    inside: [
      zone("rightAtrium", "90,380! 276,380! 280,590! 182,654! 90,660!"),
      zone("pulmonaryRoot", "310,350! 420,350! 396,450! 310,424!"),
      wash(oval(364, 380, 50, 26, 18), vein.shade, { blur: 8 }),
      ridges(between("163,456 144,446 124,444", "156,584 138,590 116,600", 8), 8, oxygenPoor),
      strokes([TERMINAL_CREST], oxygenPoor.shade, { width: 8, opacity: 0.45 }),
      strokes([TERMINAL_CREST], oxygenPoor.light, { width: 4.5 }),
      ridges(between("194,712 208,704 226,704", "246,778 250,758 248,736", 4), 8, oxygenPoor),
      ridges(
        [
          "402,846 398,808 372,766",
          "444,862 426,826 402,802",
          "474,856 444,818 426,770",
          "482,816 452,794 430,754",
          "318,818 312,786 298,760",
        ],
        10,
        oxygenPoor,
      ),
      highlight(tube("336,490,20 326,570,28 340,650,20")),
      opening("superiorCavalOpening", oval(198, 422, 27, 11), vein),
      opening("inferiorCavalOpening", oval(166, 618, 23, 12, 32), vein),
      opening("coronarySinusOpening", oval(218, 592, 8, 6, -30), vein),
      shadow(oval(216, 514, 25, 33, 10), { blur: 3, opacity: 0.16 }),
      part(
        "ovalFossa",
        oval(217, 517, 19, 27, 10),
        { ...oxygenPoor, ink: oxygenPoor.light },
        { rim: 9, outline: 3 },
      ),
    ],
  }),
];
