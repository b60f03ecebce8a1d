import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { noteProgress } from "../../stores/progress";
import { Loading, Notice } from "../ui";

/** Stands in for what `useStored` has not delivered. */
export function Pending({ status }: { status: "loading" | "failed" }) {
  const { t } = useTranslation();
  if (status === "loading") return <Loading label={t("common.loading")} />;
  return (
    <Notice
      icon={TriangleAlert}
      tone="danger"
      message={t("errors.load")}
      action={{ label: t("common.retry"), onPress: () => noteProgress() }}
    />
  );
}
