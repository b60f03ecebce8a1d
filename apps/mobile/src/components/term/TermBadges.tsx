import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { useSpecialtyName } from "../../hooks/useSpecialtyName";
import type { StoredTerm } from "../../lib/db/schema";
import { Pill, Row } from "../ui";

interface Props {
  term: StoredTerm;
  /** The specialty is a hint, so a question shows it only to tell two senses apart. */
  isQuestion?: boolean;
}

export function TermBadges({ term, isQuestion }: Props) {
  const { t } = useTranslation();
  const specialtyName = useSpecialtyName();
  return (
    <Row gap="sm" wrap>
      <Pill label={t(`term.types.${term.type}`)} />
      {term.highYield && <Pill icon={Star} tone="warning" label={t("term.highYield")} />}
      {(!isQuestion || term.ambiguous) && (
        <Pill tone="muted" label={specialtyName(term.specialtyId)} />
      )}
    </Row>
  );
}
