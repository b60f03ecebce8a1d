import { between, oval, part, placed, stipple, strokes, TISSUES, tubes, wash, wavy } from "../kit";
import { HYPOTHALAMUS } from "./tissues";

const { artery, brain, greyMatter, whiteMatter } = TISSUES;

const SPHENOID =
  "-190,-6! -80,-14 -46,-24! -42,2 -28,27 4,33 31,20 35,-14! 46,-12 52,26 92,120! -190,120!";
const ANTERIOR_LOBE = "-3,-32! -10,-17 -28,-9 -34,8 -20,23 4,25! 3,4 3,-14";

/** The gland in the sella, with the face to the left. The stalk shares the hypothalamus's colour. */
const sella = [
  part("sphenoid", SPHENOID, "bone", {
    rim: 5,
    outline: 1.2,
    inside: [
      stipple(SPHENOID, "bone", { size: 6 }),
      part("sphenoidSinus", "-104,10 -62,4 -46,32 -12,48 -18,76 -90,70", "boneFar", {
        rim: 9,
        outline: 1,
      }),
    ],
  }),
  part(
    "posteriorPituitary",
    "-24,-58! -6,-40 0,-16 0,4 4,25! 21,20 28,4 20,-10 10,-20 12,-40 30,-58!",
    HYPOTHALAMUS,
    {
      rim: 4,
      outline: 1.2,
      inside: strokes(between("-10,-56 2,-28 8,18", "16,-56 8,-24 22,8", 3), HYPOTHALAMUS.shade, {
        width: 0.8,
      }),
    },
  ),
  part("anteriorPituitary", ANTERIOR_LOBE, "gland", {
    rim: 5,
    outline: 1.2,
    inside: [
      stipple(ANTERIOR_LOBE, "gland", { size: 4 }),
      strokes(["-2,-28 -6,-12 -24,-2", "-2,-24 -3,-6 -6,16", "-6,-12 -12,-2 -22,14"], artery.base, {
        width: 0.8,
        opacity: 0.7,
      }),
    ],
  }),
];

export const pituitarySection = placed({ x: 4, y: 8, scale: 1.55 }, sella);

/** The diencephalon in median section, with the face to the left. */
export const diencephalon = [
  part(
    "cerebrum",
    "-130,-130! 130,-130! 130,-10! 98,-34 40,-50 -40,-40 -52,-10 -74,22 -130,32!",
    "brain",
    {
      rim: 7,
      inside: strokes(
        [wavy("-108,6 -106,-60 -50,-106 40,-110 110,-70", 2, 44), "-100,14 -82,4 -70,-14"],
        brain.shade,
        { width: 2.4 },
      ),
    },
  ),
  part("fourthVentricle", "66,44! 98,72! 76,110!", "fluid", { outline: 0 }),
  part("cerebellum", "86,34 104,18 140,24 140,110 90,106 86,88 94,72! 82,54", "brain", {
    rim: 5,
    inside: strokes(between("86,42 100,30 124,28", "90,88 104,84 124,90", 8), brain.shade),
  }),
  part("septumPellucidum", "-72,-50 -30,-80 40,-76 72,-50 50,-20 -44,-20", "greyMatter", {
    flat: "light",
    outline: 1,
  }),
  part("tectum", "52,-10 68,2 74,12 71,18! 78,26 74,36 80,54! 56,30", "whiteMatter", {
    rim: 3,
    outline: 1.2,
  }),
  part(
    "brainstem",
    "10,-20! 16,14 29,36! 19,54 24,82 46,100! 56,140! 88,140! 76,90 68,50 60,16 50,-20!",
    "whiteMatter",
    {
      rim: 8,
      inside: strokes(between("22,52 36,46 50,44", "34,90 48,86 60,80", 6), whiteMatter.shade, {
        width: 1,
      }),
    },
  ),
  strokes(["50,-12 61,16 70,54"], TISSUES.fluid.shade, { width: 3.4 }),
  part("thalamus", oval(12, -34, 46, 28, 8), "greyMatter", {
    rim: 9,
    inside: wash(oval(4, -32, 8, 6), greyMatter.light),
  }),
  tubes("whiteMatter", { fornix: ["62,-62,6 14,-68,8 -26,-56,8 -42,-28,7"] }),
  tubes("whiteMatter", {
    corpusCallosum: ["-50,-28,4 -72,-38,13 -80,-58,18 -50,-82,15 10,-88,13 62,-76,15 82,-52,22"],
  }),
  part("pinealGland", "54,-14! 68,-23 86,-21 98,-10 86,0 70,-4", "thyroid", { rim: 5, lift: 3 }),
  placed({ x: -30, y: 58, scale: 0.62 }, sella),
  part(
    "hypothalamus",
    "-42,-26 -20,-14 14,-5 12,11 -8,19 -22,33! -34,33! -42,18 -50,6 -48,-12",
    HYPOTHALAMUS,
    { rim: 6, outline: 1.2 },
  ),
  part("mammillaryBody", oval(8, 17, 7), "whiteMatter", { outline: 1.2 }),
  part("opticChiasm", oval(-53, 18, 11, 6.5, 35), "nerve", { outline: 1.2 }),
];
