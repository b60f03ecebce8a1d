import { palette, translucent } from "./palette";
import type { Scheme } from "./tokens";

const { white, navy, sky, slate, emerald, amber, red } = palette;

/** Components take a tone, never a colour. */
export type Tone =
  | "primary"
  | "success"
  | "warning"
  | "danger"
  | "plain"
  | "muted"
  | "subtle"
  | "glass"
  | "glassMuted";

export interface Shades {
  /** Text, icons and solid fills. */
  main: string;
  /** Text on `main`. */
  onMain: string;
  /** A fill on which `main` stays readable. */
  soft: string;
  /** Borders, and the "seen" part of bars and rings. */
  faint: string;
}

function shades(main: string, onMain: string, soft = translucent(main, 0.14)): Shades {
  return { main, onMain, soft, faint: translucent(main, 0.32) };
}

const ON_HERO = {
  glass: shades(white, navy, translucent(white, 0.1)),
  glassMuted: shades(sky[100], navy),
};

export const TONES: Record<Scheme, Record<Tone, Shades>> = {
  light: {
    primary: shades(sky[700], white, sky[100]),
    success: shades(emerald[700], white, emerald[50]),
    warning: shades(amber[700], white, amber[50]),
    danger: shades(red[700], white, red[50]),
    plain: shades(slate[900], white, slate[100]),
    muted: shades(slate[600], white, slate[100]),
    subtle: shades(slate[500], white, slate[100]),
    ...ON_HERO,
  },
  dark: {
    primary: shades(sky[400], slate[950]),
    success: shades(emerald[400], slate[950]),
    warning: shades(amber[400], slate[950]),
    danger: shades(red[400], slate[950]),
    plain: shades(slate[50], slate[950], slate[800]),
    muted: shades(slate[300], slate[950], slate[800]),
    subtle: shades(slate[400], slate[950], slate[800]),
    ...ON_HERO,
  },
};
