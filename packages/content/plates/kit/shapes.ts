import { fit, measure } from "./curves";
import { flip, heading, MIDLINE, pointAt, readPoints, series, step } from "./points";
import type { Point, Points } from "./points";

type Ring = readonly Point[];

/** Closed polygons. Those that run clockwise add to the shape, and the others are holes. */
export interface Shape {
  rings: readonly Ring[];
}

/** A shape, or the points on its outline. */
export type Area = Shape | Points;

function isClockwise(ring: Ring): boolean {
  const sweeps = ring.map(({ x, y }, index) => {
    const next = pointAt(ring, index + 1);
    return x * next.y - next.x * y;
  });
  return sweeps.reduce((sum, sweep) => sum + sweep) > 0;
}

const solid = (ring: Ring): Shape => ({ rings: [isClockwise(ring) ? ring : ring.toReversed()] });

export const shapeOf = (area: Area): Shape =>
  typeof area === "object" && "rings" in area ? area : solid(fit(area, "closed"));

/** A whole outline from one half that starts and ends on the axis. */
export const symmetric = (half: Points, axis = MIDLINE): Shape =>
  shapeOf([...readPoints(half), ...flip(half, axis).slice(1, -1).reverse()]);

function onEllipse(centre: Point, rx: number, ry: number, tilt: number, radians: number): Point {
  return step(step(centre, tilt, rx * Math.cos(radians)), tilt + 90, ry * Math.sin(radians));
}

export function oval(x: number, y: number, rx: number, ry = rx, tilt = 0): Shape {
  const corners = 14 + Math.ceil(rx + ry);
  return solid(series(corners, (share) => onEllipse({ x, y }, rx, ry, tilt, share * 2 * Math.PI)));
}

/** A shape round a centre line with widths. Its ends are round, or nearly flat where sharp. */
export function tube(centreLine: Points): Shape {
  const line = fit(centreLine);
  if (!line.some(({ width }) => width)) throw new Error("A tube needs widths: x,y,width");
  const stations = line.map((point, index) => ({
    ...point,
    angle: heading(line[index - 1] ?? point, line[index + 1] ?? point),
  }));
  const side = (turn: number) =>
    stations.map((spot) => step(spot, spot.angle + turn, (spot.width ?? 0) / 2));
  const cap = (end: Point, inner: Point) => {
    const radius = (end.width ?? 0) / 2;
    const bulge = end.sharp ? radius * CUT_END_BULGE : radius;
    return series(15, (share) =>
      onEllipse(end, bulge, radius, heading(inner, end), (share - 0.5) * Math.PI),
    );
  };
  return solid([
    ...cap(pointAt(readPoints(centreLine), 0), pointAt(line, 1)),
    ...side(-90),
    ...cap(pointAt(line, -1), pointAt(line, -2)),
    ...side(90).reverse(),
  ]);
}

/** How far a tube's cut end bulges, as a share of its radius. */
export const CUT_END_BULGE = 0.38;

/** Overlapping areas as one shape with one outline. */
export const merge = (...areas: Area[]): Shape => ({
  rings: areas.flatMap((area) => shapeOf(area).rings),
});

/** An area with true holes. Each must lie wholly inside it, clear of any merged overlap. */
export const pierce = (area: Area, ...holes: Area[]): Shape => ({
  rings: [...shapeOf(area).rings, ...merge(...holes).rings.map((ring) => ring.toReversed())],
});

/** An area whose edge bulges about every `size` units: a gland, fat, an auricle. */
export function scalloped(area: Area, size: number, depth = size / 5): Shape {
  const rings = shapeOf(area).rings.map((ring) => {
    const { length, at } = measure(ring);
    const bulges = Math.ceil(length / size);
    return series(bulges * 10 + 1, (share) => {
      const spot = at(share);
      const unevenness = 0.3 * Math.sin(share * Math.PI * 2 * Math.ceil(bulges / 4));
      const lift = Math.abs(Math.sin((share * bulges + unevenness) * Math.PI));
      return step(spot, spot.angle - 90, depth * (lift - 0.5));
    });
  });
  return { rings };
}

function encloses(ring: Ring, { x, y }: Point): boolean {
  let inside = false;
  let a = pointAt(ring, -1);
  for (const b of ring) {
    if (a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x)) inside = !inside;
    a = b;
  }
  return inside;
}

/** The lines that bound a shape, without those that merging has buried. */
export function edgesOf({ rings }: Shape): Point[][] {
  const solids = rings.filter(isClockwise);
  return rings.flatMap((ring) => {
    const covers = solids.includes(ring) ? solids.filter((other) => other !== ring) : [];
    const runs: Point[][] = [[]];
    for (const point of ring) {
      if (covers.some((cover) => encloses(cover, point))) runs.push([]);
      else runs.at(-1)?.push(point);
    }
    return runs.filter((run) => run.length > 1);
  });
}

export function boundsOf(points: readonly Point[]) {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
