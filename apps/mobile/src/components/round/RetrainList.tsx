import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import { useStartLoop } from "../../hooks/useStartLoop";
import { useStored } from "../../hooks/useStored";
import { readRetrainList } from "../../lib/db/rounds";
import { Pending } from "../app/Pending";
import { TermRow } from "../term/TermRow";
import { ListRow, RowGroup } from "../ui";

const TERMS_SHOWN = 3;

export function RetrainList() {
  const { t } = useTranslation();
  const startLoop = useStartLoop();
  const list = useStored(readRetrainList);
  if (list.status !== "ready") return <Pending status={list.status} />;
  const termIds = list.value.map(({ id }) => id);

  return (
    <RowGroup>
      {termIds.length === 0 ? (
        <ListRow
          icon={RotateCcw}
          tone="muted"
          title={t("test.noMistakes")}
          detail={t("test.retrainDetail")}
        />
      ) : (
        <ListRow
          icon={RotateCcw}
          tone="warning"
          title={t("test.retrainCount", { count: termIds.length })}
          detail={t("test.retrainDetail")}
          onPress={() => startLoop("retrain", termIds)}
        />
      )}
      {list.value.slice(0, TERMS_SHOWN).map((term) => (
        <TermRow key={term.id} term={term} />
      ))}
    </RowGroup>
  );
}
