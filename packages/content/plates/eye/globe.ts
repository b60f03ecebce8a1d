import { series, step } from "../kit";
import type { Point, Tones } from "../kit";

export const SCLERA: Tones = {
  light: "#ffffff",
  base: "#f5f2ec",
  shade: "#bdb6b0",
  ink: "#756b66",
};

export const CENTRE: Point = { x: 360, y: 820 };

/** How far from the centre each coat's outer face lies. The coats are thicker than in life. */
export const RADIUS = { sclera: 270, choroid: 250, retina: 234, vitreous: 218 };

/** In degrees from the front pole. Positive bearings lie on the side of the nose. */
export const BEARING = { limbus: 30, oraSerrata: 64, disc: 160, fovea: 180 };

export const onGlobe = (bearing: number, radius: number, width = 0): Point => ({
  ...step(CENTRE, bearing - 90, radius),
  width,
});

export const arc = (from: number, to: number, radius: number, width = 0): Point[] =>
  series(Math.ceil(Math.abs(to - from) / 6) + 1, (share) =>
    onGlobe(from + (to - from) * share, radius, width),
  );
