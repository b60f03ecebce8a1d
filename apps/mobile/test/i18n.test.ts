import { readdirSync, readFileSync } from "node:fs";
import { API_ERROR_STATUS } from "@wortvisite/shared";
import { beforeAll, describe, expect, it } from "vitest";
import ar from "../src/i18n/ar.json";
import de from "../src/i18n/de.json";
import en from "../src/i18n/en.json";

const PLURAL_FORMS = {
  de: ["one", "other"],
  en: ["one", "other"],
  ar: ["zero", "one", "two", "few", "many", "other"],
};
const PLACEHOLDER = /{{.*?}}/g;

const entriesOf = (texts, prefix = "") =>
  Object.entries(texts).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : entriesOf(value, `${prefix}${name}.`),
  );
const withoutForm = (key) => key.replace(/_(zero|one|two|few|many|other)$/, "");

const ENGLISH = new Map(entriesOf(en));
const KEYS = [...new Set([...ENGLISH.keys()].map(withoutForm))];

describe.each(Object.entries({ de, en, ar }))("the texts in %s", (language, texts) => {
  const entries = entriesOf(texts);

  it("have every key, with every plural form of the language, and no empty text", () => {
    const expected = KEYS.flatMap((key) =>
      ENGLISH.has(key) ? key : PLURAL_FORMS[language].map((form) => `${key}_${form}`),
    );
    expect(entries.flatMap(([key, text]) => (text.trim() ? key : [])).sort()).toEqual(
      expected.sort(),
    );
  });

  it("have the placeholders of the English text", () => {
    for (const [key, text] of entries) {
      // Words such as "one card" may stand for a small count.
      const isNeeded = (name) => !(name.startsWith("{{count") && /_(zero|one|two)$/.test(key));
      const namesIn = (own) =>
        (own.replaceAll(", ltr", "").match(PLACEHOLDER) ?? []).filter(isNeeded).sort();
      expect(namesIn(text), key).toEqual(
        namesIn(ENGLISH.get(`${withoutForm(key)}_other`) ?? ENGLISH.get(key)),
      );
    }
  });
});

describe("the Arabic texts", () => {
  it("hold no Latin letters but the app's name", () => {
    const wordsOf = (text) => text.replace(PLACEHOLDER, "").replaceAll("Wortvisite", "");
    expect(entriesOf(ar).filter(([, text]) => /\p{Script=Latin}/u.test(wordsOf(text)))).toEqual([]);
  });

  it("isolate every German word and address that is put into them", () => {
    expect(entriesOf(ar).filter(([, text]) => /{{(text|plural|email)}}/.test(text))).toEqual([]);
  });
});

describe("the keys", () => {
  it("are all used, by name or through a template such as `tabs.${name}`", () => {
    const folder = new URL("../src/", import.meta.url);
    const source = readdirSync(folder, { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => readFileSync(new URL(file, folder), "utf8"))
      .join("\n");
    const templates = [...source.matchAll(/`((?:\w+\.)+\${[^`]*)`/g)].map(
      ([, template]) =>
        new RegExp(`^${template.replace(/\${.*?}/g, "\\w+").replaceAll(".", "\\.")}$`),
    );
    const isUsed = (key) =>
      source.includes(`"${key}"`) || templates.some((template) => template.test(key));
    expect(KEYS.filter((key) => !isUsed(key))).toEqual([]);
  });

  it("cover every error code of the API", () => {
    expect(
      Object.keys(API_ERROR_STATUS).filter((code) => !ENGLISH.has(`errors.api.${code}`)),
    ).toEqual([]);
  });
});

describe("on an engine without Intl.PluralRules", () => {
  let i18n;
  let pickLanguage;
  beforeAll(async () => {
    const { PluralRules } = Intl;
    delete Intl.PluralRules;
    ({ i18n, pickLanguage } = await import("../src/i18n"));
    return () => Object.assign(Intl, { PluralRules });
  });

  it.each([
    ["ar", 0, "لا بطاقات"],
    ["ar", 1, "بطاقة واحدة"],
    ["ar", 2, "بطاقتان"],
    ["ar", 3, "3 بطاقات"],
    ["ar", 11, "11 بطاقةً"],
    ["ar", 100, "100 بطاقة"],
    ["de", 1, "1 Karte"],
    ["de", 1200, "1.200 Karten"],
    ["en", 0, "0 cards"],
  ])("%s counts %i cards as %s", (lng, count, text) => {
    expect(i18n.t("counts.cards", { lng, count })).toBe(text);
  });

  it.each(["Z. n.", "5-FU"])("%s keeps its order inside an Arabic sentence", (text) => {
    expect(i18n.t("written.spelling", { lng: "ar", text })).toContain(`\u2066${text}\u2069`);
  });

  it.each(["<b> & Co", "{{count}}", "$t(common.back)", "$&"])(
    "the typed text %s stays as it is",
    (text) => {
      expect(i18n.t("written.yourAnswer", { lng: "en", text })).toBe(`You wrote: ${text}`);
    },
  );

  it("the first device language that the app speaks is picked, else English", () => {
    expect([pickLanguage(["fa", null, "ar", "de"]), pickLanguage(["uk"])]).toEqual(["ar", "en"]);
  });
});
