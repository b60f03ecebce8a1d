import { CANVAS_WIDTH, MIDLINE, readPoint } from "./points";
import { shapeOf } from "./shapes";
import type { Area } from "./shapes";
import { draw, element, pathData } from "./svg";
import type { Attributes, Figure } from "./svg";

const group =
  (attributes: Attributes, figure: Figure): Figure =>
  (canvas) =>
    element("g", attributes, draw(figure, canvas));

/** Shows only what lies inside the area. */
export function clipped(area: Area, figure: Figure): Figure {
  const window = element("path", { d: pathData(shapeOf(area).rings) });
  return (canvas) => {
    const [id, content] = [canvas.newId(), draw(figure, canvas)];
    if (content === "") return "";
    return (
      element("clipPath", { id }, window) + element("g", { "clip-path": `url(#${id})` }, content)
    );
  };
}

interface Placement {
  x?: number;
  y?: number;
  /** In degrees, clockwise. */
  rotate?: number;
  scale?: number;
  /** The point that rotating and scaling leave in place. */
  about?: string;
}

/** Scales and rotates a figure, then moves it by `x` and `y`. */
export function placed(placement: Placement, figure: Figure): Figure {
  const { x = 0, y = 0, rotate = 0, scale = 1, about = "0,0" } = placement;
  const pivot = readPoint(about);
  const there = `translate(${x + pivot.x} ${y + pivot.y}) rotate(${rotate}) scale(${scale})`;
  return group({ transform: `${there} translate(${-pivot.x} ${-pivot.y})` }, figure);
}

/** The figure on the other side of the body. */
export function mirrored(figure: Figure, axis = MIDLINE): Figure {
  const image = group({ transform: `translate(${2 * axis} 0) scale(-1 1)` }, figure);
  return (canvas) => draw(image, { ...canvas, handedness: -canvas.handedness });
}

/** The figure on both sides of the body. */
export const paired = (figure: Figure, axis = MIDLINE): Figure => [figure, mirrored(figure, axis)];

/** Lets what lies behind show through. A dot still never lands behind it. */
export const translucent =
  (opacity: number, figure: Figure): Figure =>
  (canvas) =>
    draw(canvas.pass.kind === "picture" ? group({ opacity }, figure) : figure, canvas);

const EVERYWHERE = {
  x: -2 * CANVAS_WIDTH,
  y: -2 * CANVAS_WIDTH,
  width: 6 * CANVAS_WIDTH,
  height: 6 * CANVAS_WIDTH,
};

/** Whole at one point and gone at another: a limb's end, or a muscle that grows out of a wall. */
export function faded(wholeAt: string, goneAt: string, figure: Figure): Figure {
  const [from, to] = [readPoint(wholeAt), readPoint(goneAt)];
  const course = { gradientUnits: "userSpaceOnUse", x1: from.x, y1: from.y, x2: to.x, y2: to.y };
  const stops = ["#fff", "#000"].map((color, offset) =>
    element("stop", { offset, "stop-color": color }),
  );
  return (canvas) => {
    const [ramp, id] = [canvas.newId(), canvas.newId()];
    const veil = element("rect", { ...EVERYWHERE, fill: `url(#${ramp})` });
    return (
      element("linearGradient", { id: ramp, ...course }, stops.join("")) +
      element("mask", { id, maskUnits: "userSpaceOnUse", ...EVERYWHERE }, veil) +
      draw(group({ mask: `url(#${id})` }, figure), canvas)
    );
  };
}
