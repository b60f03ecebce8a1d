import { distance, heading, mix, pointAt, readPoints, series, step } from "./points";
import type { Point, Points } from "./points";

const SAMPLE_SPACING = 3;
const HANDLE_SHARE = 0.36;

/** The Bézier handle that leaves `point` for `next`, halving the bend unless it is a corner. */
function handle(previous: Point, point: Point, next: Point): Point {
  const [behind, ahead] = [distance(previous, point), distance(point, next)];
  if (point.sharp || behind === 0) return mix(point, next, HANDLE_SHARE);
  const tangent = heading(
    step(point, heading(point, previous), 1),
    step(point, heading(point, next), 1),
  );
  const length = Math.min(ahead, 2 * behind) * HANDLE_SHARE;
  const [before = 0, here = 0, after = 0] = [previous.width, point.width, next.width];
  // A tube's waists and bulges stay at the points that state them.
  const slopes = [(here - before) / behind, ahead && (after - here) / ahead, 0];
  const [, slope = 0] = slopes.sort((a, b) => a - b);
  return { ...step(point, tangent, length), width: here + slope * length };
}

/** The smooth curve through the points, as many close points. */
export function fit(through: Points, ends: "open" | "closed" = "open"): Point[] {
  const points = readPoints(through);
  const last = ends === "closed" ? points.length : points.length - 1;
  const at = (index: number) =>
    pointAt(points, ends === "closed" ? index : Math.max(0, Math.min(last, index)));

  const spans = series(last, (_, index) => {
    const [from, to] = [at(index), at(index + 1)];
    const leaving = handle(at(index - 1), from, to);
    const arriving = handle(at(index + 2), to, from);
    const length = distance(from, to);
    const samples = Math.ceil(Math.max(length / SAMPLE_SPACING, Math.min(length / 1.5, 6)));
    return series(samples + 1, (t) => {
      const middle = mix(leaving, arriving, t);
      return mix(mix(mix(from, leaving, t), middle, t), mix(middle, mix(arriving, to, t), t), t);
    }).slice(0, -1);
  });
  return [...spans.flat(), at(last)];
}

export interface Station extends Point {
  width: number;
  /** The line's direction here, in degrees. */
  angle: number;
}

/** Measures a fitted line, and finds the spot at any share of its length. */
export function measure(points: readonly Point[]) {
  let length = 0;
  const reached = points
    .slice(1)
    .map((to, from) => (length += distance(pointAt(points, from), to)));
  const at = (share: number): Station => {
    const goal = Math.min(share, 1) * length;
    const index = reached.findIndex((sum) => sum >= goal);
    const [from, to] = [pointAt(points, index), pointAt(points, index + 1)];
    const {
      x,
      y,
      width = 0,
    } = mix(from, to, (goal - (reached[index - 1] ?? 0)) / distance(from, to));
    return { x, y, width, angle: heading(from, to) };
  };
  return { length, at };
}

/** The spot at a share of a line's length, from 0 to 1. */
export const along = (line: Points, share: number): Station => measure(fit(line)).at(share);

/** The piece of a line between two shares of its length: one section of the colon. */
export function section(line: Points, from: number, to: number): Point[] {
  const { length, at } = measure(fit(line));
  const count = Math.ceil((length * Math.abs(to - from)) / 10) + 1;
  return series(count, (share) => at(from + (to - from) * share));
}

/** Lines across a tube, bowed by a share of its width: tracheal rings, haustra, folds. */
export function rungs(line: Points, count: number, bow = 0.15): Point[][] {
  const { at } = measure(fit(line));
  return series(count, (_, index) => {
    const spot = at((index + 0.5) / count);
    return [
      step(spot, spot.angle - 90, spot.width / 2),
      step(spot, spot.angle, spot.width * bow),
      step(spot, spot.angle + 90, spot.width / 2),
    ];
  });
}

/** Lines that change evenly from the first into the last: muscle fibres, medullary rays. */
export function between(first: Points, last: Points, count: number): Point[][] {
  const [from, to] = [measure(fit(first)), measure(fit(last))];
  return series(count, (share) => series(12, (t) => mix(from.at(t), to.at(t), share)));
}

/** A line that winds about the given one: a coiled duct, a suture, a tortuous artery. */
export function wavy(line: Points, amplitude: number, wavelength: number): Point[] {
  const { length, at } = measure(fit(line));
  const quarters = 2 * Math.ceil((2 * length) / wavelength);
  return series(quarters + 1, (share, index) => {
    const spot = at(share);
    return step(spot, spot.angle + 90, amplitude * Math.sin((index * Math.PI) / 2));
  });
}
