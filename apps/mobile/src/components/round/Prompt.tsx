import { withArticle, type Question } from "@wortvisite/learning";
import { useTranslation } from "react-i18next";
import { useSpecialtyName } from "../../hooks/useSpecialtyName";
import type { StoredTerm } from "../../lib/db/schema";
import { FittedGerman } from "../term/FittedGerman";
import { Card, Pill, Text } from "../ui";

export function Prompt({ term, asked }: Question<StoredTerm>) {
  const { t } = useTranslation();
  const specialtyName = useSpecialtyName();
  return (
    <Card padding="xl" gap="sm" centered>
      <Text variant="overline" tone="primary" centered>
        {t(`test.ask.${term.type}.${asked}`)}
      </Text>
      <FittedGerman
        role="heading"
        text={asked === "meaning" ? withArticle(term) : term.meaningDe}
        largest={asked === "meaning" ? "display" : "displaySmall"}
        centered
      />
      {term.ambiguous && <Pill tone="muted" label={specialtyName(term.specialtyId)} />}
    </Card>
  );
}
