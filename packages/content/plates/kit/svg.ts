import { CANVAS_WIDTH } from "./points";
import type { Point } from "./points";

/** What a drawing is turned into: the picture, or flat colours that tell structures apart. */
export type Pass =
  | { kind: "picture"; castShadows: boolean }
  | { kind: "mask"; colorOf: (name: string) => string; withDetails: boolean };

export interface Canvas {
  pass: Pass;
  /** -1 inside a mirrored figure, so that light still falls from the upper left. */
  handedness: number;
  newId: () => string;
}

/** Something drawn. In a list, later figures lie in front. */
export type Figure = ((canvas: Canvas) => string) | readonly Figure[];

export const draw = (figure: Figure, canvas: Canvas): string =>
  typeof figure === "function"
    ? figure(canvas)
    : figure.map((member) => draw(member, canvas)).join("");

export type Attributes = Record<string, string | number>;

export function element(tag: string, attributes: Attributes, content = ""): string {
  const pairs = Object.entries(attributes).map(([name, value]) => ` ${name}="${value}"`);
  return `<${tag}${pairs.join("")}>${content}</${tag}>`;
}

export const pathData = (lines: readonly (readonly Point[])[]): string =>
  lines
    .map((line) => `M${line.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join(" ")}`)
    .join("");

export const filled = (d: string, fill: string, opacity = 1) =>
  element("path", { d, fill, "fill-opacity": opacity });

export const stroked = (d: string, stroke: string, width: number, opacity = 1) =>
  element("path", { d, fill: "none", stroke, "stroke-width": width, "stroke-opacity": opacity });

/** A rectangle of the canvas. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const wholeCanvas = (height: number): Frame => ({
  left: 0,
  top: 0,
  width: CANVAS_WIDTH,
  height,
});

export function toSvg(figure: Figure, pass: Pass, frame: Frame, scale = 1): string {
  let ids = 0;
  return element(
    "svg",
    {
      xmlns: "http://www.w3.org/2000/svg",
      width: Math.round(frame.width * scale),
      height: Math.round(frame.height * scale),
      viewBox: `${frame.left} ${frame.top} ${frame.width} ${frame.height}`,
      "stroke-linejoin": "round",
      "stroke-linecap": "round",
    },
    draw(figure, { pass, handedness: 1, newId: () => `d${ids++}` }),
  );
}
