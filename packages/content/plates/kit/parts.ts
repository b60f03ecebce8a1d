import { clipped } from "./groups";
import { SHADOW, tonesOf } from "./palette";
import type { Tissue, Tones } from "./palette";
import { series } from "./points";
import { edgesOf, shapeOf } from "./shapes";
import type { Area } from "./shapes";
import { draw, element, filled, pathData, stroked } from "./svg";
import type { Figure } from "./svg";

export interface PartStyle {
  /** How far the shading reaches in from the edge. */
  rim?: number;
  /** The outline's width, or 0 for none. It lies outside the area. */
  outline?: number;
  /** One tone in place of the gradient. */
  flat?: keyof Tones;
  /** How far its shadow reaches over the parts behind it. No shadow falls on the card. */
  lift?: number;
  /** Details, zones and other parts, clipped to this one. */
  inside?: Figure;
}

/** Stacked faint strokes, slid along the light. They render far faster than a blur. */
function haze(d: string, color: string, reach: number, strength: number, slide: number): Figure {
  const layers = Math.min(14, Math.ceil(reach) + 2);
  const bands = series(layers, (_, index) =>
    stroked(d, color, 2 * reach * ((index + 1) / layers) ** 1.4, strength / layers),
  );
  return ({ handedness }) =>
    element("g", { transform: `translate(${slide * handedness} ${slide})` }, bands.join(""));
}

const gradientFill =
  (d: string, { light, base }: Tones): Figure =>
  ({ handedness, newId }) => {
    const id = newId();
    const course = { x1: 0.5 - handedness / 2, y1: 0, x2: 0.5 + handedness / 2, y2: 1 };
    const stops =
      element("stop", { offset: 0, "stop-color": light }) +
      element("stop", { offset: 0.7, "stop-color": base });
    return element("linearGradient", { id, ...course }, stops) + filled(d, `url(#${id})`);
  };

/** An invisible, named region. Put it `inside` the part that it divides. */
export function zone(name: string, area: Area): Figure {
  const d = pathData(shapeOf(area).rings);
  return ({ pass }) => (pass.kind === "mask" ? filled(d, pass.colorOf(name)) : "");
}

/** A shaded, outlined structure. A label with the same name gets its dot on it. */
export function part(name: string, area: Area, tissue: Tissue, style: PartStyle = {}): Figure {
  const { rim = 0, outline = 1.6, flat, lift = 0, inside = [] } = style;
  const shape = shapeOf(area);
  const tones = tonesOf(tissue);
  const d = pathData(shape.rings);

  return (canvas) => {
    if (canvas.pass.kind === "mask") {
      const border = stroked(d, canvas.pass.colorOf("outline"), 2 * outline);
      return border + draw([zone(name, shape), clipped(shape, inside)], canvas);
    }
    const edges = pathData(edgesOf(shape));
    const layers: Figure = [
      lift > 0 && canvas.pass.castShadows ? haze(edges, SHADOW, lift * 1.3, 0.36, lift / 4) : [],
      () => stroked(d, tones.ink, 2 * outline),
      flat ? () => filled(d, tones[flat]) : gradientFill(d, tones),
      clipped(shape, [rim > 0 ? haze(edges, tones.shade, rim * 1.3, 0.85, -rim / 7) : [], inside]),
    ];
    return draw(layers, canvas);
  };
}
