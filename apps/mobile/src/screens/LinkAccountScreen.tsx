import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CodeStep } from "../components/account/CodeStep";
import { EmailStep } from "../components/account/EmailStep";
import { FirstSyncStep } from "../components/account/FirstSyncStep";
import { Pending } from "../components/app/Pending";
import { TopBar } from "../components/app/TopBar";
import { Screen } from "../components/ui";
import type { ScreenProps } from "../navigation/routes";
import { useAccount } from "../stores/account";
import { useLaunch } from "../stores/launch";
import type { Challenge } from "../stores/linking";

export function LinkAccountScreen({ navigation }: ScreenProps<"LinkAccount">) {
  const { t } = useTranslation();
  const { storage } = useLaunch();
  const { linkId } = useAccount();
  const [attempt, setAttempt] = useState<Challenge | { email: string }>({ email: "" });

  function currentStep() {
    if (storage !== "open") return <Pending status="loading" />;
    if (linkId !== null) {
      return <FirstSyncStep onDone={() => navigation.goBack()} />;
    }
    if (!("challengeId" in attempt))
      return <EmailStep initialEmail={attempt.email} onSent={setAttempt} />;
    return (
      <CodeStep
        key={attempt.challengeId}
        challenge={attempt}
        onResent={setAttempt}
        onChangeAddress={() => setAttempt({ email: attempt.email })}
      />
    );
  }

  return <Screen header={<TopBar title={t("account.link")} />}>{currentStep()}</Screen>;
}
