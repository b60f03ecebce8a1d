import { useNavigation } from "@react-navigation/native";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Flag from "lucide-react-native/icons/flag";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import Unlink from "lucide-react-native/icons/unlink";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks/useFormats";
import { useAccount } from "../../stores/account";
import { unlinkAccount } from "../../stores/linking";
import { useReports } from "../../stores/reports";
import { syncNow, useSync } from "../../stores/sync";
import { toastOnFailure } from "../../stores/toast";
import { RequestFailure } from "../app/RequestFailure";
import { Button, Dialog, ListRow, Notice, RowGroup } from "../ui";
import { DeleteDialog } from "./DeleteDialog";
import { RestoreBar } from "./RestoreBar";

const sync = () => toastOnFailure(syncNow());

export function AccountSettings() {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { email, lastSyncAt } = useAccount();
  const isRunning = useSync((state) => state.isRunning);
  const failure = useSync((state) => state.failure);
  const { unsent } = useReports();
  const [confirming, setConfirming] = useState<"unlink" | "delete">();

  const close = () => setConfirming(undefined);
  const unlink = () => {
    close();
    toastOnFailure(unlinkAccount());
  };
  const lastSync = lastSyncAt
    ? t("account.lastSync", { time: formats.moment(lastSyncAt) })
    : t("account.neverSynced");

  return (
    <>
      {email === null ? (
        <RowGroup>
          <ListRow
            icon={CloudUpload}
            title={t("account.link")}
            detail={t("account.linkDetail")}
            onPress={() => navigation.navigate("LinkAccount")}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon={CloudCheck}
            tone="success"
            title={t("account.linked")}
            detail={t("account.address", { email })}
          />
          <ListRow
            icon={RefreshCw}
            title={t("account.syncNow")}
            detail={isRunning ? t("account.syncing") : lastSync}
            onPress={sync}
          />
          <ListRow
            icon={Unlink}
            tone="muted"
            title={t("account.unlink")}
            onPress={() => setConfirming("unlink")}
          />
          <ListRow
            icon={Trash}
            tone="danger"
            title={t("account.delete")}
            onPress={() => setConfirming("delete")}
          />
        </RowGroup>
      )}
      <RestoreBar />
      {failure && <RequestFailure message={t(failure)} />}
      {unsent > 0 && (
        <Notice
          icon={Flag}
          message={t("report.unsent", { count: unsent })}
          action={{ label: t("report.sendNow"), onPress: sync }}
        />
      )}
      {confirming === "unlink" && (
        <Dialog
          title={t("account.unlinkTitle")}
          message={t("account.unlinkMessage")}
          onDismiss={close}
        >
          <Button label={t("account.unlink")} onPress={unlink} />
          <Button variant="text" label={t("common.cancel")} onPress={close} />
        </Dialog>
      )}
      {confirming === "delete" && <DeleteDialog onClose={close} />}
    </>
  );
}
