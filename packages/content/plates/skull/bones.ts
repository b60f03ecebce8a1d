import {
  along,
  highlight,
  part,
  readPoints,
  section,
  series,
  shift,
  step,
  TISSUES,
  tube,
  wash,
} from "../kit";
import type { Area, Figure, Point, Points, Tones } from "../kit";

/** As in an atlas, each bone keeps one tint in every view. */
export const TINTS = {
  frontalBone: { light: "#fdf3cf", base: "#f3dc9c", shade: "#c4a258", ink: "#7d6430" },
  parietalBone: { light: "#fce6d6", base: "#f0c4a8", shade: "#c48d6e", ink: "#82563e" },
  temporalBone: { light: "#e6f0d6", base: "#c5d8ab", shade: "#8aa46e", ink: "#55683f" },
  occipitalBone: { light: "#dfeaf5", base: "#b6cce3", shade: "#7995b7", ink: "#48607e" },
  sphenoidBone: { light: "#f8d6d6", base: "#e8acb0", shade: "#b8737c", ink: "#7c464e" },
  zygomaticBone: { light: "#fde2b9", base: "#f2bf82", shade: "#c58a48", ink: "#82562a" },
  nasalBone: { light: "#dff2ee", base: "#aed8d0", shade: "#6fa69e", ink: "#416c66" },
  maxilla: { light: "#f1e7f4", base: "#d8c5e0", shade: "#a088b0", ink: "#655074" },
  /** The mandible, and the small bones of the orbit and the nose. */
  plainBone: TISSUES.bone,
} satisfies Record<string, Tones>;

export type SkullBone = keyof typeof TINTS;

/** A fixed number from -1 to 1 that looks random. */
const jitter = (seed: number) => Math.sin(seed * seed * 1.7 + seed);

/** The uneven interlocking of two bones along a line. */
export function serrated(line: Points, depth: number): Point[] {
  const count = 2 * section(line, 0, 1).length;
  return series(count, (share, index) => {
    if (share === 0 || share === 1) return along(line, share);
    const spot = along(line, share + (0.4 * jitter(index + 7)) / count);
    const swing = (-1) ** index * (0.55 + 0.5 * jitter(index)) + 0.6 * Math.sin(index * 0.6);
    return step(spot, spot.angle + 90, depth * swing);
  });
}

/** One bone of a larger outline. Its edge makes the suture with the bones drawn before it. */
export const inlay = (name: string, tones: Tones, ...edges: Points[]): Figure =>
  part(name, edges.flatMap(readPoints), tones, { outline: 1.3, rim: 3 });

export const DUSK = "#5e3420";

/** Darkens a hollow or a side that turns away, whatever the tints beneath. */
export const dusk = (area: Area, opacity: number, blur: number): Figure =>
  wash(area, DUSK, { opacity, blur });

/** A bony ridge that dies away at both ends: a lit crest over its own shadow. */
export function ridge(line: Points, width: number): Figure {
  const crest = series(16, (share) => ({
    ...along(line, share),
    width: width * (0.2 + Math.sin(share * Math.PI)),
  }));
  return [
    dusk(tube(shift(crest, width * 0.3, width * 0.9)), 0.2, width / 2),
    highlight(tube(crest), { opacity: 0.45, blur: width / 2 }),
  ];
}

export const foramen = (area: Area): Figure => [
  dusk(area, 0.9, 3),
  wash(area, TISSUES.hollow.shade, { opacity: 0.85 }),
];
