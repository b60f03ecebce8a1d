import { useTranslation } from "react-i18next";
import { useSync } from "../../stores/sync";
import { ProgressBar, Stack, Text } from "../ui";

/** Shows only while a pull has more pages to come. */
export function RestoreBar() {
  const { t } = useTranslation();
  const { isRunning, pulled } = useSync();
  if (!isRunning || !pulled || pulled.remaining === 0) return null;
  const total = pulled.stored + pulled.remaining;
  return (
    <Stack gap="sm">
      <ProgressBar label={t("account.syncing")} share={pulled.stored / total} />
      <Text variant="caption" tone="muted" centered>
        {t("account.restored", { part: pulled.stored, total })}
      </Text>
    </Stack>
  );
}
