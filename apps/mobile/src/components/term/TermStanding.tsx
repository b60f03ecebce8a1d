import { isDueAt } from "@wortvisite/learning";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks/useFormats";
import { useClock } from "../../stores/clock";
import { useProgress } from "../../stores/progress";
import { Card, Section } from "../ui";
import { Field } from "./Field";

export function TermStanding({ termId }: { termId: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { now } = useClock();
  const card = useProgress(({ cards }) => cards.get(termId));
  const formatDue = card?.status === "learning" ? formats.moment : formats.date;
  return (
    <Section title={t("term.standing")}>
      <Card gap="sm">
        <Field label={t("term.status")} value={t(`term.statuses.${card?.status ?? "new"}`)} />
        {card && (
          <>
            <Field
              label={t("term.nextReview")}
              value={isDueAt(now)(card) ? t("today.due") : formatDue(card.dueAt)}
            />
            <Field label={t("term.lapses")} value={formats.number(card.lapses)} />
          </>
        )}
      </Card>
    </Section>
  );
}
