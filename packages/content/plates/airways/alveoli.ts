import {
  between,
  clipped,
  highlight,
  merge,
  oval,
  part,
  pierce,
  rungs,
  series,
  step,
  strokes,
  TISSUES,
  tubes,
  wash,
  wavy,
} from "../kit";
import type { Figure, Point, Tones } from "../kit";

const { artery, cartilage, lung, vein } = TISSUES;

const LENS: Tones = { ...cartilage, light: "#ffffff", base: "#f1f6f6" };
const ALVEOLUS_RADIUS = 14;

const ringAbout = (centre: Point, count: number, radius: number) =>
  series(count, (_, index) =>
    step(centre, centre.x + (360 * index) / count, radius + (index % 2) * 2),
  );

const bubble = ({ x, y }: Point) => oval(x, y, ALVEOLUS_RADIUS);

function alveolarSac(centre: Point): Figure {
  return [...ringAbout(centre, 9, 28), ...ringAbout(centre, 3, 12)].map((spot) =>
    part("alveolus", bubble(spot), "lung", {
      rim: 5,
      outline: 1,
      inside: highlight(oval(spot.x - 4, spot.y - 4, 4), { blur: 2, opacity: 0.6 }),
    }),
  );
}

function openedSac(centre: Point): Figure {
  const spots = ringAbout(centre, 8, 28);
  const air = merge(oval(centre.x, centre.y, 22), ...spots.map(({ x, y }) => oval(x, y, 9.5)));
  return [
    part("alveolarWall", merge(oval(centre.x, centre.y, 28), ...spots.map(bubble)), "lung", {
      flat: "light",
      outline: 1.2,
      lift: 4,
    }),
    part(
      "alveolarSpace",
      air,
      { ...lung, light: lung.base, base: lung.shade, shade: lung.ink },
      { rim: 4, outline: 0.8 },
    ),
  ];
}

const capillaries = clipped(oval(656, 490, 40), [
  strokes(
    between("640,456 620,480 624,520", "646,454 684,462 696,496", 5).map((line) =>
      wavy(line, 2, 16),
    ),
    vein.base,
    { width: 2 },
  ),
  strokes(
    between("630,524 618,490 630,460", "640,530 680,520 696,486", 5).map((line) =>
      wavy(line, 2, 16),
    ),
    artery.base,
    { width: 2 },
  ),
]);

const BRONCHIOLE = "556,376,24 578,420,21 594,456,18";

/** A magnified end of the bronchial tree, tied to the place that it comes from. */
export const alveoli = [
  wash("530,566! 562,796! 584,798! 680,560!", cartilage.shade, { opacity: 0.2 }),
  strokes(["530,566 561,797", "680,560 583,799"], cartilage.ink, { width: 1.2, opacity: 0.7 }),
  part("lens", pierce(oval(572, 794, 12), oval(572, 794, 10)), "cartilage", {
    flat: "ink",
    outline: 0,
  }),
  part("lens", oval(602, 490, 108), LENS, {
    rim: 6,
    outline: 2.5,
    inside: [
      tubes("vein", { arteriole: ["582,376,9 602,418,8 630,440,6 646,460,4"] }),
      tubes("artery", { venule: ["700,560,9 672,546,7 650,524,4"] }),
      tubes(
        "gut",
        {
          bronchiole: [BRONCHIOLE],
          alveolarDuct: [
            "593,452,15 570,476,13 550,500,13",
            "593,452,15 620,468,13 646,486,13",
            "594,456,15 602,496,13 608,540,13",
          ],
        },
        {
          inside: strokes(rungs(BRONCHIOLE, 8, 0.2), TISSUES.muscle.base, {
            width: 2.5,
            opacity: 0.7,
          }),
        },
      ),
      alveolarSac({ x: 546, y: 510 }),
      alveolarSac({ x: 656, y: 490 }),
      capillaries,
      openedSac({ x: 610, y: 550 }),
    ],
  }),
];
