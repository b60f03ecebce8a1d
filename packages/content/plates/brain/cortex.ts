import { merge, readPoints, series, shift, step, strokes, tube, wash } from "../kit";
import type { Area, Figure, Point, Points } from "../kit";
import { fit, measure } from "../kit/curves";
import { distance } from "../kit/points";
import { shapeOf } from "../kit/shapes";

const NOTCH = { depth: 8, reach: 9 };

/** A sulcus that strays a little from its course, each in a rhythm of its own. */
export function meandering(course: Points): Point[] {
  const { length, at } = measure(fit(course));
  const phase = readPoints(course).reduce((sum, { x, y }) => sum + x + y, 0);
  return series(Math.ceil(length / 7) + 1, (share) => {
    const spot = at(share);
    const stray = 2.2 * Math.sin((share * length) / 7 + phase);
    return step(spot, spot.angle + 90, stray * Math.sqrt(Math.sin(share * Math.PI)));
  });
}

/** An outline that dips wherever a sulcus crosses it, so that the gyri bulge in between. */
export function notched(outline: Points, sulci: readonly Points[]): Area {
  const { length, at } = measure(shapeOf(outline).rings.flat());
  const furrows = sulci.flatMap((sulcus) => fit(sulcus));
  return series(Math.ceil(length / 3), (share) => {
    const spot = at(share);
    const gap = Math.min(...furrows.map((furrow) => distance(spot, furrow)));
    return step(spot, spot.angle + 90, NOTCH.depth * Math.exp(-gap / NOTCH.reach));
  }).slice(1);
}

function cleft(sulcus: Points, width: number): Area {
  const line = fit(sulcus);
  const taper = (index: number) => 0.25 + 0.75 * Math.sin((Math.PI * index) / line.length) ** 0.5;
  return tube(line.map((point, index) => ({ ...point, width: width * taper(index) })));
}

/** Sulci with the light and shade that round off the gyri between them. */
export function relief(sulci: readonly Points[], ink: string, width = 3): Figure {
  const clefts = (spread: number) => merge(...sulci.map((sulcus) => cleft(sulcus, width * spread)));
  const litBanks = sulci.map((sulcus) => shift(sulcus, 9, 11));
  return [
    strokes(litBanks, "#ffffff", { width: 9, opacity: 0.45, blur: 4 }),
    strokes(sulci, ink, { width: 10 + width, opacity: 0.42, blur: 5 }),
    wash(clefts(2), ink, { opacity: 0.25 }),
    wash(clefts(0.9), ink),
  ];
}
