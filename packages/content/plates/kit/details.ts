import { fit } from "./curves";
import { LIGHT, SHADOW } from "./palette";
import type { Point, Points } from "./points";
import { boundsOf, shapeOf } from "./shapes";
import type { Area } from "./shapes";
import { element, filled, pathData, stroked } from "./svg";
import type { Canvas, Figure } from "./svg";

/** Paint that belongs to no structure and hides none. */
const detail =
  (paint: (canvas: Canvas) => string): Figure =>
  (canvas) =>
    canvas.pass.kind === "picture" || canvas.pass.withDetails ? paint(canvas) : "";

function softened(markup: string, extent: readonly Point[], blur: number): Figure {
  if (blur === 0) return detail(() => markup);
  const { x, y, width, height } = boundsOf(extent);
  const reach = 4 * blur + 20;
  const region = {
    x: x - reach,
    y: y - reach,
    width: width + 2 * reach,
    height: height + 2 * reach,
  };
  return ({ pass, newId }) => {
    if (pass.kind === "mask") return "";
    const id = newId();
    return (
      element(
        "filter",
        { id, filterUnits: "userSpaceOnUse", "color-interpolation-filters": "sRGB", ...region },
        element("feGaussianBlur", { stdDeviation: blur }),
      ) + element("g", { filter: `url(#${id})` }, markup)
    );
  };
}

interface Finish {
  opacity?: number;
  blur?: number;
}

interface StrokeStyle extends Finish {
  width?: number;
  /** The lengths of dash and gap: "6 5". */
  dash?: string;
}

/** Lines fitted through points: fibres, folds, sutures, borders. */
export function strokes(lines: readonly Points[], color: string, style: StrokeStyle = {}): Figure {
  const { width = 1.5, opacity = 1, blur = 0, dash = "none" } = style;
  const fitted = lines.map((line) => fit(line));
  const markup = stroked(pathData(fitted), color, width, opacity);
  return softened(element("g", { "stroke-dasharray": dash }, markup), fitted.flat(), blur);
}

/** Colour without an outline. Over a `tube` that thins to 0, it makes a tapered stroke. */
export function wash(area: Area, color: string, { opacity = 1, blur = 0 }: Finish = {}): Figure {
  const { rings } = shapeOf(area);
  return softened(filled(pathData(rings), color, opacity), rings.flat(), blur);
}

export const highlight = (area: Area, finish?: Finish): Figure =>
  wash(area, LIGHT, { opacity: 0.35, blur: 8, ...finish });

export const shadow = (area: Area, finish?: Finish): Figure =>
  wash(area, SHADOW, { opacity: 0.22, blur: 8, ...finish });
