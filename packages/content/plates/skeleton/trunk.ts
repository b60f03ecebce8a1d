import { faded, oval, part, series, shift, symmetric, tube } from "../kit";
import type { Figure } from "../kit";
import { bone, cartilage, edges, fossa, onBothSides, smallBone } from "./bones";

interface Vertebra {
  y: number;
  halfWidth: number;
  height: number;
  /** How far each transverse process stands out. */
  reach: number;
}

function vertebra(name: string, { y, halfWidth, height, reach }: Vertebra): Figure {
  const [top, bottom] = [y - height / 2, y + height / 2];
  const body = `0,${top + 1} ${halfWidth},${top}! ${halfWidth - 1.8},${y} ${halfWidth},${bottom}! 0,${bottom + 1}`;
  const process = tube([
    { x: halfWidth - 3, y, width: 4 + height / 3 },
    { x: halfWidth + reach / 2, y: y - 1, width: 6 },
    { x: halfWidth + reach, y: y - 1.5, width: 5.5 },
  ]);
  return [
    onBothSides(smallBone("transverseProcess", process, { flat: "base" })),
    cartilage("disc", oval(0, bottom + 2, halfWidth, 4)),
    smallBone(name, symmetric(body, 0), { rim: 3 }),
  ];
}

const thoracicLevel = (index: number) => 212 + index * 17;

export const spine = [
  part("vertebralArches", tube("0,130,30! 0,208,33!"), "boneFar", { outline: 0.6 }),
  series(7, (share, index) =>
    vertebra("cervicalSpine", {
      y: 126 + index * 12,
      halfWidth: 10,
      height: 8,
      reach: 4 + 5 * share,
    }),
  ),
  series(12, (share, index) =>
    vertebra("thoracicSpine", {
      y: thoracicLevel(index),
      halfWidth: 11 + 3 * share,
      height: 12.5,
      reach: 1,
    }),
  ),
  [7, 10, 13, 11, 10].map((reach, index) =>
    vertebra("lumbarSpine", {
      y: 418 + index * 21,
      halfWidth: 15 + index * 0.7,
      height: 15,
      reach,
    }),
  ),
];

/**
 * Each rib's outermost point and the end of its bone, then where its cartilage ends: on the sternum
 * for seven ribs, and on the cartilage above for three.
 */
const RIBS = [
  [40, 229, 28, 248, 13, 250],
  [60, 248, 33, 273, 8, 270],
  [72, 269, 38, 296, 9, 289],
  [80, 291, 44, 319, 10, 306],
  [86, 313, 50, 342, 10, 321],
  [90, 336, 57, 365, 8, 333],
  [92, 359, 64, 388, 4, 341],
  [93, 382, 72, 410, 28, 371],
  [92, 404, 78, 429, 44, 398],
  [89, 424, 81, 445, 59, 421],
] as const;

const TRUE_RIBS = 7;
const FLOATING_RIBS = ["10,381,6 48,396,6 72,428,3", "10,398,6 33,410,5.5 52,434,3"];

const ribs = RIBS.map(([sideX, sideY, endX, endY, jointX, jointY], index) => {
  const level = thoracicLevel(index);
  const back = `10,${level - 2},5 ${sideX * 0.5},${level - 2 + index / 2},6 ${sideX * 0.85},${(level + sideY) / 2 - 3},5.5`;
  const front = `${sideX - (sideX - endX) * 0.26},${sideY + (endY - sideY) * 0.58},8 ${endX},${endY},8!`;
  const sag = `${endX - (endX - jointX) * 0.38},${endY - (endY - jointY) * 0.1},7`;
  return {
    sideY,
    shaft: tube(`${back} ${sideX},${sideY},5.5 ${front}`),
    costalCartilage: tube(
      `${endX},${endY},7.5 ${sag} ${jointX},${jointY},${index < TRUE_RIBS ? 6 : 3.5}`,
    ),
  };
});

export const ribsBehind = onBothSides(
  [...ribs.map(({ shaft }) => shaft), ...FLOATING_RIBS.map(tube)].map((shaft) =>
    part("ribBehind", shaft, "boneFar", { flat: "base", rim: 3.5, outline: 0.6 }),
  ),
);

/** Each rib is drawn again, and brightens as it turns to the front. */
export const ribsInFront = ribs
  .map(({ sideY, shaft, costalCartilage }) => [
    onBothSides(cartilage("costalCartilage", costalCartilage)),
    faded(
      `0,${sideY}`,
      `0,${sideY - 14}`,
      onBothSides(smallBone("rib", shaft, { flat: "light", rim: 2.6 })),
    ),
  ])
  .reverse();

export const sternum = [
  smallBone("sternum", symmetric("0,342 4,344 4,353 0,364!", 0)),
  bone(
    "sternum",
    symmetric(
      "0,269 9,269! 8,279 10,289! 9,298 11.5,306! 10.5,314 12,321! 10.5,333 6,344 0,346",
      0,
    ),
    {
      inside: [289, 306, 321].map((y) => edges(shift("-7,0 0,1 7,0", 0, y))),
    },
  ),
  bone("sternum", symmetric("0,240 7,237! 12,242 18,244! 15,256 9,269! 0,269", 0), {
    inside: fossa(oval(0, 243, 5, 2)),
  }),
];
