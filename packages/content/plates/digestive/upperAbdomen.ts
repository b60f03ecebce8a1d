import {
  between,
  highlight,
  lobules,
  merge,
  oval,
  part,
  scalloped,
  shadow,
  stipple,
  strokes,
  TISSUES,
  tube,
  tubes,
  wash,
  zone,
} from "../kit";
import { JEJUNUM } from "./smallIntestine";

const { smoothMuscle } = TISSUES;

const ESOPHAGUS = "367,345,18! 365,390,26 362,460,28 368,530,28 388,586,28 428,622,36";

const STOMACH = `418,598! 440,568 486,550 532,570 554,626 548,692 512,750 452,780 392,776 350,752
  324,730 306,728! 308,700! 326,703 358,708 394,708 419,684 418,650 396,616!`;

const stomachWall = part("stomach", merge(tube(ESOPHAGUS), STOMACH), "smoothMuscle", {
  rim: 12,
  lift: 8,
  inside: [
    strokes(
      between("430,630 438,690 400,724 332,712", "490,566 536,660 470,760 334,724", 6),
      smoothMuscle.shade,
      { opacity: 0.25, width: 1.2 },
    ),
    shadow(tube("544,620,10 528,704,34 456,766,30 370,756,10"), { opacity: 0.14 }),
    highlight(tube("484,584,30 482,650,40 446,716,18 380,730,8")),
    highlight(tube("363,380,4 360,460,7 365,530,5"), { blur: 2 }),
    wash(tube("321,700,13 318,732,13"), smoothMuscle.shade, { opacity: 0.7, blur: 1.5 }),
    zone("esophagus", "330,330! 400,330! 410,586! 340,600!"),
    zone("cardia", oval(420, 618, 16)),
    zone("pylorus", oval(319, 716, 11)),
  ],
});

export const stomach = [stomachWall, wash(oval(367, 345, 7.5, 2.4), smoothMuscle.ink)];

const DOMES = [
  "102,700,3 108,610,7 132,548,8 182,511,8 258,500,7 320,512,6 346,517,7",
  "386,518,7 440,520,6 500,534,7 566,560,8 608,604,7 624,690,3",
];

export const diaphragm = DOMES.map((dome) =>
  part("diaphragm", tube(dome), "muscle", { outline: 1 }),
);

export const spleen = part(
  "spleen",
  "536,584 568,578 598,606 611,656 602,700 580,712 566,690 540,660",
  "spleen",
  { rim: 12 },
);

const DUODENUM = `314,714,26 290,712,38 262,730,35 254,780,34 268,836,34 330,862,32 400,852,32
  440,822,32 470,826,34 474,870,36`;

export const duodenum = tubes(JEJUNUM, {
  duodenum: [DUODENUM],
});

const PANCREAS = scalloped(
  "266,750 292,724 360,730 450,720 556,668 572,690 510,768 450,808 400,830 356,850 292,840 268,800",
  14,
  3,
);

export const pancreas = part("pancreas", PANCREAS, "gland", {
  rim: 10,
  inside: lobules(PANCREAS, "gland", { size: 12 }),
});

const LIVER = `118,640 132,570 184,524 256,512 330,526 384,529 434,532! 406,568 372,602 342,623
  330,618! 320,634 270,656 228,670 192,704 150,738 128,738 119,702`;

const LESSER_OMENTUM = "284,640! 390,560! 430,650! 410,720! 282,706!";

export const lesserOmentum = part("lesserOmentum", LESSER_OMENTUM, "membrane", {
  flat: "base",
  rim: 14,
  outline: 0.8,
  inside: strokes(
    between("296,636 298,670 300,710", "366,600 394,620 430,646", 9),
    TISSUES.membrane.shade,
    { opacity: 0.5 },
  ),
});

export const bileDucts = tubes("bile", {
  bileDuct: ["290,630,9 286,680,10 284,740,10"],
  cysticDuct: ["246,654,12 268,666,8 285,688,7"],
});

export const liver = [
  tubes("bile", { gallbladder: ["246,650,20 224,680,36 208,708,42"] }, { lift: 5 }),
  part("liver", LIVER, "liver", {
    rim: 18,
    lift: 8,
    inside: [
      stipple(LIVER, "liver", { size: 7, opacity: 0.25 }),
      highlight(oval(200, 580, 54, 26, -35), { opacity: 0.22, blur: 12 }),
      part("falciformLigament", tube("340,524,20 339,546,7 336,590,4 330,624,6"), "membrane", {
        outline: 0.8,
      }),
    ],
  }),
];
