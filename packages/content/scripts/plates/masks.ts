import type { Plate, Point } from "../../plates/kit";
import { CANVAS_WIDTH, distance, series } from "../../plates/kit/points";
import { wholeCanvas } from "../../plates/kit/svg";
import type { Frame } from "../../plates/kit/svg";
import { rasterize } from "./raster";

/** The canvas pixels where a structure is visible, as rising indexes, row after row. */
export type Mask = readonly number[];

const RGBA = 4;
const CHANNEL_COLORS = ["#f00", "#0f0", "#00f"];
const MARGIN = 3;
const NEAR_RADIUS = 14;

const spotOf = (pixel: number): Point => ({
  x: pixel % CANVAS_WIDTH,
  y: Math.floor(pixel / CANVAS_WIDTH),
});

export const covers = (mask: Mask, { x, y }: Point) =>
  mask.includes(Math.floor(y) * CANVAS_WIDTH + Math.floor(x));

const flatColors = (plate: Plate, colorOf: (name: string) => string, withDetails: boolean) =>
  rasterize(plate, { kind: "mask", colorOf, withDetails }, wholeCanvas(plate.height))
    .raw()
    .toBuffer();

function pixelsAbove(threshold: number, image: Buffer, channel: number): Mask {
  const pixels = [];
  for (let start = 0; start < image.length; start += RGBA) {
    const strength = ((image[start + channel] ?? 0) * (image[start + 3] ?? 0)) / 255;
    if (strength > threshold) pixels.push(start / RGBA);
  }
  return pixels;
}

/** Paints each labelled structure bright and all others black, one structure to a channel. */
export async function masksOf(plate: Plate): Promise<Map<string, Mask>> {
  const names = Object.keys(plate.labels);
  const size = CHANNEL_COLORS.length;
  const batches = series(Math.ceil(names.length / size), async (_, index) => {
    const batch = names.slice(index * size, (index + 1) * size);
    const colorOf = (name: string) => CHANNEL_COLORS[batch.indexOf(name)] ?? "#000";
    const image = await flatColors(plate, colorOf, false);
    return batch.map((name, channel) => [name, pixelsAbove(160, image, channel)] as const);
  });
  return new Map((await Promise.all(batches)).flat());
}

/** The part of the canvas that holds art. */
export async function frameOf(plate: Plate): Promise<Frame> {
  const art = pixelsAbove(0, await flatColors(plate, () => "#fff", true), 0);
  if (art.length === 0) throw new Error("The drawing is empty");
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const pixel of art) {
    const { x, y } = spotOf(pixel);
    left = Math.min(left, x - MARGIN);
    top = Math.min(top, y - MARGIN);
    right = Math.max(right, x + 1 + MARGIN);
    bottom = Math.max(bottom, y + 1 + MARGIN);
  }
  return { left, top, width: right - left, height: bottom - top };
}

/** Each pixel's distance from the mask's edge, by one sweep down and one up. */
function depthsOf(mask: Mask): (pixel: number) => number {
  const depths = new Float32Array((mask.at(-1) ?? 0) + 1);
  const depthAt = (pixel: number) => depths[pixel] ?? 0;
  const viaNeighbours = (pixel: number, side: number) => {
    const nextRow = pixel + side * CANVAS_WIDTH;
    return Math.min(
      Math.min(depthAt(pixel + side), depthAt(nextRow)) + 1,
      Math.min(depthAt(nextRow - 1), depthAt(nextRow + 1)) + Math.SQRT2,
    );
  };
  for (const pixel of mask) depths[pixel] = viaNeighbours(pixel, -1);
  for (const pixel of mask.toReversed()) {
    depths[pixel] = Math.min(depthAt(pixel), viaNeighbours(pixel, 1));
  }
  return depthAt;
}

/** The centre of the pixel that lies deepest inside the mask, if there is any. */
export function deepestSpot(mask: Mask, near?: Point): Point | undefined {
  const depthAt = depthsOf(mask);
  const pixels = near ? mask.filter((pixel) => distance(spotOf(pixel), near) <= NEAR_RADIUS) : mask;
  const greatest = pixels.reduce((depth, pixel) => Math.max(depth, depthAt(pixel)), 0);
  // An even tube is equally deep all along, and its middle reads best.
  const deepest = pixels.filter((pixel) => depthAt(pixel) >= greatest * 0.95).map(spotOf);
  const mean = (axis: "x" | "y") =>
    deepest.reduce((sum, spot) => sum + spot[axis], 0) / deepest.length;
  const centre = { x: mean("x"), y: mean("y") };
  const [middle] = deepest.sort((a, b) => distance(a, centre) - distance(b, centre));
  return middle && { x: middle.x + 0.5, y: middle.y + 0.5 };
}
