// Hermes has no Intl.PluralRules, and without it i18next picks wrong Arabic forms.
import "intl-pluralrules";
import { UI_LANGUAGES, type UiLanguage } from "@wortvisite/shared";
import { createInstance, type ParseKeys } from "i18next";
import ar from "./ar.json";
import de from "./de.json";
import en from "./en.json";
import { formatsFor } from "./formats";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TextKey = ParseKeys;

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { de: { translation: de }, en: { translation: en }, ar: { translation: ar } },
  initAsync: false,
  // React never treats text as markup.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add("number", (value: number, language = "en") =>
  formatsFor(pickLanguage([language])).number(value),
);

/** Android ignores `writingDirection`, so only an isolate keeps "Z. n." in order inside Arabic. */
i18n.services.formatter?.add("ltr", (text: string) => `\u2066${text}\u2069`);

/** Each language in its own words. */
export const LANGUAGE_NAMES: Record<UiLanguage, string> = {
  de: "Deutsch",
  en: "English",
  ar: "العربية",
};

export const isRtlLanguage = (language: string) => language === "ar";

/** The first of these languages that the app speaks, else English. */
export function pickLanguage(preferred: (string | null)[]): UiLanguage {
  return preferred.flatMap((code) => UI_LANGUAGES.filter((own) => own === code))[0] ?? "en";
}
