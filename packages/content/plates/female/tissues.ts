import type { Tones } from "../kit";

export const ENDOMETRIUM: Tones = {
  light: "#e58088",
  base: "#d4636f",
  shade: "#a63f52",
  ink: "#7d2f3f",
};
export const OVARY: Tones = { light: "#fdf0e6", base: "#f0d5c8", shade: "#c79c93", ink: "#8a615c" };
export const ERECTILE: Tones = {
  light: "#d69ab2",
  base: "#bf7898",
  shade: "#864668",
  ink: "#643150",
};
export const PERITONEUM: Tones = {
  light: "#eadfe8",
  base: "#d9c8d8",
  shade: "#a088a6",
  ink: "#6f5a78",
};
export const LOOSE_TISSUE: Tones = {
  light: "#fdf0cb",
  base: "#f8e2ad",
  shade: "#dcb872",
  ink: "#8a5d41",
};
