import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, useColorScheme } from "react-native";
import { isRtlLanguage } from "../i18n";
import { services } from "../stores/services";
import { useSettings } from "../stores/settings";
import { buildTheme, type Theme } from "../theme/theme";

function useReduceMotion(): boolean {
  const [reduceMotion, setReduceMotion] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion, console.warn);
    const listener = AccessibilityInfo.addEventListener("reduceMotionChanged", setReduceMotion);
    return () => listener.remove();
  }, []);
  return reduceMotion;
}

/** The theme that the settings, the language and the system call for. */
export function useChosenTheme(): Theme {
  const choice = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? systemScheme : choice;
  const isRtl = isRtlLanguage(useTranslation().i18n.language);
  const reduceMotion = useReduceMotion();
  const theme = useMemo(
    () => buildTheme(scheme, isRtl, reduceMotion),
    [scheme, isRtl, reduceMotion],
  );

  useEffect(() => services().setSystemTheme(choice), [choice]);
  useEffect(() => {
    setBackgroundColorAsync(theme.surfaces.page).catch(console.warn);
  }, [theme]);
  return theme;
}
