import { lobules, part } from "../kit";
import type { Area, Figure, Tissue, Tones } from "../kit";

export const ADRENAL: Tones = {
  light: "#fdd977",
  base: "#f0ae3c",
  shade: "#c27a1e",
  ink: "#855016",
};
export const MAUVE: Tones = { light: "#f0cfdc", base: "#d9a3bb", shade: "#a96c8b", ink: "#74445e" };
export const HYPOTHALAMUS: Tones = {
  light: "#dccdf0",
  base: "#b9a2dc",
  shade: "#856cb4",
  ink: "#55427f",
};
export const OVARY: Tones = { light: "#fdeee6", base: "#f5d0c4", shade: "#cf9188", ink: "#8c5350" };

export const lobedGland = (name: string, area: Area, tissue: Tissue, size: number): Figure =>
  part(name, area, tissue, {
    rim: 6,
    lift: 5,
    inside: lobules(area, tissue, { size, opacity: 0.35 }),
  });
