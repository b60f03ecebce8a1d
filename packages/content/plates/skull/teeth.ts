import { along, part, readPoints, tube } from "../kit";
import type { Figure, Points } from "../kit";
import { dusk } from "./bones";

/** Crowns in a unit square, with the biting edge at y 0 and the neck at y 1. */
const CROWNS = {
  incisor: "0.08,0! 0.5,-0.02 0.9,0.02 1,0.3 0.84,0.8 0.5,1 0.16,0.8 0,0.3",
  canine: "0.48,-0.1! 0.9,0.14 1,0.38 0.82,0.82 0.5,1.02 0.18,0.82 0,0.38 0.08,0.14",
  premolar: "0.5,-0.08 0.9,0.14 1,0.42 0.8,0.86 0.5,1 0.2,0.86 0,0.42 0.1,0.14",
  molar:
    "0.26,-0.05 0.5,0.08! 0.74,-0.05 0.96,0.16 1,0.5 0.84,0.94 0.5,0.96 0.16,0.94 0,0.5 0.04,0.16",
};

const QUADRANT = [
  "incisor",
  "incisor",
  "canine",
  "premolar",
  "premolar",
  "molar",
  "molar",
  "molar",
] as const;

export interface Quadrant {
  /** The line of the biting edges, from the midline backwards. */
  bite: Points;
  /** How wide each of the eight teeth looks, relative to the others. */
  widths: readonly number[];
  /** The first crown's height, negative in the upper jaw. */
  rise: number;
  /** How far the first tooth's neck lies behind its edge. */
  slant?: number;
}

const sum = (numbers: readonly number[]) => numbers.reduce((total, next) => total + next, 0);

/** Each tooth's kind, and a function that moves points from the unit square to its socket. */
function socketsOf({ bite, widths, rise, slant = 0 }: Quadrant) {
  const contact = (index: number) => along(bite, sum(widths.slice(0, index)) / sum(widths));
  return QUADRANT.map((kind, index) => {
    const [front, back] = [contact(index), contact(index + 1)];
    const [breadth, height] = [back.x - front.x, rise * (1 - 0.05 * index)];
    const seat = (points: Points) =>
      readPoints(points).map(({ x, y, width = 0, sharp }) => ({
        x: front.x + x * breadth + y * slant * 0.62 ** index,
        y: front.y + x * (back.y - front.y) + y * height,
        width: width * Math.min(breadth, 22),
        sharp,
      }));
    return { kind, seat };
  });
}

export const crowns = (quadrant: Quadrant): Figure =>
  socketsOf(quadrant)
    .map(({ kind, seat }) => part(kind, seat(CROWNS[kind]), "tooth", { rim: 4, outline: 1.1 }))
    .reverse();

/** The furrows that the jaw shows between the roots. */
export const rootFurrows = (quadrant: Quadrant): Figure =>
  socketsOf(quadrant).map(({ seat }) =>
    dusk(tube(seat("1,0.8,0.2 1,1.4,0.36 0.96,2.2,0.05")), 0.2, 2),
  );
