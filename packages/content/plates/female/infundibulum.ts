import { between, faded, merge, part, series, step, strokes, TISSUES, tube } from "../kit";

const { mucosa } = TISSUES;

const NECK = { x: 0, y: 0 };
const FUNNEL = "-21,-18! 7,-22! 17,-2 42,4! 38,26 20,42 -14,44! -11,16";

/** A row of fimbriae round the funnel's mouth. */
const fimbriae = (count: number, reach: number) =>
  series(count, (share, index) => {
    const angle = 8 + 98 * share;
    const curl = 4 * Math.sin(index * 2.4);
    return tube([
      { ...step(NECK, angle, 36), width: 6 },
      { ...step(NECK, angle + curl / 3, reach - 12), width: 5 },
      { ...step(NECK, angle - curl / 3, reach - 5), width: 4.5 },
      { ...step(NECK, angle - 3, reach + curl + 2), width: 3.5 },
    ]);
  });

/** With its neck at the origin, opening down and to the right. */
export const infundibulum = [
  part(
    "fimbriae",
    merge(...fimbriae(15, 66)),
    { ...mucosa, base: mucosa.shade },
    { flat: "base", outline: 0.7 },
  ),
  faded(
    "2,6",
    "-5,-14",
    part("infundibulum", merge(FUNNEL, ...fimbriae(12, 58)), "mucosa", {
      rim: 2,
      outline: 0.9,
      inside: strokes(between("-9,-4 -4,22 -8,46", "4,-8 18,6 44,10", 9), mucosa.shade, {
        width: 1,
        opacity: 0.8,
      }),
    }),
  ),
];
