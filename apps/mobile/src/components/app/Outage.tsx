import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Screen } from "../ui";

interface Props {
  kind: "crash" | "storage";
  onRetry: () => void;
}

export function Outage({ kind, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t(`errors.${kind}.title`)}
        message={t(`errors.${kind}.message`)}
      >
        <Button label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
