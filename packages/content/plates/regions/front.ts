import { between, oval, paired, part, strokes, symmetric, TISSUES, wash } from "../kit";
import { humanFigure } from "../kit/figure";
import { HAIR, region } from "./tints";

const { skin } = TISSUES;

const trunk = [
  region(
    "chest",
    symmetric("360,266 318,265 270,268! 258,310 256,345 260,376 246,412! 300,414 360,404!"),
    "blue",
  ),
  region("epigastrium", symmetric("360,406! 312,414! 311,494! 360,496"), "red"),
  region("hypogastrium", symmetric("360,582 312,579! 318,630 330,664! 360,670"), "violet"),
  paired([
    region("hypochondrium", "246,414! 280,416 310,414! 309,494! 258,488!", "green"),
    region("flank", "258,490! 309,496! 310,577! 248,566!", "yellow"),
    region("groin", "264,598 288,608 312,632 326,666 334,690 312,678 282,646 262,616", "red"),
  ]),
];

const limbs = paired([
  region("shoulder", "262,244! 266,268 252,308 228,346 200,372! 174,350! 180,260!", "green"),
  region("armpit", "246,332 256,350 257,374 246,392 233,378 234,352", "red"),
  region("wrist", "132,672! 162,679 194,679! 190,709! 158,708 124,699!", "violet"),
  region("innerAnkle", oval(331, 1267, 16, 21), "red"),
]);

const hair = part(
  "hair",
  "360,13 330,18 308,35 298,66 300,96! 304,104! 307,78 318,56 338,49 366,50 394,47 405,60 413,80 416,104! 420,96! 422,64 412,34 390,17",
  HAIR,
  {
    rim: 6,
    inside: strokes(
      between("392,48 350,44 316,54 304,90", "396,24 356,14 316,30 300,64", 6),
      HAIR.light,
      { width: 1, opacity: 0.7 },
    ),
  },
);

export const front = [
  humanFigure(skin, [
    region("forehead", symmetric("360,42 314,42! 319,59 325,72 326,84 342,86 360,89"), "red"),
    paired(region("temple", "300,60 316,60 323,74 321,90 318,104 310,114 298,112", "blue")),
    trunk,
    limbs,
    paired([wash(oval(290, 368, 8, 7), skin.shade), wash(oval(290, 368, 2.6), skin.ink)]),
    part("navel", oval(360, 545, 4, 6), skin, { flat: "shade", outline: 1 }),
  ]),
  hair,
];
