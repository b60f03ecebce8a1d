import { clipped } from "./groups";
import { tonesOf } from "./palette";
import type { Tissue } from "./palette";
import { series } from "./points";
import { boundsOf, oval, shapeOf } from "./shapes";
import type { Area } from "./shapes";
import { element, filled, pathData } from "./svg";
import type { Figure } from "./svg";

interface Grain {
  /** The distance between neighbouring dots or lobules. */
  size?: number;
  opacity?: number;
  seed?: number;
}

/** Spots on a shaken honeycomb over the area, each with a number from 0 to 1 of its own. */
function scatter(area: Area, spacing: number, shake: number, seed: number) {
  let state = seed;
  const random = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const { x, y, width, height } = boundsOf(shapeOf(area).rings.flat());
  const rowHeight = spacing * Math.sin(Math.PI / 3);
  return series(Math.ceil(height / rowHeight) + 1, (_, row) =>
    series(Math.ceil(width / spacing) + 1, (_, column) => ({
      x: x + spacing * (column + (row % 2) / 2 + (random() - 0.5) * shake),
      y: y + rowHeight * (row + (random() - 0.5) * shake),
      chance: random(),
    })),
  ).flat();
}

const texture = (area: Area, paint: () => string): Figure =>
  clipped(area, ({ pass }) => (pass.kind === "picture" ? paint() : ""));

/** Fine dots: spongy bone, liver, renal cortex. */
export function stipple(area: Area, tissue: Tissue, grain: Grain = {}): Figure {
  const { size = 8, opacity = 0.4, seed = 1 } = grain;
  return texture(area, () => {
    const dots = scatter(area, size, 0.9, seed).flatMap(
      ({ x, y, chance }) => oval(x, y, size * (0.07 + 0.11 * chance)).rings,
    );
    return filled(pathData(dots), tonesOf(tissue).shade, opacity);
  });
}

/** Packed, rounded cells: glands, fat, the lung's surface. */
export function lobules(area: Area, tissue: Tissue, grain: Grain = {}): Figure {
  const { size = 16, opacity = 0.4, seed = 1 } = grain;
  const { light, base, shade } = tonesOf(tissue);
  const skin = { fill: base, stroke: shade, "stroke-width": Math.min(1.6, size / 9) };
  return texture(area, () => {
    const cells = scatter(area, size, 0.45, seed)
      .sort((a, b) => a.chance - b.chance)
      .map(({ x, y, chance }) => {
        const body = { cx: x, cy: y, rx: size * (0.78 - 0.2 * chance), ry: size * 0.54 };
        const gleam = { cx: x - size / 9, cy: y - size / 9, r: size / 4, fill: light };
        const transform = `rotate(${chance * 1800} ${x} ${y})`;
        return element("ellipse", { ...body, ...skin, transform }) + element("circle", gleam);
      });
    return element("g", { opacity }, cells.join(""));
  });
}
