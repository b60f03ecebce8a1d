import { useEffect, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { LayoutDirection } from "../src/device/services";
import { i18n } from "../src/i18n";

/** A page turns around without a reload. */
export const browserDirection: LayoutDirection = {
  isRtl: () => document.dir === "rtl",
  setRtl(isRtl) {
    document.dir = isRtl ? "rtl" : "ltr";
  },
  reload() {
    location.reload();
    return Promise.resolve();
  },
};

/** react-native-web takes `start` and `end` from the nearest View that has a `dir`. */
export function DirectionFrame({ children }: PropsWithChildren) {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  const webProps = { dir: i18n.dir(language) };
  return (
    <View {...webProps} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
