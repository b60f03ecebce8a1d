import { zodResolver } from "@hookform/resolvers/zod";
import { codeAnswerSchema, SIGN_IN_CODE, type LinkReply } from "@wortvisite/shared";
import { addSeconds } from "date-fns/addSeconds";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useRequest } from "../../hooks/useRequest";
import { useSecondsLeft } from "../../hooks/useSecondsLeft";
import { useAccount } from "../../stores/account";
import {
  answerCode,
  linkAccount,
  requestCode,
  revokeToken,
  type Challenge,
} from "../../stores/linking";
import { toastOnFailure } from "../../stores/toast";
import { RequestFailure } from "../app/RequestFailure";
import { Button, Dialog, Heading, Stack, TextField } from "../ui";

const resolver = zodResolver(codeAnswerSchema.pick({ code: true }));

interface Props {
  challenge: Challenge;
  onResent: (challenge: Challenge) => void;
  onChangeAddress: () => void;
}

export function CodeStep({ challenge, onResent, onChangeAddress }: Props) {
  const { t } = useTranslation();
  const { challengeId, email, sentAt } = challenge;
  const request = useRequest();
  const { lastUserId } = useAccount();
  const seconds = useSecondsLeft(addSeconds(sentAt, SIGN_IN_CODE.resendAfterSeconds));
  const [otherAccount, setOtherAccount] = useState<LinkReply>();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { code: "" } });
  const { field, fieldState } = useController({ control, name: "code" });

  const confirm = handleSubmit(async ({ code }) => {
    const reply = await answerCode({ challengeId, code });
    if (lastUserId !== null && lastUserId !== reply.userId) setOtherAccount(reply);
    else await linkAccount(reply, email);
  });
  const declineMerge =
    ({ token }: LinkReply) =>
    () => {
      toastOnFailure(revokeToken(token));
      onChangeAddress();
    };

  return (
    <>
      <Heading
        title={t("link.codeTitle")}
        detail={t("link.codeMessage", { email, minutes: SIGN_IN_CODE.lifetimeMinutes })}
      />
      <TextField
        label={t("link.code")}
        variant="display"
        script="latin"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => request.run(confirm)}
        error={fieldState.error && t("link.codeInvalid", { digits: SIGN_IN_CODE.digits })}
        style={styles.code}
      />
      <RequestFailure message={request.failure} />
      <Stack gap="xs">
        <Button
          large
          label={t("link.confirm")}
          busy={request.isBusy}
          onPress={() => request.run(confirm)}
        />
        <Button
          variant="text"
          label={seconds > 0 ? t("link.resendIn", { seconds }) : t("link.resend")}
          disabled={seconds > 0}
          onPress={() => request.run(() => requestCode(email).then(onResent))}
        />
        <Button variant="text" label={t("link.changeAddress")} onPress={onChangeAddress} />
      </Stack>
      {otherAccount && (
        <Dialog
          title={t("link.mergeTitle")}
          message={t("link.mergeMessage", { email })}
          onDismiss={declineMerge(otherAccount)}
        >
          <RequestFailure message={request.failure} />
          <Button
            label={t("link.merge")}
            busy={request.isBusy}
            onPress={() => request.run(() => linkAccount(otherAccount, email))}
          />
          <Button variant="text" label={t("common.cancel")} onPress={declineMerge(otherAccount)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, textAlign: "center", letterSpacing: 8 },
});
