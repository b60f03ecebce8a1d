import { zodResolver } from "@hookform/resolvers/zod";
import { codeRequestSchema } from "@wortvisite/shared";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useRequest } from "../../hooks/useRequest";
import { requestCode, type Challenge } from "../../stores/linking";
import { RequestFailure } from "../app/RequestFailure";
import { Button, Heading, Text, TextField } from "../ui";

const resolver = zodResolver(codeRequestSchema.pick({ email: true }));

interface Props {
  initialEmail: string;
  onSent: (challenge: Challenge) => void;
}

export function EmailStep({ initialEmail, onSent }: Props) {
  const { t } = useTranslation();
  const request = useRequest();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: initialEmail } });
  const { field, fieldState } = useController({ control, name: "email" });
  const submit = () => request.run(handleSubmit(({ email }) => requestCode(email).then(onSent)));

  return (
    <>
      <Heading title={t("link.emailTitle")} detail={t("link.emailMessage")} />
      <TextField
        label={t("link.email")}
        script="latin"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
        error={fieldState.error && t("link.emailInvalid")}
      />
      <RequestFailure message={request.failure} />
      <Button large label={t("link.sendCode")} busy={request.isBusy} onPress={submit} />
      <Text variant="caption" tone="muted">
        {t("link.privacy")}
      </Text>
    </>
  );
}
