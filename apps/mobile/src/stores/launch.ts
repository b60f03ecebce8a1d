import { CONTENT_VERSION, SPECIALTIES } from "@wortvisite/content";
import { loadAsync as loadFonts } from "expo-font";
import { create } from "zustand";
import { updateAccount } from "../lib/db/account";
import { installContent, type BundledContent } from "../lib/db/content";
import { emptyWriteAheadLog } from "../lib/db/database";
import { migrate } from "../lib/db/migrate";
import { settleRating } from "../lib/db/ratings";
import { settleAnswer } from "../lib/db/rounds";
import { dropBrokenLink } from "../lib/sync/link";
import { FONTS } from "../theme/typography";
import { refreshAccount } from "./account";
import { applyLanguage } from "./language";
import { loadOnboarding } from "./onboarding";
import { loadCards, loadTermOutlines } from "./progress";
import { database } from "./services";
import { loadSettings } from "./settings";
import { syncContext } from "./syncContext";
import { toastOnFailure } from "./toast";

interface Launch {
  /** Fonts, settings and language are there, which is all that onboarding needs. */
  canDraw: boolean;
  storage: "opening" | "open" | "failed";
  /** What a killed app left unfinished has been put right. */
  canSync: boolean;
}

export const useLaunch = create<Launch>(() => ({
  canDraw: false,
  storage: "opening",
  canSync: false,
}));

const BUNDLED_CONTENT: BundledContent = {
  version: CONTENT_VERSION,
  specialties: SPECIALTIES,
  loadTerms: async () => (await import("@wortvisite/content/terms")).TERMS,
};

async function prepareInterface(): Promise<{ hasSettings: boolean }> {
  const settings = [loadSettings(), loadOnboarding()] as const;
  const fonts = loadFonts(FONTS);
  toastOnFailure(Promise.all(settings), "errors.settingsUnreadable");
  toastOnFailure(fonts, "errors.load");
  const [loaded] = await Promise.allSettled(settings);
  const language = applyLanguage();
  toastOnFailure(language);
  await Promise.allSettled([fonts, language]);
  useLaunch.setState({ canDraw: true });
  return { hasSettings: loaded.status === "fulfilled" && loaded.value };
}

async function openStorage(): Promise<void> {
  try {
    await migrate(database);
    await installContent(database, BUNDLED_CONTENT);
    await Promise.all([loadTermOutlines(), loadCards()]);
    useLaunch.setState({ storage: "open" });
  } catch (error) {
    console.error(error);
    useLaunch.setState({ storage: "failed" });
  }
}

async function prepareSync(hasSettings: boolean): Promise<void> {
  await dropBrokenLink(syncContext());
  await database.write(async (db) => {
    await settleRating(db);
    await settleAnswer(db);
    // If this device has lost its settings, a pull from the start brings back the server's.
    if (!hasSettings) await updateAccount(db, { cursor: null, settingsServerStamp: null });
  });
  await refreshAccount();
  useLaunch.setState({ canSync: true });
}

/** Safe to run again after a failure. Nothing here ever deletes what is stored. */
export function launch(): void {
  useLaunch.setState({ storage: "opening", canSync: false });
  const launched = Promise.all([openStorage(), prepareInterface()]).then(
    async ([, { hasSettings }]) => {
      if (useLaunch.getState().storage !== "open") return;
      await prepareSync(hasSettings);
      await database.read(emptyWriteAheadLog);
    },
  );
  toastOnFailure(launched);
}
