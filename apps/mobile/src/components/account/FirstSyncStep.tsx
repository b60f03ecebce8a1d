import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../stores/account";
import { useProgress } from "../../stores/progress";
import { syncInBackground, useSync } from "../../stores/sync";
import { Button, EmptyState } from "../ui";
import { RestoreBar } from "./RestoreBar";

export function FirstSyncStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { isRunning, failure } = useSync();
  const { lastSyncAt } = useAccount();
  const cards = useProgress((progress) => progress.cards.size);

  if (failure) {
    return (
      <>
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t("link.interruptedTitle")}
          message={`${t(failure)} ${t("link.interruptedMessage")}`}
        />
        <Button large label={t("common.retry")} onPress={syncInBackground} />
        <Button variant="text" label={t("link.later")} onPress={onDone} />
      </>
    );
  }
  if (isRunning || lastSyncAt === null) {
    return (
      <>
        <EmptyState
          icon={CloudDownload}
          title={t("account.syncing")}
          message={t("link.syncingMessage")}
        />
        <RestoreBar />
        <Button variant="text" label={t("link.continueInBackground")} onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <EmptyState
        icon={CloudCheck}
        tone="success"
        title={t("link.doneTitle")}
        message={t("link.doneMessage", { cards })}
      />
      <Button large label={t("common.done")} onPress={onDone} />
    </>
  );
}
