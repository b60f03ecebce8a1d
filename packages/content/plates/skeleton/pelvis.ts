import {
  highlight,
  oval,
  part,
  pierce,
  series,
  symmetric,
  TISSUES,
  tube,
  wash,
  zone,
} from "../kit";
import { bone, cartilage, edges, fossa, onBothSides, smallBone } from "./bones";

const sacrum = bone(
  "sacrum",
  symmetric("0,514 18,512! 27,510 39,511! 40,530 30,546 21,558 10,567 0,568", 0),
  {
    inside: [
      fossa(oval(0, 552, 12, 10), 4),
      series(4, (_, index) => {
        const [x, y] = [17 - index * 2.4, 528 + index * 10];
        return [
          edges(`${4 - x},${y} 0,${y + 1} ${x - 4},${y}`),
          onBothSides(wash(oval(x, y, 3.4 - index * 0.4, 2.2, -20), TISSUES.hollow.base)),
        ];
      }),
    ],
  },
);

const coccyx = series(4, (share) =>
  smallBone("coccyx", oval(0, 581 - 11 * share, 2 + 4.5 * share, 2.4)),
);

const ILIAC_CREST = "31,503! 42,494 58,485 74,482 90,486 101,494 106,505 106,514";
/** Down from the upper spine, past the lower one, to the rim of the socket. */
const ANTERIOR_BORDER = "101,520 93,524 86,533 85,541 81,549 83,559!";
const ACETABULAR_RIM = "74,558.5 64,560 56,568 55,579 60,587 66,591!";
const ISCHIUM_AND_PUBIS = "63,600 61,613 52,628 39,632 26,624 14,613 3,607! 3,588! 12,585!";
const PELVIC_BRIM = "28,580 40,568 44,552 38,536! 34,520";
const OBTURATOR_FORAMEN = "19,601 26,612 37,618 45,608 44,593 33,592";

const hipBone = bone(
  "ilium",
  pierce(
    [ILIAC_CREST, ANTERIOR_BORDER, ACETABULAR_RIM, ISCHIUM_AND_PUBIS, PELVIC_BRIM].join(" "),
    OBTURATOR_FORAMEN,
  ),
  {
    lift: 3,
    inside: [
      fossa("44,503 60,492 75,489 90,495 97,509 80,517 64,538 57,520", 5),
      highlight(tube("34,503,3 58,487,5 74,484,6 90,489,7 100,498,6 102,516,6"), {
        opacity: 0.45,
        blur: 0.8,
      }),
      edges(
        "35,506 46,498 60,491 74,488 88,492 97,501 99,515",
        "39,526 48,546 46,566 34,583 14,589",
        "81,534 79,542 73,547",
        "79,554 64,555 52,566 51,580",
      ),
      highlight(tube("40,532,2 47,550,4 44,568,4 30,582,2"), { opacity: 0.5, blur: 1 }),
      fossa(tube("58,598,4 52,616,7 40,626,3")),
      zone("pubis", "0,570! 48,566! 48,590! 26,630! 0,630!"),
      zone("ischium", "48,590! 80,584! 60,640! 26,634!"),
    ],
  },
);

/** The back of each socket. The femoral head lies between it and the hip bone. */
export const pelvisBehind = onBothSides(
  part("ischium", "46,556! 76,556! 76,574 71,589 62,600! 40,582! 33,571! 40,565", "boneFar", {
    rim: 3,
    outline: 0.8,
  }),
);

export const pelvis = [
  coccyx,
  sacrum,
  cartilage("pubicSymphysis", oval(0, 597, 5, 10)),
  onBothSides(hipBone),
];
