import { oval, part, placed, readPoints, strokes, TISSUES, tubes } from "../kit";
import type { Area, Figure, Tones } from "../kit";

const { membrane, oxygenPoor, oxygenRich } = TISSUES;

/** Cords from a papillary muscle's tip to points on the leaflets' free edges. */
function cords(tip: string, ends: string): Figure {
  const chordae = readPoints(ends).map(({ x, y }) => `${tip},2.8 ${x},${y},1.8`);
  return tubes("membrane", { chordae }, { rim: 0 });
}

/** The valve's ring, seen from the atrium, and the opening within it. */
const annulus = (name: string, opening: Area, blood: Tones) => [
  part(name, opening, "membrane", { outline: 4.5 }),
  part(name, opening, { ...blood, ink: membrane.base }, { rim: 9, outline: 3.4 }),
];

const leaflet = (name: string, outline: string, folds: string[]) =>
  part(name, outline, "membrane", {
    rim: 6,
    lift: 5,
    outline: 1.2,
    inside: strokes(folds, membrane.shade, { width: 1.2, opacity: 0.7 }),
  });

export const tricuspidValve = [
  cords("268,742", "226,694 240,684"),
  cords("318,728", "240,684 258,676 274,668 290,662"),
  cords("362,680", "290,662 304,650"),
  leaflet("tricuspidValve", "186,650! 228,616 276,590! 280,630 274,668! 263,664 258,676! 230,660", [
    "236,620 256,666",
    "256,608 270,656",
  ]),
  leaflet("tricuspidValve", "179,654! 204,640! 226,656 240,684! 229,683 226,694! 202,678", [
    "196,652 224,682",
  ]),
  leaflet("tricuspidValve", "258,599! 279,586! 295,614 304,650! 293,650 290,662! 278,628", [
    "274,600 292,644",
  ]),
  annulus("tricuspidRing", oval(229, 619, 57, 11, -34), oxygenPoor),
];

export const mitralValve = [
  cords("509,711", "498,650 514,642 530,634"),
  cords("587,689", "530,634 548,620 562,620 576,612"),
  leaflet(
    "mitralValve",
    "520,543! 548,538 575,538! 580,574 576,612! 567,609 562,620! 554,611 548,620! 532,584",
    ["544,548 552,604", "562,548 566,602"],
  ),
  leaflet(
    "mitralValve",
    "459,546! 492,547 526,542! 533,586 530,634! 519,630 514,642! 503,639 498,650! 474,602",
    ["480,556 500,630", "498,556 512,626", "514,554 523,620"],
  ),
  annulus("mitralRing", oval(518, 541, 54, 10, -4), oxygenRich),
];

/** Three closed cusps, drawn about the origin and seen at a slant from the artery. */
function semilunarValve(name: string): Figure {
  const cusp = (outline: string) => part(name, outline, "membrane", { rim: 7, outline: 1 });
  return [
    part(name, "-35,-2! -29,14 -14,22 0,17! 14,22 29,14 35,-2!", "membrane", {
      flat: "shade",
      outline: 1,
      lift: 5,
    }),
    cusp("-30,-9! -16,-17 0,-19 16,-17 30,-9! 14,-6 0,-2! -14,-6"),
    cusp("-30,-9! -14,-6 0,-2! 0,14! -20,12 -35,1"),
    cusp("30,-9! 14,-6 0,-2! 0,14! 20,12 35,1"),
  ];
}

export const pulmonaryValve = placed(
  { x: 356, y: 428, rotate: 17, scale: 1.1 },
  semilunarValve("pulmonaryValve"),
);
export const aorticValve = placed(
  { x: 413, y: 532, rotate: -20, scale: 1.2 },
  semilunarValve("aorticValve"),
);
