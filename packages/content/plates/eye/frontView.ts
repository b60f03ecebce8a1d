import {
  along,
  between,
  highlight,
  lobules,
  merge,
  oval,
  part,
  scalloped,
  section,
  series,
  shadow,
  step,
  strokes,
  symmetric,
  TISSUES,
  tube,
  tubes,
  wash,
  zone,
} from "../kit";
import type { Area, Point, Tones } from "../kit";
import { SCLERA } from "./globe";

const { artery, gland, iris: irisTones, mucosa, skin } = TISSUES;
const HAIR = "#4a3226";
const PUPIL: Tones = { light: "#1d2429", base: "#0f1317", shade: "#0f1317", ink: "#2b2a22" };

const FACE = symmetric("360,10 510,18 612,52 657,136 666,242 657,348 612,434 510,468 360,476");
const UPPER_MARGIN = "160,258 196,226 250,200 316,191 384,202 436,232 464,260";
const LOWER_MARGIN = "460,288 416,300 360,314 300,316 236,304 190,282";
const FISSURE = `160,258! 196,226 250,200 316,191 384,202 436,232 464,260 488,274 486,286 ${LOWER_MARGIN}`;
const LID_CREASE = "146,240,0 190,194,2.5 250,164,3 320,154,3.2 394,166,3 452,202,2.4 484,244,0";
const BROW = "508,100,34 450,82,44 360,64,40 260,52,33 184,64,22 112,106,4";
const GAZE: Point = { x: 320, y: 250 };

/** A hair that tapers from its root and bends by `curl` degrees. */
function hair(root: Point, direction: number, length: number, curl: number, width: number): Area {
  const middle = step(root, direction, length / 2);
  const tip = step(middle, direction + curl, length / 2);
  return tube([
    { ...root, width },
    { ...middle, width: width * 0.7 },
    { ...tip, width: 0.2 },
  ]);
}

/** From -1 to 1, in no visible order. */
const unevenness = (index: number) => 2 * (Math.abs(Math.sin(index + 1) * 9973) % 1) - 1;

const face = part("face", FACE, "skin", {
  rim: 10,
  inside: [
    wash(tube("130,230,30 220,160,44 340,138,44 460,170,60 510,260,60"), skin.shade, {
      opacity: 0.5,
      blur: 14,
    }),
    wash(tube("500,300,26 440,368,22 320,396,16 200,360,8"), skin.shade, { opacity: 0.4, blur: 9 }),
    highlight(tube("220,198,8 320,173,18 420,200,8"), { blur: 5 }),
    highlight(tube("616,150,26 620,280,30 634,400,24"), { blur: 12 }),
    wash(tube(LID_CREASE), skin.ink, { opacity: 0.8 }),
    wash(tube("186,318,0 246,356,1.8 330,370,2 410,352,1.6 460,322,0"), skin.ink, {
      opacity: 0.45,
    }),
    zone("upperEyelid", tube("250,182,24 320,172,28 400,186,24")),
    zone("lowerEyelid", tube("246,336,24 320,346,30 400,332,24")),
  ],
});

const browHairs = series(320, (share, index) => {
  const spot = along(BROW, share * 0.93);
  const across = unevenness(index);
  const root = step(spot, spot.angle - 90, (across * 0.42 + 0.12) * spot.width);
  const rise = 62 * (1 - share) ** 3 + 14 * across + 8;
  return hair(root, spot.angle + rise, 28, -16, 1.7);
});

const eyebrow = [
  wash(tube(section(BROW, 0.06, 1)), HAIR, { opacity: 0.4, blur: 5 }),
  wash(merge(...browHairs), HAIR, { opacity: 0.85 }),
  zone("eyebrow", tube(BROW)),
];

const irisFibres = (count: number, turn: number) =>
  series(count, (share, index) => [
    step(GAZE, share * 360 + turn, 28 + 4 * unevenness(index)),
    step(GAZE, share * 360 + turn + 2 * unevenness(index + 1), 55 + 7 * unevenness(index + 2)),
  ]);

