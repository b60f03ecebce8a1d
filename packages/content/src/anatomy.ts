import type { AnatomyLabel, AnatomySystem } from "@wortvisite/shared";
import labels from "../anatomy/labels.json";
import systems from "../anatomy/systems.json";

export const ANATOMY_SYSTEMS: AnatomySystem[] = systems;

/** Rendered from typed sources, and tests hold the file to them. */
export const ANATOMY_LABELS = labels as AnatomyLabel[];
