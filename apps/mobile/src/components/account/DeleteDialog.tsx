import { useTranslation } from "react-i18next";
import { useRequest } from "../../hooks/useRequest";
import { deleteAccount } from "../../stores/linking";
import { RequestFailure } from "../app/RequestFailure";
import { Button, Dialog } from "../ui";

export function DeleteDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { run, isBusy, failure } = useRequest();
  return (
    <Dialog
      title={t("account.deleteTitle")}
      message={t("account.deleteMessage")}
      onDismiss={onClose}
    >
      <RequestFailure message={failure && `${t("account.notDeleted")} ${failure}`} />
      <Button
        tone="danger"
        label={t("account.deleteConfirm")}
        busy={isBusy}
        onPress={() => run(() => deleteAccount().then(onClose))}
      />
      <Button variant="text" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}
