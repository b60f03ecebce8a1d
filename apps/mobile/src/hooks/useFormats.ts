import { useTranslation } from "react-i18next";
import { pickLanguage } from "../i18n";
import { formatsFor, type Formats } from "../i18n/formats";

export function useFormats(): Formats {
  return formatsFor(pickLanguage([useTranslation().i18n.language]));
}
