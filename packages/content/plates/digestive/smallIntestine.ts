import { clipped, faded, part, rungs, section, series, strokes, tube, tubes } from "../kit";
import type { Figure, Tones } from "../kit";

export const JEJUNUM: Tones = {
  light: "#fbcdc2",
  base: "#eb9f96",
  shade: "#bf6666",
  ink: "#8a4044",
};
const ILEUM: Tones = { light: "#fde0d0", base: "#f1b9a6", shade: "#c8806f", ink: "#8f4f45" };
const DEEP_LOOPS: Tones = { light: "#dc9c90", base: "#c47f77", shade: "#94504e", ink: "#70363a" };

const JEJUNAL_COURSE = `474,850,38 508,850,40 531,882,42 518,920,40 482,920,42 446,902,39 416,920,41
  430,954,42 474,960,39 514,968,41 528,1002,42 500,1028,40 464,1008,42 428,998,39 390,982,41
  376,942,39 358,908,39 324,908,38 320,934,37 330,958,37 338,980,36`;

const ILEAL_COURSE = `320,934,37 330,958,37 338,982,37 321,1004,36 294,982,36 282,940,35 270,898,36
  238,878,35 216,906,36 238,946,34 244,974,35 220,996,34 232,1026,35 274,1026,33 316,1042,35
  362,1022,34 402,1034,35 440,1052,33 484,1064,35 510,1086,34 488,1118,34 454,1106,33 420,1082,34
  394,1100,33 364,1116,33 344,1088,32 316,1084,32 314,1118,32 300,1150,32 270,1142,30 266,1102,30
  246,1066,29 196,1056,28`;

/** One tube, laid down piece by piece so that loops that touch keep their own outlines. */
function coils(name: string, course: string, tones: Tones, pieces: number): Figure[] {
  return series(pieces, (_, index) => {
    const stretch = (overlap: number) =>
      section(
        course,
        Math.max(0, (index - overlap) / pieces),
        Math.min(1, (index + 1 + overlap) / pieces),
      );
    const window = stretch(0).map((spot) => ({ ...spot, width: (spot.width ?? 0) + 3.2 }));
    const folds = strokes(rungs(course, pieces * 5), tones.shade, { width: 1, opacity: 0.22 });
    return clipped(tube(window), tubes(tones, { [name]: [stretch(0.4)] }, { inside: folds }));
  });
}

const MESENTERY = `180,810 260,850 360,870 470,850 570,760 570,960 540,1110 480,1170 390,1150
  330,1140 290,1146 262,1110 240,1060 190,1030`;

const DEEP_COURSES = [
  "196,810,34 214,862,34 250,920,34 216,964,34 240,1040,34",
  "290,880,34 262,970,34 300,1014,34 372,1000,34 396,900,34",
  "570,800,34 530,838,36 470,884,36 540,944,36 534,1040,36 550,1110,34",
  "250,1024,32 290,1068,32 370,1060,32 420,1120,32 500,1134,32",
];

const ileum = coils("ileum", ILEAL_COURSE, ILEUM, 20);

export const smallIntestine = [
  part("mesentery", MESENTERY, DEEP_LOOPS, { flat: "shade", outline: 0 }),
  DEEP_COURSES.map((line) => tubes(DEEP_LOOPS, { deepLoops: [line] })),
  ileum,
  coils("jejunum", JEJUNAL_COURSE, JEJUNUM, 12),
  // No border parts the two, so the one colour fades into the other.
  faded("334,968", "324,944", ileum.slice(0, 2)),
];
