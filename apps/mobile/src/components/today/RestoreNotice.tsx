import CloudDownload from "lucide-react-native/icons/cloud-download";
import { useTranslation } from "react-i18next";
import { awaitsFirstSync, useAccount } from "../../stores/account";
import { syncNow, useSync } from "../../stores/sync";
import { toastOnFailure } from "../../stores/toast";
import { RestoreBar } from "../account/RestoreBar";
import { Notice } from "../ui";

function UnfinishedRestore() {
  const { t } = useTranslation();
  const isRunning = useSync((sync) => sync.isRunning);
  const retry = { label: t("common.retry"), onPress: () => toastOnFailure(syncNow()) };
  return (
    <>
      <Notice
        icon={CloudDownload}
        tone="warning"
        message={t("today.restoreUnfinished")}
        action={isRunning ? undefined : retry}
      />
      <RestoreBar />
    </>
  );
}

/** Until the backup is here, cards that it holds look new, and rating one would replace its copy. */
export function RestoreNotice() {
  return useAccount(awaitsFirstSync) && <UnfinishedRestore />;
}
