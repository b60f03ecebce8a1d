import {
  oval,
  part,
  scalloped,
  series,
  step,
  stipple,
  strokes,
  TISSUES,
  tube,
  tubes,
  wash,
  wavy,
} from "../kit";
import type { Figure } from "../kit";
import { OVARY } from "./tissues";

const { fat, gland, smoothMuscle } = TISSUES;

const follicle = (name: string, x: number, y: number, radius: number): Figure =>
  part(name, oval(x, y, radius), "mucosa", {
    outline: 1.1,
    inside: [
      part(name, oval(x, y, radius * 0.76), "fluid", { outline: 0.6, rim: radius / 5 }),
      part(
        "oocyte",
        oval(x - radius * 0.42, y + radius * 0.36, 2.5 + radius / 8),
        { ...TISSUES.membrane, ink: TISSUES.mucosa.shade },
        { outline: 2.4 },
      ),
    ],
  });

const STROMA = "-92,6 -72,-42 -16,-66 50,-62 94,-26 96,24 56,60 -10,68 -66,48";
const RESTING_FOLLICLES = [
  oval(-74, -6, 3.5),
  oval(-68, -20, 4),
  oval(-72, 10, 3),
  oval(-56, -30, 6),
];

/** An ovary cut open. Its follicles ripen clockwise, and end as corpus luteum and albicans. */
export const ovarySection = [
  tubes("ligament", { ovarianLigament: ["-130,24,16 -84,8,22"] }),
  part("ovarianStroma", STROMA, OVARY, {
    rim: 10,
    lift: 6,
    outline: 2.2,
    inside: [
      stipple(STROMA, OVARY, { size: 6 }),
      tubes("vein", { medullaryVeins: [wavy("-94,14,4 -40,10,3 10,6,1", 2, 24)] }),
      tubes("artery", { medullaryArteries: [wavy("-94,6,3.5 -40,2,3 14,-4,1", 3, 16)] }),
      RESTING_FOLLICLES.map((area) => part("restingFollicle", area, "mucosa", { outline: 1 })),
      follicle("growingFollicle", -34, -40, 11),
      follicle("growingFollicle", -2, -42, 16),
      follicle("follicle", 54, -20, 33),
      part("corpusLuteum", scalloped(oval(22, 36, 30, 23, -12), 13, 4), "nerve", {
        rim: 7,
        inside: wash(scalloped(oval(22, 36, 11, 7, -12), 8, 5), fat.shade),
      }),
      part("corpusAlbicans", scalloped(oval(-38, 40, 15, 10, 20), 9, 3), "ligament", {
        outline: 1,
      }),
    ],
  }),
];

const MEDIASTINUM = { x: 26, y: 14 };
const EPIDIDYMIS = "-14,-58,24 16,-58,30 46,-28,19 56,20,16 46,66,18 36,84,20";
const rayAt = (degrees: number, from: number) =>
  [from, 96].map((reach) => step(MEDIASTINUM, degrees, reach));

/** A testis in sagittal section, with the epididymis on its back, to the right. */
export const testisSection = [
  tubes("vein", {
    pampiniformPlexus: [wavy("30,-130,7 30,-40,6", 4, 40), wavy("48,-130,7 40,-30,6", -4, 34)],
  }),
  tubes("artery", { testicularArtery: [wavy("40,-130,5 34,-40,4", 3, 50)] }),
  tubes(
    "ligament",
    { deferentDuct: ["38,86,11 62,82,10 76,36,9 70,-40,9 60,-130,9"] },
    { lift: 3 },
  ),
  part("epididymis", tube(EPIDIDYMIS), "smoothMuscle", {
    rim: 5,
    lift: 4,
    inside: strokes([wavy(EPIDIDYMIS, 6, 9)], smoothMuscle.shade),
  }),
  part("testis", oval(-14, 20, 55, 72, 10), "ligament", { lift: 5 }),
  part("testis", oval(-14, 20, 50, 67, 10), "gut", {
    rim: 7,
    outline: 0.8,
    inside: [
      strokes(
        series(8, (share) => wavy(rayAt(106 + share * 147, 24), 4.5, 9)),
        gland.ink,
        { width: 1.4, opacity: 0.6 },
      ),
      strokes(
        series(9, (share) => rayAt(95.5 + share * 168, 0)),
        TISSUES.ligament.light,
        { width: 2.4 },
      ),
      wash(oval(30, 16, 14, 30, 8), TISSUES.ligament.light),
    ],
  }),
];
