export const CANVAS_WIDTH = 720;
export const MIDLINE = CANVAS_WIDTH / 2;

export interface Point {
  x: number;
  y: number;
  /** How wide a tube is here. */
  width?: number;
  /** A corner of an outline, or the cut end of a tube. */
  sharp?: boolean;
}

/** As text: "360,40 400,62!", or "360,40,12 400,62,8!" with widths. "!" marks a sharp point. */
export type Points = string | readonly Point[];

const POINT = /^(-?[\d.e-]+),(-?[\d.e-]+)(?:,([\d.e-]+))?(!)?$/;

export function readPoint(text: string): Point {
  const [, x, y, width = 0, sharp] = POINT.exec(text) ?? [];
  const point = { x: Number(x), y: Number(y), width: Number(width), sharp: sharp === "!" };
  if (Number.isNaN(point.x + point.y + point.width)) throw new Error(`"${text}" is not a point`);
  return point;
}

export function readPoints(points: Points): readonly Point[] {
  return typeof points === "string" ? points.trim().split(/\s+/).map(readPoint) : points;
}

/** Counts on round the list, so -1 is the last point. */
export function pointAt(points: readonly Point[], index: number): Point {
  const point = points.at(index % points.length);
  if (!point) throw new Error("A line needs points");
  return point;
}

export const distance = (a: Point, b: Point) => Math.hypot(b.x - a.x, b.y - a.y);

/** In degrees, clockwise from the right: 90 points down. */
export const heading = (from: Point, to: Point) =>
  (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;

/** The point that lies `length` away in the direction `degrees`. */
export function step(from: Point, degrees: number, length: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: from.x + Math.cos(radians) * length,
    y: from.y + Math.sin(radians) * length,
    width: from.width,
  };
}

export function mix(a: Point, b: Point, share: number): Point {
  const blend = (from = 0, to = 0) => from + (to - from) * share;
  return { x: blend(a.x, b.x), y: blend(a.y, b.y), width: blend(a.width, b.width) };
}

export const shift = (points: Points, dx: number, dy: number): Point[] =>
  readPoints(points).map((point) => ({ ...point, x: point.x + dx, y: point.y + dy }));

export const flip = (points: Points, axis = MIDLINE): Point[] =>
  readPoints(points).map((point) => ({ ...point, x: 2 * axis - point.x }));

/** Makes `count` things. `share` runs from 0 for the first to 1 for the last. */
export const series = <T>(count: number, make: (share: number, index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(count > 1 ? index / (count - 1) : 0.5, index));
