import { readdirSync } from "node:fs";
import type { Plate } from "../../plates/kit";

const PLATES = new URL("../../plates/", import.meta.url);

export interface PlateSource extends Plate {
  id: string;
}

/** Every folder beside the kit is a plate, and the folder's name is its id. */
const plateIds = () => readdirSync(PLATES).filter((name) => name !== "kit");

export async function loadPlate(id: string): Promise<PlateSource> {
  if (!plateIds().includes(id)) {
    throw new Error(`There is no plate "${id}". Choose from: ${plateIds().join(", ")}`);
  }
  const { plate } = (await import(new URL(`${id}/index.ts`, PLATES).href)) as { plate: Plate };
  return { ...plate, id };
}

export async function loadPlates(): Promise<PlateSource[]> {
  const plates = await Promise.all(plateIds().map(loadPlate));
  return plates.sort((a, b) => a.order - b.order);
}
