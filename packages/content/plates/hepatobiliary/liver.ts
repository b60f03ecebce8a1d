import {
  faded,
  highlight,
  oval,
  part,
  shadow,
  stipple,
  strokes,
  TISSUES,
  tube,
  tubes,
  zone,
} from "../kit";
import type { Tones } from "../kit";

export const FRONT = `26,250 42,152 108,82 208,56 308,70 390,90 480,92 574,100 640,114 652,134
  602,180 510,224 428,252 402,244! 384,266 310,286 246,300 204,312 160,342 100,382 56,410 36,396
  27,336`;

const UNDERSIDE = `44,404! 70,424 110,428 170,416 250,392 330,376 394,352 420,318! 440,318 490,298
  570,242 628,180 650,136! 300,200!`;

const SHADED: Tones = { ...TISSUES.liver, light: "#9c5040", base: "#8c4436" };

export const underside = part("visceralSurface", UNDERSIDE, SHADED, {
  rim: 14,
  lift: 10,
  inside: [
    stipple(UNDERSIDE, SHADED),
    shadow(oval(336, 330, 76, 24, -12), { opacity: 0.45 }),
    strokes(["402,246 410,284 420,320"], SHADED.ink, { width: 3 }),
  ],
});

export const front = part("rightLobe", FRONT, "liver", {
  rim: 22,
  lift: 10,
  outline: 2,
  inside: [
    zone("leftLobe", "390,60! 680,60! 680,260! 402,260!"),
    stipple(FRONT, "liver", { size: 7, opacity: 0.25 }),
    highlight(tube("76,220,20 120,136,50 220,100,36 310,106,10"), { opacity: 0.22, blur: 14 }),
    highlight(tube("430,124,20 500,122,24 580,130,6"), { opacity: 0.18 }),
    strokes(
      ["52,402 160,334 206,304 310,279 380,259", "430,244 510,217 600,171"],
      TISSUES.liver.light,
      { width: 4, blur: 2, opacity: 0.7 },
    ),
  ],
});

export const ligaments = [
  tubes("membrane", { roundLigament: ["402,236,12 405,264,13 418,292,12"] }, { lift: 4 }),
  faded(
    "402,236",
    "402,250",
    part(
      "falciformLigament",
      "340,76! 390,87 446,90! 410,104 403,150 408,210 408,250! 396,250! 391,200 382,140 370,100",
      "membrane",
      {
        rim: 5,
        lift: 5,
        outline: 1.1,
        inside: strokes(
          ["376,90 390,140 400,230", "408,94 396,130 403,220"],
          TISSUES.membrane.shade,
          { width: 1, opacity: 0.7 },
        ),
      },
    ),
  ),
];
