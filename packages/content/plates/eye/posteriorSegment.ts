import {
  between,
  clipped,
  highlight,
  lobules,
  merge,
  oval,
  part,
  readPoints,
  series,
  strokes,
  TISSUES,
  tube,
  wash,
  zone,
} from "../kit";
import type { Area, Figure, Point, Points, Tones } from "../kit";
import { arc, BEARING, CENTRE, onGlobe, RADIUS, SCLERA } from "./globe";

const { artery, fluid, ligament, muscle, nerve, vein } = TISSUES;
const CHOROID: Tones = { light: "#b5524e", base: "#963b3e", shade: "#66242b", ink: "#541f25" };
const RETINA: Tones = { light: "#fbc9a4", base: "#f4ad86", shade: "#d98660", ink: "#9a5838" };
const VITREOUS: Tones = { light: "#f8fcfd", base: "#e6f1f4", shade: "#b3ccd6", ink: fluid.ink };

const corner = (point: Point): Point => ({ ...point, sharp: true });
const withCorners = (line: Point[]) =>
  line.map((point, index) => (index % (line.length - 1) === 0 ? corner(point) : point));

/** A coat between two radii, open to the front. Its outer and inner face end at the given bearings. */
const coat = (outer: number, inner: number, outerEdge: number, innerEdge = outerEdge): Area => [
  ...withCorners(arc(outerEdge, 360 - outerEdge, outer)),
  ...withCorners(arc(360 - innerEdge, innerEdge, inner)),
];

export const vitreousBody = clipped(
  "60,660! 660,660! 660,1100! 60,1100!",
  part("vitreousBody", oval(CENTRE.x, CENTRE.y, RADIUS.retina + 4), VITREOUS, {
    rim: 60,
    outline: 0,
    inside: [
      wash(tube("360,716,34 372,800,18 404,920,14 434,1026,22"), VITREOUS.shade, { opacity: 0.22 }),
      highlight(oval(262, 800, 44, 70, 20), { opacity: 0.7, blur: 16 }),
    ],
  }),
);

/** The bearing at a share of the way round the back, from one ora serrata to the other. */
const behindOra = (share: number) => BEARING.oraSerrata + share * (360 - 2 * BEARING.oraSerrata);

const CHOROID_AREA = coat(RADIUS.choroid, RADIUS.retina, BEARING.oraSerrata);

const choroid = part("choroid", CHOROID_AREA, CHOROID, {
  outline: 1,
  inside: series(84, (share, index) => {
    const bearing = behindOra(share);
    const { x, y } = onGlobe(bearing, 242 + 2.5 * Math.sin(index * 2.4));
    return wash(oval(x, y, 3.6, 2.2, bearing), index % 3 ? artery.light : vein.base, {
      opacity: 0.7,
    });
  }),
});

/** The retina thins out towards the ora serrata, and dips at the fovea. */
function retinalThickness(bearing: number): number {
  const fromFovea = Math.abs(bearing - BEARING.fovea);
  const fromOra = BEARING.fovea - BEARING.oraSerrata - fromFovea;
  const full = RADIUS.retina - RADIUS.vitreous;
  return full * (1 - Math.exp(-(fromOra + 1) / 6) - 0.45 * Math.exp(-((fromFovea / 3) ** 2)));
}

const RETINA_AREA = [
  ...withCorners(arc(360 - BEARING.oraSerrata, BEARING.oraSerrata, RADIUS.retina)),
  ...series(117, (share) => {
    const bearing = behindOra(share);
    return onGlobe(bearing, RADIUS.retina - retinalThickness(bearing));
  }),
];

const MACULA = tube(arc(BEARING.fovea - 7, BEARING.fovea + 7, 226, 20));

const retina = part("retina", RETINA_AREA, RETINA, {
  outline: 1,
  inside: [
    wash(MACULA, "#f0b400", { blur: 3 }),
    strokes([arc(70, 290, 230)], RETINA.shade, { width: 2.4, dash: "0.5 4" }),
    zone("macula", MACULA),
  ],
});

