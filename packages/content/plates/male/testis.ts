import { between, faded, lobules, oval, part, shift, strokes, TISSUES, tubes, wavy } from "../kit";
import type { Figure, Points, Tones } from "../kit";

const { ligament, muscle } = TISSUES;

const TUBULES: Tones = { light: "#fbe6d0", base: "#eec9ab", shade: "#c08a6c", ink: "#8a5d48" };

export const DUCT: Tones = { light: "#e3f1dc", base: "#b5d4b4", shade: "#76a184", ink: "#476e58" };

const PARENCHYMA = oval(496, 1166, 80, 114, 12);

const SEPTA = [
  ...between("560,1112 546,1076 510,1020", "552,1138 476,1124 380,1150", 4),
  ...between("552,1146 470,1160 380,1230", "562,1170 550,1230 500,1330", 4),
];

/** Fine tubules, each wound twice over about its course. */
function coils(courses: Points[], tones: Tones, size: number): Figure {
  const threads = courses.map((course, index) =>
    wavy(wavy(course, size * 0.6, size * (4 + (index % 3))), size * 0.4, size * 1.9),
  );
  return threads.map((thread) => [
    strokes([thread], tones.shade, { width: size * 0.52 }),
    strokes([thread], tones.light, { width: size * 0.3 }),
  ]);
}

const testis = [
  part("testis", oval(496, 1166, 87, 121, 12), "ligament", { rim: 4, lift: 6, outline: 1.8 }),
  part("testis", PARENCHYMA, TUBULES, {
    rim: 10,
    outline: 0.8,
    inside: [
      coils(between("420,1040 400,1160 420,1290", "580,1040 560,1160 580,1290", 15), TUBULES, 7),
      strokes(SEPTA, TUBULES.shade, { width: 9, blur: 2, opacity: 0.7 }),
      strokes(SEPTA, ligament.light, { width: 3 }),
      part("reteTestis", oval(566, 1140, 22, 44, 6), "ligament", {
        outline: 0,
        inside: lobules(oval(566, 1140, 18, 38, 6), DUCT, { size: 8, opacity: 0.9 }),
      }),
    ],
  }),
];

const EPIDIDYMIS = "526,1038,36 566,1050,52 596,1104,34 598,1170,27 582,1228,30 562,1262,36";
const DEFERENT_DUCT =
  "562,1264,22 596,1268,15 626,1222,13 636,1140,13 628,1040,13 618,950,13 612,860,13";

export const epididymis = (course: Points, coil: number): Figure =>
  tubes(
    DUCT,
    { epididymis: [course] },
    {
      lift: 5,
      inside: coils(
        [-1.2, 0, 1.2].map((side) => shift(course, side * coil, -side * coil * 0.6)),
        DUCT,
        coil,
      ),
    },
  );

const cordVessels = [
  tubes("vein", {
    pampiniformPlexus: [
      wavy("572,860,8 560,950,9 540,1050,8", 5, 62),
      wavy("596,860,8 596,950,9 596,1080,8", -6, 70),
      wavy("584,860,7 578,950,8 568,1060,8", -7, 54),
      "562,930,6 578,950,6 598,962,6",
      "598,990,6 574,1000,6 548,1020,6",
    ],
  }),
  tubes(
    "artery",
    { testicularArtery: [wavy("590,860,6 588,960,6 580,1060,5", 7, 84)] },
    { lift: 3 },
  ),
];

const coverings = faded(
  "590,822",
  "590,782",
  part(
    "spermaticCord",
    "560,750! 558,820 552,884! 588,894 626,884! 624,820 626,750!",
    "smoothMuscle",
    {
      rim: 12,
      lift: 6,
      inside: strokes(
        between("566,750 566,820 560,890", "620,750 616,820 620,890", 7),
        muscle.base,
        { width: 2, opacity: 0.6 },
      ),
    },
  ),
);

export const openedTestis = [
  cordVessels,
  tubes(DUCT, { deferentDuct: [DEFERENT_DUCT] }),
  testis,
  epididymis(EPIDIDYMIS, 8),
  coverings,
];
