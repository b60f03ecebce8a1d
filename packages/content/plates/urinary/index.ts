import type { Plate } from "../kit";
import { bladder, pelvicFloor } from "./bladder";
import {
  adrenalGlands,
  leftKidney,
  leftUreter,
  pyramids,
  rightKidney,
  rightUreter,
} from "./kidneys";
import { labels } from "./labels";
import { greatVessels, psoasMuscles } from "./posteriorWall";

export const plate: Plate = {
  order: 10,
  name: { de: "Niere und Harnwege", en: "Kidney and urinary tract", ar: "الكلية والمسالك البولية" },
  height: 1300,
  drawing: [
    psoasMuscles,
    adrenalGlands,
    leftKidney,
    greatVessels,
    rightUreter,
    rightKidney,
    leftUreter,
    pyramids,
    pelvicFloor,
    bladder,
  ],
  labels,
  facts: [
    "Seen from the front. The left kidney, on the viewer's right, and the bladder are cut open.",
    "The right kidney lies lower than the left, and both upper poles lean towards the spine.",
    "The right adrenal gland is a triangle and the left one a crescent.",
    "The vena cava lies to the patient's right of the aorta, and the right renal artery behind it.",
    "The left renal vein crosses in front of the aorta, under the superior mesenteric artery.",
    "The left adrenal and gonadal veins join the renal vein, and the right ones the vena cava.",
    "Each pyramid points its papilla into a minor calyx, and every calyx drains to the pelvis.",
    "The ureters descend on the psoas and cross in front of the fork of the common iliac arteries.",
    "They enter the bladder from behind, and open at the upper corners of the trigone.",
    "The urethra is a woman's. It leaves the trigone's lower corner and passes the external sphincter.",
  ],
};
