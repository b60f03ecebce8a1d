import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";
import type { LayoutDirection } from "./services";

const TEARDOWN_MS = 2000;

export const nativeDirection: LayoutDirection = {
  isRtl: () => I18nManager.isRTL,
  setRtl(isRtl) {
    // Without allowRTL(false), a phone set to Arabic would mirror the German interface too.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  async reload() {
    await reloadAppAsync("The layout direction changed");
    // That only starts the reload. Whoever waits for it must not begin new work meanwhile.
    await new Promise((resume) => setTimeout(resume, TEARDOWN_MS));
  },
};
