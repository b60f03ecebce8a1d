import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog } from "../ui";

/** Asks before the screen closes on text that is not stored. */
export function DiscardGuard({ hasUnsavedText }: { hasUnsavedText: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedText, ({ data }) => setLeaving(data.action));

  const stay = () => setLeaving(undefined);
  return (
    leaving && (
      <Dialog title={t("report.discardTitle")} onDismiss={stay}>
        <Button label={t("report.keepWriting")} onPress={stay} />
        <Button
          variant="text"
          tone="danger"
          label={t("report.discard")}
          onPress={() => navigation.dispatch(leaving)}
        />
      </Dialog>
    )
  );
}
