import {
  between,
  lobules,
  oval,
  paired,
  part,
  rungs,
  scalloped,
  series,
  step,
  stipple,
  strokes,
  symmetric,
  TISSUES,
  tube,
  tubes,
  wash,
  wavy,
} from "../kit";
import { ADRENAL, lobedGland, MAUVE } from "./tissues";

const { artery, cartilage, gland, portalVein, smoothMuscle } = TISSUES;

const TRACHEA = "0,30,56 0,130,56";

/** The pharynx and the thyroid's lobes from behind. */
export const thyroidFromBehind = [
  tubes(
    "cartilage",
    { trachea: [TRACHEA] },
    { inside: strokes(rungs(TRACHEA, 8, 0), cartilage.shade, { width: 3 }) },
  ),
  paired(
    [
      tubes("artery", { carotidArtery: ["-92,130,20 -94,0,19 -92,-130,19"] }),
      lobedGland(
        "thyroidLobe",
        "-48,-70 -66,-44 -79,4 -76,52 -54,76 -28,64 -18,20 -28,-36",
        "thyroid",
        11,
      ),
      tubes("artery", {
        thyroidArteries: [
          "-70,-130,6 -62,-96,5 -53,-66,4 -56,-40,1.5",
          "-116,70,7 -110,22,6 -92,6,5.5 -66,16,4.5 -52,22,3.5 -48,40,2",
          "-64,16,3 -52,6,2.5 -48,-8,2",
        ],
      }),
    ],
    0,
  ),
  part(
    "pharynx",
    symmetric("0,-130 -54,-130! -46,-80 -32,-30 -21,14 -18,70 -18,130! 0,130", 0),
    "smoothMuscle",
    {
      rim: 10,
      lift: 6,
      inside: [
        paired(
          strokes(
            [
              ...between("0,-140 -30,-120 -56,-90", "0,10 -12,12 -24,14", 12),
              "-6,20 -5,130",
              "-13,20 -11,130",
            ],
            smoothMuscle.shade,
            { opacity: 0.6 },
          ),
          0,
        ),
        strokes(["0,-130 0,-10"], smoothMuscle.light, { width: 3 }),
      ],
    },
  ),
  paired(
    [oval(-48, -14, 10, 14, 10), oval(-46, 48, 11, 14, -20)].map((area) =>
      part("parathyroid", area, "fat", { rim: 4, lift: 3 }),
    ),
    0,
  ),
];

const CORTEX = "6,-92 34,-66 68,-14 94,44 78,56 30,34 -24,34 -76,54 -94,40 -66,-18 -26,-70";
const MEDULLA = "2,-42 22,-18 46,16 22,10 -4,8 -28,12 -46,16 -22,-18";

/** An adrenal gland cut open, on its kidney's upper pole. */
export const adrenalSection = [
  part("upperPole", oval(0, 130, 102, 104), "kidney", { rim: 16 }),
  part("adrenalCortex", scalloped(CORTEX, 26, 3), ADRENAL, {
    rim: 8,
    lift: 7,
    outline: 2.4,
    inside: [
      strokes(
        series(64, (share) => [20, 120].map((reach) => step({ x: 0, y: -6 }, share * 354, reach))),
        ADRENAL.shade,
        { width: 1, opacity: 0.4 },
      ),
      wash(tube("-56,20,22 0,-22,70 56,20,22"), ADRENAL.shade, { blur: 5, opacity: 0.7 }),
      part("adrenalMedulla", MEDULLA, "spleen", {
        rim: 5,
        outline: 1,
        inside: stipple(MEDULLA, "spleen", { size: 5, opacity: 0.7 }),
      }),
      part("centralVein", oval(20, 0, 5, 3.4, 30), "vein", { outline: 1 }),
    ],
  }),
];

const ISLET = scalloped(oval(0, 0, 58, 52, -20), 24, 4);

function acinus(degrees: number, reach: number) {
  const centre = step({ x: 0, y: 0 }, degrees, reach);
  const cells = series(7, (_, index) => degrees * 3 + (index * 360) / 7);
  return part(
    "acinus",
    scalloped(oval(centre.x, centre.y, 24, 18, degrees * 2.7), 18, 2.4),
    "gland",
    {
      rim: 5,
      outline: 1,
      inside: [
        strokes(
          cells.map((angle) => [centre, step(centre, angle, 24)]),
          gland.shade,
          { width: 1, opacity: 0.5 },
        ),
        cells
          .map((angle) => step(centre, angle + 26, 13))
          .map(({ x, y }) => wash(oval(x, y, 2.4), gland.ink, { opacity: 0.7 })),
        wash(oval(centre.x, centre.y, 3), gland.light),
      ],
    },
  );
}

/** An islet among the acini, as under a microscope. */
export const pancreaticTissue = [
  wash(oval(0, 0, 130), gland.light),
  series(17, (_, index) => acinus(8 + (index * 360) / 17, 117)),
  series(12, (_, index) => acinus(index * 30, 79 + (index % 3) * 2)),
  part("islet", ISLET, MAUVE, {
    inside: [
      lobules(ISLET, MAUVE, { size: 14, opacity: 0.9 }),
      stipple(ISLET, portalVein, { size: 14, opacity: 0.8 }),
      strokes(
        ["-56,-14 -26,-24 4,-22 24,-48", "-34,40 -14,22 22,22 56,4"].map((line) =>
          wavy(line, 3, 30),
        ),
        artery.base,
        { width: 3 },
      ),
    ],
  }),
];
