import { part, TISSUES, translucent } from "../kit";
import type { Area, Figure, Tones } from "../kit";

export const HAIR: Tones = { light: "#8d6c52", base: "#654a38", shade: "#43301f", ink: "#4f3a2b" };

/** Purer than the tissues' own colours, which turn grey over skin. */
const TINTS = {
  red: TISSUES.artery,
  blue: { ...TISSUES.vein, base: "#2fa4ff" },
  green: { ...TISSUES.bile, base: "#45bd78" },
  violet: { ...TISSUES.portalVein, base: "#9466ee" },
  yellow: TISSUES.nerve,
};

/** A region as a glaze on the skin. Neighbours take different tints. */
export const region = (name: string, area: Area, tint: keyof typeof TINTS): Figure =>
  translucent(0.36, part(name, area, TINTS[tint], { flat: "base", outline: 1.8 }));
