import AsyncStorage from "@react-native-async-storage/async-storage";
import pLimit from "p-limit";
import { i18n, isRtlLanguage } from "../i18n";
import { database, services } from "./services";
import { settingsWritten, useSettings } from "./settings";

/** The direction that the last reload was meant to bring, until it has come. */
const RELOADED_FOR_KEY = "wortvisite.reloadedFor";

const oneAtATime = pLimit(1);

async function applyDirection(): Promise<void> {
  await settingsWritten();
  const { direction } = services();
  const isRtl = isRtlLanguage(useSettings.getState().uiLanguage);
  const wanted = isRtl ? "rtl" : "ltr";
  const reloadedFor = await AsyncStorage.getItem(RELOADED_FOR_KEY);
  direction.setRtl(isRtl);

  if (direction.isRtl() === isRtl) {
    if (reloadedFor !== null) await AsyncStorage.removeItem(RELOADED_FOR_KEY);
  } else if (reloadedFor !== wanted) {
    // A reload frees SQLite's statements even while they run, so it takes a turn of its own.
    await database.read(async () => {
      // Some hosts keep their direction through a reload, so there is only ever one attempt.
      await AsyncStorage.setItem(RELOADED_FOR_KEY, wanted);
      await direction.reload();
    });
  }
}

/** Brings text and layout in line with the settings. It may reload the app. */
export async function applyLanguage(): Promise<void> {
  const { uiLanguage } = useSettings.getState();
  if (i18n.language !== uiLanguage) await i18n.changeLanguage(uiLanguage);
  await oneAtATime(applyDirection);
}
