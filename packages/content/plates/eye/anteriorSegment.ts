import {
  between,
  highlight,
  oval,
  paired,
  part,
  series,
  strokes,
  symmetric,
  TISSUES,
  tube,
  wash,
} from "../kit";
import type { Tones } from "../kit";

const { artery, iris: irisTones, ligament, muscle, vein } = TISSUES;
const CORNEA: Tones = { light: "#f4fbfc", base: "#d9edf1", shade: "#93bcc9", ink: "#52778a" };
const AQUEOUS: Tones = { light: "#b4e0f4", base: "#93cdea", shade: "#5da3cc", ink: "#467f9f" };
const LENS: Tones = { light: "#fffdf0", base: "#f7ebc2", shade: "#cfb675", ink: "#8a7544" };

export const chambers = [
  part(
    "posteriorChamber",
    symmetric("360,600 500,606! 520,684! 480,690 430,700 360,700"),
    AQUEOUS,
    { flat: "light", outline: 0 },
  ),
  part("anteriorChamber", symmetric("360,536 440,552 504,606! 490,622! 404,614 360,640"), AQUEOUS, {
    rim: 12,
    outline: 0,
  }),
];

export const cornea = part(
  "cornea",
  symmetric("360,520 414,528 462,552 499,588! 496,600 484,605! 452,573 410,550 360,542"),
  CORNEA,
  {
    rim: 4,
    outline: 1.3,
    inside: [
      strokes(
        between(
          "224,592 260,557 308,534 360,526 412,534 460,557 496,592",
          "232,602 266,568 309,545 360,537 411,545 454,568 488,602",
          3,
        ),
        CORNEA.shade,
        { width: 0.7, opacity: 0.6 },
      ),
    ],
  },
);

const zonule = strokes(
  [
    ...between("488,652 440,632", "492,668 458,650", 4),
    ...between("488,654 462,664", "510,686 436,698", 5),
  ],
  ligament.ink,
  { width: 1, opacity: 0.85 },
);

export const lens = [
  paired(zonule),
  part("lens", symmetric("360,616 410,622 448,638 462,660 446,690 408,712 360,720"), LENS, {
    rim: 12,
    inside: [
      series(4, (share) =>
        strokes(oval(360, 665, 84 - 48 * share, 40 - 25 * share).rings, LENS.shade, {
          width: 1,
          opacity: 0.55,
        }),
      ),
      highlight(tube("288,652,4 316,636,10 356,630,4"), { opacity: 0.8, blur: 2 }),
    ],
  }),
];

export const iris = paired(
  part(
    "iris",
    "392,611 400,603 422,602 446,607 472,613 498,616! 498,630! 470,629 440,623 412,618",
    "iris",
    {
      outline: 1.2,
      inside: [
        strokes(["392,613 412,618 440,623 470,629 498,630"], irisTones.ink, { width: 7 }),
        wash(oval(408, 610, 10, 2.6, 8), muscle.light),
      ],
    },
  ),
);

const CILIARY_BODY = `496,610! 527,633 557,666 585,710! 590,722! 574,728! 560,704 542,690 526,685 514,690 508,683
  510,677! 498,678 493,670 498,664! 486,661 483,652 491,647! 484,640 488,630`;

export const ciliaryBody = paired(
  part("ciliaryBody", CILIARY_BODY, "muscle", {
    rim: 4,
    outline: 1.4,
    inside: strokes(
      between("498,614 540,650 574,704", "498,616 500,640 516,672", 6),
      muscle.shade,
      { width: 1, opacity: 0.7 },
    ),
  }),
);

export const scleralVenousSinus = paired(wash(oval(501, 606, 5.5, 2.6, 38), vein.shade));

export const conjunctiva = paired(
  part(
    "conjunctiva",
    tube("494,583,2 518,594,11 544,613,16 572,641,16 593,672,11 609,702,1.5"),
    "mucosa",
    {
      rim: 3,
      outline: 1.2,
      inside: strokes(["516,593 534,604 548,618 566,632 580,654 594,672"], artery.base, {
        width: 1,
      }),
    },
  ),
);
