import {
  between,
  clipped,
  oval,
  part,
  readPoints,
  series,
  step,
  strokes,
  TISSUES,
  tube,
  tubes,
} from "../kit";
import type { Figure, Point, Tones } from "../kit";

const LABYRINTH: Tones = { light: "#e2e0f8", base: "#b3b0e2", shade: "#7772b8", ink: "#4b4783" };
const MODIOLUS: Point = { x: 530, y: 392 };
const COCHLEAR_TURNS = 2.5;

/** The cochlea's centre line between two shares of the way from its base to its apex. */
const coil = (from: number, to: number): Point[] =>
  series(16, (progress) => {
    const share = from + (to - from) * progress;
    const radius = 88 * (1 - share) ** 1.25 + 3;
    return {
      ...step(MODIOLUS, 100 - share * 360 * COCHLEAR_TURNS, radius),
      width: 46 - 22 * share,
    };
  });

/** A tube that touches itself merges, so each half turn is drawn alone, with its ends hidden. */
function halfTurn(start: number): Figure {
  const end = start + 0.5 / COCHLEAR_TURNS;
  const withOutline = coil(start, end).map(({ x, y, width = 0 }) => ({ x, y, width: width + 4 }));
  const overlong = coil(start - 0.06, Math.min(1, end + 0.04));
  return clipped(tube(withOutline), tubes(LABYRINTH, { cochlea: [overlong] }, { rim: 9 }));
}

const CANALS = {
  posterior: "446,206,20 416,160,19 364,128,19 314,132,19 298,172,19 326,226,19 384,290,22",
  lateral:
    "416,270,20 380,224,19 330,202,19 294,210,19 294,238,19 324,254,20 352,266,32 384,286,22",
  anterior: `394,286,22 380,246,35 368,206,20 364,140,20 390,88,21 436,84,21 462,130,20 452,196,23
    424,284,28`,
};

export const nerves = [
  part("internalMeatus", tube("560,262,84 640,250,84 760,244,90"), "boneFar", { rim: 12 }),
  tubes(
    "nerve",
    {
      facialNerve: [
        "760,216,15 640,222,15 560,232,15 516,230,15 496,226,22 478,240,14 470,254,14!",
      ],
    },
    { lift: 3 },
  ),
  tubes(
    "nerve",
    {
      vestibulocochlearNerve: ["760,256,42 690,258,42 630,264,44"],
      vestibularNerve: [
        "640,254,24 560,262,26 500,276,16 436,284,10",
        "540,266,16 490,298,11 436,320,9",
      ],
      cochlearNerve: ["650,268,26 596,284,26 560,320,28 540,370,30"],
    },
    {
      lift: 4,
      inside: strokes(
        between("760,243 640,248 540,260", "760,268 640,277 584,300", 4),
        TISSUES.nerve.shade,
        { width: 1, opacity: 0.7 },
      ),
    },
  ),
];

export const labyrinth = [
  tubes(LABYRINTH, { semicircularCanal: [CANALS.posterior] }, { lift: 4 }),
  tubes(LABYRINTH, { semicircularCanal: [CANALS.lateral] }, { lift: 5 }),
  tubes(
    LABYRINTH,
    {
      vestibule: ["406,298,80 404,320,86 401,376,58"],
      semicircularCanal: [CANALS.anterior],
      cochlea: [[...readPoints("400,340,72 402,400,58 446,458,50"), ...coil(0, 0.24)]],
    },
    { lift: 6, rim: 9 },
  ),
  [0.2, 0.4, 0.6, 0.8].map(halfTurn),
  part("roundWindow", oval(386, 410, 13, 20, -22), "cartilage", { rim: 6 }),
];
