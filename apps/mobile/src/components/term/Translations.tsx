import type { Term } from "@wortvisite/shared";
import { useTranslation } from "react-i18next";
import { Stack } from "../ui";
import { Field } from "./Field";

const LANGUAGES = ["en", "la", "ar"] as const;

export function Translations({ of: word }: { of: Pick<Term, (typeof LANGUAGES)[number]> }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      {LANGUAGES.map((language) => (
        <Field
          key={language}
          label={t(`languages.${language}`)}
          value={word[language]}
          language={language}
        />
      ))}
    </Stack>
  );
}
