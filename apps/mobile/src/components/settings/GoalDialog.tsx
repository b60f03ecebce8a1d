import { useTranslation } from "react-i18next";
import { useGoalDraft } from "../../hooks/useGoalDraft";
import { Button, Dialog } from "../ui";
import { GoalPicker } from "./GoalPicker";

export function GoalDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const draft = useGoalDraft();
  return (
    <Dialog title={t("goal.title")} onDismiss={onClose}>
      <GoalPicker {...draft} />
      <Button
        label={t("common.save")}
        disabled={draft.goal === undefined}
        onPress={draft.saveThen(onClose)}
      />
      <Button variant="text" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}
