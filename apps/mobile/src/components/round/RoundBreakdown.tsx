import { useNavigation } from "@react-navigation/native";
import { missedTermIds, scoreBySpecialty } from "@wortvisite/learning";
import type { TestRound } from "@wortvisite/shared";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useSpecialtyName } from "../../hooks/useSpecialtyName";
import { useStored } from "../../hooks/useStored";
import type { Queries } from "../../lib/db/database";
import { readTerms } from "../../lib/db/terms";
import { Pending } from "../app/Pending";
import { ShareRow } from "../progress/ShareRow";
import { TermRow } from "../term/TermRow";
import { Card, RowGroup, Section } from "../ui";

export function RoundBreakdown({ answers, questionTermIds }: TestRound) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const specialtyName = useSpecialtyName();
  const terms = useStored(
    useCallback((db: Queries) => readTerms(db, questionTermIds), [questionTermIds]),
  );
  if (terms.status !== "ready") return <Pending status={terms.status} />;
  const missedIds = missedTermIds(answers);
  const missed = terms.value.filter(({ id }) => missedIds.includes(id));

  return (
    <>
      <Section title={t("test.bySpecialty")}>
        <Card gap="xs">
          {scoreBySpecialty(answers, terms.value).map(({ specialtyId, score, total }) => (
            <ShareRow
              key={specialtyId}
              label={specialtyName(specialtyId)}
              value={`${score}/${total}`}
              share={score / total}
              tone={score === total ? "success" : "warning"}
              onPress={() => navigation.navigate("Dictionary", { specialtyId })}
            />
          ))}
        </Card>
      </Section>
      {missed.length > 0 && (
        <Section title={t("quiz.missed")}>
          <RowGroup>
            {missed.map((term) => (
              <TermRow key={term.id} term={term} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
