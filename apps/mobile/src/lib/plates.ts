import { ANATOMY_LABELS, ANATOMY_SYSTEMS } from "@wortvisite/content/anatomy";
import { PLATE_IMAGES } from "@wortvisite/content/anatomy-images";
import { withArticle } from "@wortvisite/learning";
import type { AnatomyLabel } from "@wortvisite/shared";

/** Each organ system with its labels and images. */
export const PLATES = ANATOMY_SYSTEMS.map((system) => ({
  ...system,
  ...PLATE_IMAGES[system.imageAsset],
  labels: ANATOMY_LABELS.filter(({ systemId }) => systemId === system.id),
}));

export type Plate = (typeof PLATES)[number];

export function plateOf(systemId: string): Plate {
  const plate = PLATES.find(({ id }) => id === systemId);
  if (!plate) throw new Error(`There is no plate of ${systemId}`);
  return plate;
}

export function germanNameOf({ de, article }: AnatomyLabel): string {
  return withArticle({ german: de, article });
}
