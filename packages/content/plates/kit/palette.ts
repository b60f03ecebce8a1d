export interface Tones {
  light: string;
  base: string;
  shade: string;
  /** The outline: a darker tone of the same hue. */
  ink: string;
}

const tones = (light: string, base: string, shade: string, ink: string): Tones => ({
  light,
  base,
  shade,
  ink,
});

/** One palette for the light and the dark card. "Far" tissues lie behind their near twins. */
export const TISSUES = {
  bone: tones("#fdf8ea", "#f0e3c4", "#bfa474", "#75603c"),
  boneFar: tones("#dccdaa", "#cbb890", "#9c855b", "#6f5b3a"),
  marrow: tones("#f0d2ae", "#e2b78e", "#b98560", "#80573a"),
  tooth: tones("#ffffff", "#fbf8ee", "#cfc5aa", "#7d7158"),
  cartilage: tones("#e6f3f4", "#bfdbe0", "#82abb8", "#52778a"),
  ligament: tones("#f8f6ef", "#e2ded0", "#aaa48f", "#6f6a58"),
  membrane: tones("#fffdf6", "#faefd9", "#d2b68e", "#86664a"),
  muscle: tones("#dc8a7b", "#c6675a", "#963f3a", "#6e2b2a"),
  smoothMuscle: tones("#f3bfb2", "#e39f92", "#b96c66", "#84423f"),
  fat: tones("#fdeeb8", "#f4d57e", "#d1a244", "#8f6c2a"),
  skin: tones("#f6dcc4", "#e9c2a0", "#c4916c", "#8a5d41"),
  mucosa: tones("#fbcfc9", "#f0a7a3", "#cc7073", "#8f4349"),
  gut: tones("#f3d2b4", "#e2b08c", "#b77a5a", "#7f4d36"),
  gland: tones("#fbdfa8", "#f0bf78", "#cb8b45", "#8c5a28"),
  thyroid: tones("#e99a8c", "#d4716a", "#a54648", "#742c31"),
  liver: tones("#c2735c", "#a45340", "#77342a", "#58241e"),
  spleen: tones("#b583a3", "#966082", "#6b3d5d", "#4e2a44"),
  bile: tones("#a9d385", "#74ad5a", "#467d3b", "#2f5829"),
  kidney: tones("#d58775", "#b96253", "#8a3d37", "#642927"),
  urine: tones("#fdf0b0", "#f2d972", "#c9a63e", "#87702a"),
  lung: tones("#fad3d2", "#eeadb2", "#c67987", "#8a4a5a"),
  brain: tones("#f8dcd3", "#eabbb2", "#c18583", "#855253"),
  greyMatter: tones("#d9bcbc", "#c19fa3", "#96727c", "#684b56"),
  whiteMatter: tones("#fffaf1", "#f6ead9", "#d0b9a0", "#8a7260"),
  nerve: tones("#fff1a1", "#f7d648", "#cfa11f", "#876814"),
  lymph: tones("#d6ebbc", "#b0d28f", "#7ba35f", "#50703d"),
  artery: tones("#f5968a", "#dc564d", "#a32f31", "#77242a"),
  vein: tones("#a5c4ec", "#6590cd", "#3b5e9e", "#2b4576"),
  portalVein: tones("#bfaee4", "#917bc6", "#634f9b", "#463673"),
  oxygenRich: tones("#fbd9d0", "#f3b3a8", "#c4625e", "#772f2e"),
  oxygenPoor: tones("#dae5f7", "#b2c5e9", "#667eb8", "#4a4670"),
  fluid: tones("#e6f7fd", "#bde5f5", "#7bb9d8", "#467f9f"),
  iris: tones("#8fc0c4", "#56949f", "#356873", "#24484f"),
  lumen: tones("#8c4448", "#6d2f36", "#471c24", "#3d1920"),
  hollow: tones("#7d6a50", "#5b4a36", "#382b1e", "#4c3c28"),
  /** A body's silhouette, or a neighbour that is there only for bearings. */
  backdrop: tones("#f3ebe4", "#e8dcd2", "#c5b2a4", "#9a8676"),
} satisfies Record<string, Tones>;

/** A tissue of the palette, or tones that one plate mixes for itself. */
export type Tissue = keyof typeof TISSUES | Tones;

export const tonesOf = (tissue: Tissue): Tones =>
  typeof tissue === "string" ? TISSUES[tissue] : tissue;

export const SHADOW = "#2b1218";
export const LIGHT = "#ffffff";
