import Volume2 from "lucide-react-native/icons/volume-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { services } from "../../stores/services";
import { toastOnFailure } from "../../stores/toast";
import { Button, Dialog, IconButton } from "../ui";

export function SpeakButton({ text }: { text: string }) {
  const { t } = useTranslation();
  const [hasVoice, setHasVoice] = useState(true);
  const speak = () =>
    toastOnFailure(services().voice.speak(text).then(setHasVoice), "voice.failed");
  const dismiss = () => setHasVoice(true);
  return (
    <>
      <IconButton
        icon={Volume2}
        tone="primary"
        label={t("voice.speak", { text })}
        onPress={speak}
      />
      {!hasVoice && (
        <Dialog
          title={t("voice.missingTitle")}
          message={t("voice.missingMessage")}
          onDismiss={dismiss}
        >
          <Button label={t("common.done")} onPress={dismiss} />
        </Dialog>
      )}
    </>
  );
}
