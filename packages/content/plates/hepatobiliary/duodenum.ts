import { oval, part, rungs, section, shift, strokes, TISSUES, tubes, wash, wavy } from "../kit";
import type { Area } from "../kit";

const { mucosa, smoothMuscle } = TISSUES;

const COURSE = `326,566,50! 276,552,64 208,578,66 174,656,74 174,756,76 214,846,66 310,880,62
  420,868,58 488,826,56 514,764,54 536,722,52 574,712,52 602,744,53 606,796,54 616,850,52!`;

const WINDOW = "178,640 202,650 204,700 206,760 208,796 184,806 156,780 145,720 152,664";

const circularFolds = rungs(section(COURSE, 0.2, 0.42), 15, 0.1).map((fold, index) =>
  wavy(fold, 1, 38 + 14 * (index % 3)),
);

const papilla = (name: string, mound: string, mouth: Area) =>
  part(name, mound, "mucosa", { rim: 5, lift: 4, outline: 1, inside: wash(mouth, mucosa.ink) });

export const duodenum = tubes(
  "smoothMuscle",
  { duodenum: [COURSE] },
  {
    lift: 8,
    inside: [
      strokes(rungs(COURSE, 40), smoothMuscle.shade, { width: 1.2, opacity: 0.18 }),
      part(
        "duodenalMucosa",
        WINDOW,
        { light: "#dd8584", base: mucosa.shade, shade: mucosa.ink, ink: mucosa.light },
        {
          rim: 10,
          outline: 4,
          inside: [
            strokes(
              circularFolds.map((fold) => shift(fold, 0, 3)),
              mucosa.ink,
              { width: 3, opacity: 0.45 },
            ),
            strokes(circularFolds, mucosa.base, { width: 3.5, opacity: 0.9 }),
          ],
        },
      ),
    ],
  },
);

export const papillae = [
  papilla(
    "majorPapilla",
    "207,716! 211,750 212,768! 196,773 181,767 181,750 196,736",
    oval(187, 764, 2.5, 5, -40),
  ),
  papilla(
    "minorPapilla",
    "208,668! 208,690! 196,690 191,683 198,675",
    oval(195, 685, 1.3, 2.5, -40),
  ),
];
