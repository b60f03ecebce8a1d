import {
  faded,
  mirrored,
  oval,
  paired,
  part,
  placed,
  rungs,
  scalloped,
  strokes,
  symmetric,
  TISSUES,
  translucent,
  tubes,
  wavy,
} from "../kit";
import { humanFigure } from "../kit/figure";
import { ADRENAL, HYPOTHALAMUS, lobedGland, MAUVE, OVARY } from "./tissues";

const AXIS = 235;
const { backdrop, brain, cartilage, gut } = TISSUES;

const figure = placed(
  { x: AXIS - 360, y: -10, scale: 1.45, about: "360,0" },
  humanFigure(backdrop),
);
const torso = faded("0,1010", "0,1080", faded("56,0", "4,0", faded("414,0", "466,0", figure)));

const SULCI = [
  "226,48 204,54 190,72",
  "228,76 208,80 196,96",
  "178,70 170,90 176,102",
  "182,108 202,102 224,98",
];

const head = [
  paired(
    part(
      "cerebrum",
      scalloped(
        "233,33 208,32 178,47 162,76 161,104 176,117 204,114 220,114 233,110 234,76",
        18,
        3,
      ),
      "brain",
      {
        rim: 7,
        outline: 1.2,
        inside: strokes(
          SULCI.map((line) => wavy(line, 3, 22)),
          brain.shade,
          { width: 2 },
        ),
      },
    ),
    AXIS,
  ),
  part("infundibulum", symmetric("235,110 223,114 230,128 232,150! 235,150", AXIS), HYPOTHALAMUS, {
    outline: 1.2,
  }),
  part("pituitary", oval(AXIS, 156, 15, 11.5), "gland", { rim: 5, lift: 4 }),
];

const TRACHEA = "235,322,27 235,400,26 235,440,26";

const chest = translucent(0.75, [
  part(
    "rightLung",
    "186,366 150,398 112,470 98,560 102,612! 140,580 200,570! 212,500 210,410",
    backdrop,
    { rim: 10, outline: 1 },
  ),
  part(
    "leftLung",
    "284,366 320,398 358,470 372,560 368,618! 340,594 300,586! 262,500 260,410",
    backdrop,
    { rim: 10, outline: 1 },
  ),
  part("heart", "220,460 196,496 194,548 224,570 290,578 320,560 304,510 270,464", backdrop, {
    rim: 10,
    outline: 1,
    lift: 4,
  }),
]);

const neck = [
  tubes(
    "cartilage",
    { trachea: [TRACHEA] },
    { inside: strokes(rungs(TRACHEA, 14), cartilage.shade, { width: 2 }) },
  ),
  part("cricoidCartilage", oval(AXIS, 319, 17, 7), "cartilage", { rim: 3, outline: 1.2 }),
  part(
    "thyroidCartilage",
    symmetric("235,288! 227,280 215,281! 211,273! 209,282 213,302 216,316! 222,309 235,311", AXIS),
    "cartilage",
    { rim: 5, outline: 1.2, inside: strokes(["235,290 235,308"], cartilage.light, { width: 3 }) },
  ),
  lobedGland(
    "thyroid",
    symmetric(
      "235,332 223,328 214,310 207,299 199,314 194,340 202,358 217,359 227,351 235,350",
      AXIS,
    ),
    "thyroid",
    7,
  ),
  lobedGland(
    "thymus",
    scalloped("226,384 219,404 208,430 199,462 208,478 234,466 238,430 233,402", 14, 2),
    MAUVE,
    10,
  ),
  lobedGland(
    "thymus",
    scalloped("245,380 251,402 263,428 274,470 264,490 242,474 234,436 238,402", 14, 2),
    MAUVE,
    10,
  ),
];

const kidney = part(
  "kidney",
  "168,640 141,652 126,692 128,736 149,760 173,751 179,726 170,704 181,682 185,656",
  "kidney",
  { rim: 10, lift: 4 },
);
const DUODENUM = "222,678,19! 196,682,20 181,712,20 188,748,20 220,762,19 256,752,18 274,728,17!";

const upperAbdomen = [
  faded(
    "0,630",
    "0,596",
    faded("0,820", "0,864", [
      tubes("vein", {
        inferiorVenaCava: [
          "214,590,24 216,720,23 220,812,22",
          "220,810,16 192,870,15",
          "220,810,16 270,870,15",
          "216,700,11 168,702,10",
        ],
      }),
      tubes("artery", {
        aorta: [
          "248,590,22 245,720,21 243,796,20",
          "243,794,15 206,830,13 178,870,12",
          "243,794,15 270,830,13 290,870,12",
          "246,690,10 304,690,9",
        ],
      }),
      paired(tubes("urine", { ureter: ["168,708,12 184,738,6 188,800,5 192,870,5"] }), AXIS),
    ]),
  ),
  kidney,
  placed({ y: -12 }, mirrored(kidney, AXIS)),
  lobedGland(
    "adrenalGland",
    "146,645! 157,623 172,605 181,605 190,626 193,656! 172,642",
    ADRENAL,
    7,
  ),
  lobedGland(
    "adrenalGland",
    "320,630! 306,612 286,607 273,624 272,648 281,668! 287,644 300,631",
    ADRENAL,
    7,
  ),
  tubes(
    "gut",
    { duodenum: [DUODENUM] },
    { lift: 4, inside: strokes(rungs(DUODENUM, 18), gut.shade, { opacity: 0.5 }) },
  ),
  lobedGland(
    "pancreas",
    scalloped(
      "192,700 214,689 244,684 282,672 314,663 336,660 333,677 308,694 270,708 240,718 244,736 222,752 195,741",
      12,
      2.4,
    ),
    "gland",
    10,
  ),
];

const pelvis = [
  paired(
    [
      tubes("ligament", { ovarianLigament: ["214,896,5 186,904,4"] }),
      tubes("smoothMuscle", {
        uterineTube: ["218,886,7 190,878,7 160,876,9 142,888,10 144,902,12"],
        fimbriae: ["143,902,5 136,914,2", "144,902,5 143,918,2", "145,902,5 151,914,2"],
      }),
      part("ovary", oval(170, 906, 20, 13, -10), OVARY, { rim: 5, lift: 4 }),
    ],
    AXIS,
  ),
  part(
    "uterus",
    symmetric("235,872 216,876 207,892 214,918 224,938 224,956 235,961", AXIS),
    "smoothMuscle",
    { rim: 9, lift: 4 },
  ),
];

export const inTheBody = [torso, head, chest, neck, upperAbdomen, pelvis];
