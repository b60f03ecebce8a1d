import { useFocusEffect } from "@react-navigation/native";
import { applyLanguage } from "../stores/language";
import { useSettings } from "../stores/settings";
import { toastOnFailure } from "../stores/toast";

function followLanguage() {
  toastOnFailure(applyLanguage());
  return useSettings.subscribe((settings, before) => {
    if (settings.uiLanguage !== before.uiLanguage) toastOnFailure(applyLanguage());
  });
}

/** For screens where a reload costs nothing. A language pulled in mid-study waits for one. */
export function useChosenLanguage(): void {
  useFocusEffect(followLanguage);
}
