import {
  between,
  faded,
  highlight,
  lobules,
  oval,
  paired,
  part,
  scalloped,
  strokes,
  symmetric,
  TISSUES,
  tube,
  tubes,
} from "../kit";
import { DUCT } from "./testis";

const { gland, smoothMuscle } = TISSUES;

const AXIS = 190;

const BLADDER = symmetric("190,916 134,926 90,964 76,1024 94,1086 136,1140 190,1166", AXIS);
const PROSTATE = symmetric("190,1166 164,1156 134,1164 124,1194 140,1232 170,1256 190,1260", AXIS);
const SEMINAL_VESICLE = scalloped(tube("172,1164,14 136,1134,36 100,1104,42 80,1078,34"), 19, 6);

const bladder = part("bladderFromBehind", BLADDER, "smoothMuscle", {
  rim: 24,
  inside: [
    paired(
      strokes(
        between("170,916 88,1010 150,1160", "188,916 182,1030 188,1160", 8),
        smoothMuscle.shade,
        { width: 1.2, opacity: 0.45 },
      ),
      AXIS,
    ),
    highlight(oval(146, 968, 34, 20, -30)),
  ],
});

const ducts = [
  part("seminalVesicle", SEMINAL_VESICLE, DUCT, {
    rim: 7,
    lift: 5,
    inside: lobules(SEMINAL_VESICLE, DUCT, { size: 17, opacity: 0.6 }),
  }),
  tubes(
    DUCT,
    { deferentDuct: ["36,1000,11! 76,986,11 124,1006,11 158,1062,14 172,1118,24 181,1168,11"] },
    { lift: 5 },
  ),
  faded(
    "112,1042",
    "128,1058",
    tubes("urine", { ureter: ["58,890,13! 68,960,13 94,1020,13 130,1058,12"] }, { lift: 4 }),
  ),
];

export const glandsFromBehind = [
  bladder,
  paired(ducts, AXIS),
  tubes("urine", { membranousUrethra: ["190,1240,18 190,1296,18!"] }),
  part("prostate", PROSTATE, "gland", {
    rim: 14,
    lift: 6,
    inside: [
      lobules(PROSTATE, "gland", { size: 10, opacity: 0.25 }),
      strokes(["190,1168 190,1250"], gland.shade, { width: 5, blur: 3 }),
    ],
  }),
];