export const innerCoats = [choroid, retina];

const NERVE = `404,1035! 420,1029 435,1031 446,1020 464,1012! 472,1026! 469,1046 477,1076 494,1120 506,1180 512,1270!
  452,1270! 446,1190 436,1134 428,1092 420,1062 407,1049!`;
const NERVE_SHEATH =
  "366,1089! 396,1090 416,1106 424,1140 434,1194 440,1270! 524,1270! 518,1176 507,1118 498,1074 506,1050 530,1028! 450,1064!";

const CENTRAL_ARTERY = [
  "478,1270,4 472,1184,4 461,1124,4 448,1076,4 434,1032,3.6",
  "434,1032,3 420,1031,2.6 404,1036,2 390,1038,0.6",
  "434,1032,3 445,1021,2.6 470,1010,2.2 506,984,0.6",
];
const CENTRAL_VEIN = [
  "486,1270,4.4 480,1184,4.4 468,1122,4.4 454,1074,4.4 439,1032,4",
  "439,1032,3 448,1024,2.6 472,1013,2.2 496,997,0.6",
];

const SCLERA_AREA = coat(RADIUS.sclera, RADIUS.choroid, BEARING.limbus, BEARING.limbus - 1);

export const sclera = part("sclera", merge(SCLERA_AREA, NERVE_SHEATH), SCLERA, {
  rim: 4,
  inside: strokes([arc(34, 326, 257), arc(36, 324, 263)], SCLERA.shade, {
    width: 0.7,
    dash: "26 7",
    opacity: 0.7,
  }),
});

export const opticNerve = [
  part("opticNerve", NERVE, "nerve", {
    rim: 7,
    outline: 1.1,
    inside: [
      strokes(
        between(
          "408,1040 426,1060 440,1130 452,1194 458,1270",
          "466,1018 464,1048 488,1120 500,1182 506,1270",
          8,
        ),
        nerve.shade,
        { width: 0.9, opacity: 0.7 },
      ),
      strokes([arc(153, 167, 256), arc(153, 167, 263)], ligament.ink, {
        width: 1.4,
        dash: "2 4",
        opacity: 0.7,
      }),
    ],
  }),
  part("centralVein", merge(...CENTRAL_VEIN.map(tube)), "vein", { flat: "base", outline: 0 }),
  part("centralArtery", merge(...CENTRAL_ARTERY.map(tube)), "artery", { flat: "base", outline: 0 }),
  zone("opticDisc", tube(arc(BEARING.disc - 1, BEARING.disc + 1, 230, 14))),
];

const ORBITAL_FAT = "96,900! 630,900! 610,1110 566,1270! 330,1270! 196,1110 128,1006";

export const orbitalFat = part("orbitalFat", ORBITAL_FAT, "membrane", {
  outline: 0,
  inside: lobules(ORBITAL_FAT, "fat", { size: 20, opacity: 0.3 }),
});

function rectus(name: string, inner: string, outer: string, tendon: Points): Figure {
  const outline = [...readPoints(inner), ...readPoints(outer).slice(1).toReversed()];
  return part(name, outline, "muscle", {
    rim: 8,
    outline: 1.3,
    inside: [
      wash(tube(tendon), ligament.base, { blur: 14 }),
      strokes(between(inner, outer, 8), muscle.shade, { width: 0.9, opacity: 0.45 }),
    ],
  });
}

export const rectusMuscles = [
  rectus(
    "lateralRectus",
    "119,698! 96,762 90,830 104,906 146,996 220,1096 300,1196 362,1270!",
    "119,698! 88,750 74,830 80,918 112,1020 176,1130 250,1220 300,1270!",
    "116,690,70 84,780,70 80,830,60",
  ),
  rectus(
    "medialRectus",
    "586,672! 616,734 630,820 622,900 600,1000 574,1100 552,1200 540,1270!",
    "586,672! 626,724 650,816 654,906 646,1010 628,1112 602,1210 584,1270!",
    "586,670,70 620,730,60",
  ),
];
