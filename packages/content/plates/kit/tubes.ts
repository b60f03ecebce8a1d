import { along } from "./curves";
import { wash } from "./details";
import { tonesOf } from "./palette";
import type { Tissue } from "./palette";
import { part, zone } from "./parts";
import type { PartStyle } from "./parts";
import { pointAt, readPoints, series } from "./points";
import type { Point, Points } from "./points";
import { CUT_END_BULGE, merge, oval, tube } from "./shapes";
import { draw } from "./svg";
import type { Figure } from "./svg";

/** Centre lines with widths, by the name of the structure that they form. */
export type Branches = Record<string, readonly Points[]>;

const gleam =
  (lines: readonly (readonly Point[])[], color: string): Figure =>
  (canvas) => {
    if (canvas.pass.kind === "mask") return "";
    const streak = (line: readonly Point[], share: number) =>
      line.map(({ x, y, width = 0 }) => ({
        x: x - width * 0.11 * canvas.handedness,
        y: y - width * 0.11,
        width: width * (0.08 + 0.44 * share),
      }));
    const bands = series(8, (share) => merge(...lines.map((line) => tube(streak(line, share)))));
    return draw(
      bands.map((band) => wash(band, color, { opacity: 0.12 })),
      canvas,
    );
  };

function cutEnds(name: string, line: readonly Point[], tissue: Tissue): Figure {
  const shares = [0, 1].filter((share) => pointAt(line, -share).sharp);
  return shares.map((share) => {
    const { x, y, width, angle } = along(line, share);
    const radius = width / 2;
    const lumen = oval(x, y, radius * CUT_END_BULGE * 0.66, radius * 0.82, angle);
    return part(name, oval(x, y, radius * CUT_END_BULGE, radius, angle), tissue, {
      flat: "light",
      outline: 1,
      inside: wash(lumen, tonesOf(tissue).ink),
    });
  });
}

/**
 * Vessels, ducts or bronchi, merged into one rounded tree with one outline. A sharp end is cut
 * open. Where branches overlap, the spot belongs to the one that is listed first.
 */
export function tubes(tissue: Tissue, branches: Branches, style: PartStyle = {}): Figure {
  const limbs = Object.entries(branches).flatMap(([name, lines]) =>
    lines.map((line) => ({ name, line: readPoints(line), shape: tube(line) })),
  );
  const lines = limbs.map(({ line }) => line);
  const widths = lines.flat().map(({ width = 0 }) => width);
  const meanWidth = widths.reduce((sum, width) => sum + width) / widths.length;
  return [
    part("tubes", merge(...limbs.map(({ shape }) => shape)), tissue, {
      flat: "base",
      rim: meanWidth / 4,
      outline: Math.min(1.6, 0.7 + meanWidth / 20),
      ...style,
      inside: [
        gleam(lines, tonesOf(tissue).light),
        limbs.map(({ name, shape }) => zone(name, shape)).reverse(),
        style.inside ?? [],
      ],
    }),
    limbs.map(({ name, line }) => cutEnds(name, line, tissue)),
  ];
}
