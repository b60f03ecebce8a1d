import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { SURFACES, type Scheme } from "./tokens";
import { TONES } from "./tones";

export function buildTheme(scheme: Scheme, isRtl: boolean, reduceMotion: boolean) {
  return { scheme, isRtl, reduceMotion, surfaces: SURFACES[scheme], tones: TONES[scheme] };
}

export type Theme = ReturnType<typeof buildTheme>;

export const ThemeContext = createContext(buildTheme("light", false, false));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook for styles that depend on the theme. They are built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
