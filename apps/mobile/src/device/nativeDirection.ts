import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";
import type { LayoutDirection } from "./services";

export const nativeDirection: LayoutDirection = {
  isRtl: () => I18nManager.isRTL,
  setRtl(isRtl) {
    // Without allowRTL(false), a phone set to Arabic would mirror the German interface too.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  reload: () => reloadAppAsync("The layout direction changed"),
};
