import {
  along,
  between,
  faded,
  merge,
  oval,
  part,
  placed,
  scalloped,
  series,
  stipple,
  strokes,
  TISSUES,
  translucent,
  tube,
  wavy,
} from "../kit";
import type { Area } from "../kit";
import { AIR_SPACE, PROFILE } from "./head";

const SILHOUETTE = `${PROFILE} 504,604 570,636 660,672 704,740 708,900 704,1100 696,1320! 24,1320!
  16,1100 12,900 14,740 60,674 150,640 246,618 288,604`;

export const silhouette = faded(
  "360,1270",
  "360,1316",
  part("body", SILHOUETTE, "backdrop", { rim: 16 }),
);

/** One band from the back of the foramen magnum, over the vault, to the tip of the clivus. */
const SKULL = `456,342 520,322 562,260 574,176 544,94 474,44 380,28 284,40 212,84 175,148 162,208
  166,243 156,264 146,283! 166,266 190,254 250,250! 300,290! 346,298 372,322 384,320 362,280 347,240
  339,230 328,241 316,239 310,229 290,226 246,226 208,219 194,180 195,140 224,94 288,53 380,41
  470,56 534,102 561,176 547,254 510,311 456,333`;

const CERVICAL_SPINE = "397,442 412,524 432,606";
const VERTEBRAL_BODY = "-16,-16 0,-15 16,-16 15,0 16,16 0,15 -16,17 -15,0";

const vertebra = (outline: Area) => part("vertebra", outline, "bone", { rim: 4, outline: 1.2 });

const spine = [
  series(5, (share) => {
    const { x, y, angle } = along(CERVICAL_SPINE, share);
    return placed({ x, y, rotate: angle - 90 }, [
      part("disc", oval(0, -21, 15, 6), "cartilage", { outline: 0.8 }),
      vertebra(VERTEBRAL_BODY),
    ]);
  }),
  vertebra("390,336 399,346 401,372 408,392 409,416 393,417 377,420 377,390 382,368 382,346"),
  vertebra(oval(374, 350, 5, 10)),
];

const CEREBRUM = scalloped(
  `216,210 203,176 205,140 232,100 292,63 380,51 466,65 526,108 551,176 541,240 490,246 420,226
  360,208 300,216`,
  38,
  5,
);

const SULCI = [
  "262,196 246,156 300,108 390,98 452,116 470,76",
  "226,176 236,128 292,86 360,74",
  "452,196 496,170 536,140",
  "456,200 496,214 538,210",
  "402,54 414,86",
  "470,150 500,110",
].map((line) => wavy(line, 3, 40));

const brain = [
  part("cerebellum", scalloped("424,256 452,244 524,258 506,300 458,324 430,300", 14, 2), "brain", {
    rim: 8,
    inside: strokes(
      between("434,274 470,262 516,262", "434,280 446,298 458,320", 6),
      TISSUES.brain.ink,
    ),
  }),
  part("cerebrum", CEREBRUM, "brain", {
    rim: 12,
    inside: strokes(SULCI, TISSUES.brain.ink, { width: 2 }),
  }),
  faded(
    "430,400",
    "450,560",
    part(
      "brainstem",
      merge(
        oval(364, 184, 46, 30),
        tube("372,190,44 394,260,38 418,330,24 430,420,19 452,560,19"),
        oval(386, 268, 20, 28, -20),
      ),
      "whiteMatter",
      { rim: 6 },
    ),
  ),
  part(
    "corpusCallosum",
    tube("312,184,5 290,168,15 322,144,12 384,140,10 426,160,13 428,178,17"),
    "whiteMatter",
  ),
];

const sinus = (name: string, outline: string) =>
  part(name, outline, AIR_SPACE, { rim: 5, outline: 1.2 });

export const skullAndSpine = [
  translucent(0.35, brain),
  translucent(0.7, faded("400,500", "420,636", spine)),
  part("skull", SKULL, "bone", { outline: 1.2, inside: stipple(SKULL, "bone", { size: 6 }) }),
  strokes(["182,220 190,236 198,250"], AIR_SPACE.shade, { width: 5 }),
  sinus("frontalSinus", "179,174 186,194 197,221 183,230 169,217 170,194"),
  sinus("sphenoidalSinus", "284,240 302,236 320,249 338,251 336,274 304,275 288,262"),
];