const iris = part("iris", oval(GAZE.x, GAZE.y, 67), "iris", {
  rim: 10,
  inside: [
    wash(scalloped(oval(GAZE.x, GAZE.y, 37), 14, 6), gland.shade, { opacity: 0.55, blur: 1.5 }),
    strokes(irisFibres(56, 0), irisTones.ink, { width: 1, opacity: 0.45 }),
    strokes(irisFibres(44, 3), "#ffffff", { width: 1, opacity: 0.35 }),
    part("pupil", oval(GAZE.x, GAZE.y, 24), PUPIL),
    highlight(oval(298, 228, 9, 7, -35), { opacity: 0.9, blur: 1 }),
  ],
});

const CONJUNCTIVAL_VESSELS = [
  "166,260 192,256 208,262 232,258",
  "192,256 206,244 224,240",
  "190,276 212,280 228,290",
  "452,272 432,266 418,270 402,264",
  "446,282 426,286 410,294",
];

const openEye = [
  wash(
    tube("484,284,4 460,288,10 416,300,12 360,314,13 300,316,13 236,304,13 190,282,10 160,258,2"),
    mucosa.base,
  ),
  part("eyeball", FISSURE, SCLERA, {
    rim: 14,
    outline: 1,
    inside: [
      strokes(CONJUNCTIVAL_VESSELS, artery.base, { width: 0.9, opacity: 0.5 }),
      iris,
      part("semilunarFold", "452,240! 444,270 448,300! 500,300! 500,240!", "mucosa", {
        flat: "light",
        outline: 0.5,
      }),
      part("caruncle", oval(473, 277, 14, 11), "mucosa", { rim: 6, outline: 0.6 }),
      shadow(tube("160,258,10 196,226,20 250,200,26 316,191,28 384,202,24 440,236,12"), {
        opacity: 0.35,
        blur: 4,
      }),
    ],
  }),
];

const upperLashes = series(56, (share, index) =>
  hair(
    along(UPPER_MARGIN, 0.02 + share * 0.84),
    176 + 126 * share + 9 * unevenness(index),
    32 - 19 * share + 3 * unevenness(index + 9),
    42 - 50 * share,
    1.9,
  ),
);
const lowerLashes = series(24, (share, index) =>
  hair(
    step(along(LOWER_MARGIN, 0.16 + share * 0.84), 95, 7),
    80 + 60 * share + 8 * unevenness(index),
    8 + 7 * share,
    -18,
    1.4,
  ),
);

const lashes = [
  wash(tube("156,260,2 196,225,6 250,199,7 316,190,6 384,201,5 436,231,3 464,260,1"), HAIR),
  wash(merge(...upperLashes, ...lowerLashes), HAIR),
];

const glandLobe = (outline: string) =>
  part("lacrimalGland", scalloped(outline, 15, 3.5), "gland", {
    rim: 7,
    lift: 5,
    inside: lobules(outline, "gland", { size: 12, opacity: 0.6 }),
  });

const lacrimalGland = [
  strokes(between("160,200 168,212 178,222", "208,166 218,176 226,190", 4), gland.ink, {
    width: 2.2,
  }),
  glandLobe("142,200 158,174 192,154 216,156 210,174 182,190 160,210"),
  glandLobe("108,192 116,156 150,126 196,110 228,118 222,140 184,154 152,176 130,202"),
];

const lacrimalDrainage = [
  tubes(
    "fluid",
    {
      lacrimalSac: ["549,240,32 551,272,38 552,306,34 549,366,22"],
      nasolacrimalDuct: ["551,330,22 548,390,23 540,446,26!"],
      canaliculi: [
        "454,243,6 460,230,8 484,238,8 518,268,8 546,274,10",
        "452,296,6 458,309,8 486,304,8 518,278,8 546,274,10",
      ],
    },
    { lift: 4 },
  ),
  wash(merge(oval(454, 243, 2.4), oval(452, 296, 2.4)), TISSUES.lumen.base),
];

export const frontView = [face, eyebrow, openEye, lacrimalGland, lashes, lacrimalDrainage];
