import type { UiLanguage } from "@wortvisite/shared";

/** Arabic keeps the digits and the calendar that its readers meet in German hospitals. */
const LOCALES: Record<UiLanguage, string> = {
  de: "de-DE",
  en: "en-US",
  ar: "ar-u-ca-gregory-nu-latn",
};

const NAME_FIELDS = { de: "nameDe", en: "nameEn", ar: "nameAr" } as const;

type Named = Record<(typeof NAME_FIELDS)[UiLanguage], string>;

function createFormats(language: UiLanguage) {
  const locale = LOCALES[language];
  // Formatters are slow to make, so each waits for its first use.
  const dates = (options: Intl.DateTimeFormatOptions) => {
    let formatter: Intl.DateTimeFormat | undefined;
    return (time: Date | string) =>
      (formatter ??= new Intl.DateTimeFormat(locale, options)).format(new Date(time));
  };
  const numbers = new Intl.NumberFormat(locale);

  return {
    locale,
    number: (value: number) => numbers.format(value),
    percent: (share: number) => `${Math.round(share * 100)}${language === "de" ? "\u202f" : ""}%`,
    weekday: dates({ weekday: language === "ar" ? "narrow" : "short" }),
    shortDay: dates({ day: "numeric", month: "short" }),
    day: dates({ weekday: "short", day: "numeric", month: "short" }),
    date: dates({ day: "numeric", month: "short", year: "numeric" }),
    moment: dates({
      day: "numeric",
      month: "short",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    }),
    /** The name of a specialty or an organ system. */
    name: (named: Named) => named[NAME_FIELDS[language]],
  };
}

export type Formats = ReturnType<typeof createFormats>;

const created: Partial<Record<UiLanguage, Formats>> = {};

export function formatsFor(language: UiLanguage): Formats {
  return (created[language] ??= createFormats(language));
}
