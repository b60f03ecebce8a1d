import BookOpen from "lucide-react-native/icons/book-open";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { useStored } from "../../hooks/useStored";
import { readContentInfo } from "../../lib/db/content";
import { useProgress } from "../../stores/progress";
import { Pending } from "../app/Pending";
import { ListRow, RowGroup } from "../ui";

export function ContentInfo() {
  const { t } = useTranslation();
  const total = useProgress(({ terms }) => terms.length);
  const info = useStored(readContentInfo);
  if (info.status !== "ready") return <Pending status={info.status} />;
  const { version, reviewedTerms } = info.value;
  return (
    <RowGroup>
      <ListRow
        icon={BookOpen}
        title={t("settings.contentVersion", { version })}
        detail={t("counts.terms", { count: total })}
      />
      <ListRow
        icon={Info}
        tone="muted"
        title={t("settings.modelWritten")}
        detail={t("settings.signedOff", { reviewed: reviewedTerms, total })}
      />
    </RowGroup>
  );
}
