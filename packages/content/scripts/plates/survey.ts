import type { AnatomyLabel, AnatomySystem } from "@wortvisite/shared";
import { readPoint } from "../../plates/kit/points";
import type { Frame } from "../../plates/kit/svg";
import { covers, deepestSpot, frameOf, masksOf } from "./masks";
import type { PlateSource } from "./sources";

/** What measuring a plate's drawing yields. */
export interface Survey {
  frame: Frame;
  system: AnatomySystem;
  labels: AnatomyLabel[];
  /** The names of labels whose structure cannot be seen, or not near the given point. */
  unseen: string[];
  liesOnItsStructure: (label: AnatomyLabel) => boolean;
}

const rounded = (value: number) => Number(value.toFixed(4));

export async function survey(plate: PlateSource): Promise<Survey> {
  const [frame, masks] = await Promise.all([frameOf(plate), masksOf(plate)]);
  const idOf = (name: string) => `${plate.id}-${name.replace(/[A-Z]/g, "-$&").toLowerCase()}`;

  const labels: AnatomyLabel[] = [];
  const unseen: string[] = [];
  for (const [name, label] of Object.entries(plate.labels)) {
    const { de, article, en, la, ar, partOf = [], near } = label;
    const spot = deepestSpot(masks.get(name) ?? [], near ? readPoint(near) : undefined);
    if (!spot) {
      unseen.push(name);
      continue;
    }
    const x = rounded((spot.x - frame.left) / frame.width);
    const y = rounded((spot.y - frame.top) / frame.height);
    const names = { de, article, en, la, ar };
    labels.push({ id: idOf(name), systemId: plate.id, x, y, ...names, partOf: partOf.map(idOf) });
  }

  return {
    frame,
    system: {
      id: plate.id,
      nameDe: plate.name.de,
      nameEn: plate.name.en,
      nameAr: plate.name.ar,
      imageAsset: `${plate.id}.webp`,
      aspectRatio: rounded(frame.width / frame.height),
    },
    labels,
    unseen,
    liesOnItsStructure: ({ id, x, y }) => {
      const spot = { x: frame.left + x * frame.width, y: frame.top + y * frame.height };
      return [...masks].some(([name, mask]) => idOf(name) === id && covers(mask, spot));
    },
  };
}
