import { palette, translucent } from "./palette";

const { white, navy, sky, slate } = palette;

export type Scheme = "light" | "dark";

export const SURFACES = {
  light: {
    page: sky[50],
    card: white,
    fill: slate[50],
    track: slate[200],
    raised: white,
    border: slate[200],
    outline: slate[450],
  },
  dark: {
    page: slate[950],
    card: slate[900],
    fill: slate[800],
    track: slate[800],
    raised: slate[700],
    border: slate[800],
    outline: slate[500],
  },
};

export const HERO = {
  gradient: [navy, sky[800], sky[900]],
  glow: sky[400],
  /** Any brighter, and muted text over it misses AA contrast. */
  glowOpacity: 0.2,
  glassBorder: translucent(white, 0.15),
} as const;

export const SCRIM = translucent(slate[950], 0.6);

export const shadow = {
  card: `0 2px 8px ${translucent(navy, 0.05)}`,
  floating: `0 10px 28px ${translucent(navy, 0.22)}`,
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 };
export type Space = keyof typeof space;

export const radius = { well: 14, input: 16, glass: 18, card: 20, sheet: 28, hero: 32, pill: 999 };

export const motion = { normal: 200, slow: 320, pressedScale: 0.97 };

export const TOUCH_TARGET = 44;

/** Keeps content in a centred column on tablets and in wide windows. */
export const column = {
  width: "100%",
  maxWidth: 600,
  alignSelf: "center",
  paddingHorizontal: space.lg,
} as const;
