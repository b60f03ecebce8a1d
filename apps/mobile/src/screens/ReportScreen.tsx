import { zodResolver } from "@hookform/resolvers/zod";
import { withArticle } from "@wortvisite/learning";
import {
  cleanComment,
  COMMENT_LENGTH,
  countCodePoints,
  errorReportSchema,
  REPORT_FIELDS,
} from "@wortvisite/shared";
import { useEffect, useRef, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, type ScrollView } from "react-native";
import { RequestFailure } from "../components/app/RequestFailure";
import { TopBar } from "../components/app/TopBar";
import { DiscardGuard } from "../components/report/DiscardGuard";
import { Translations } from "../components/term/Translations";
import { Button, Card, Chip, Row, Screen, Stack, Text, TextField } from "../components/ui";
import { useRequest } from "../hooks/useRequest";
import type { ScreenProps } from "../navigation/routes";
import { submitReport } from "../stores/reports";
import { showToast } from "../stores/toast";

const resolver = zodResolver(errorReportSchema.pick({ field: true, comment: true }));

export function ReportScreen({ route, navigation }: ScreenProps<"Report">) {
  const { t } = useTranslation();
  const { term } = route.params;
  const request = useRequest();
  const [isQueued, setQueued] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { field: "meaning" as const, comment: "" },
  });
  const { field: faulty } = useController({ control, name: "field" });
  const { field: comment, fieldState } = useController({ control, name: "comment" });

  const submit = handleSubmit(async (form) => {
    await submitReport({ ...form, termId: term.id });
    showToast("report.queued", "success");
    setQueued(true);
  });

  // iOS does not bring a field of several lines above the keyboard by itself.
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    const listener = Keyboard.addListener("keyboardDidShow", () => scroller.current?.scrollToEnd());
    return () => listener.remove();
  }, []);

  // Leaves only after the guard below has stood down.
  useEffect(() => {
    if (isQueued) navigation.goBack();
  }, [isQueued, navigation]);

  return (
    <Screen
      scrollRef={scroller}
      header={<TopBar title={t("report.title")} />}
      footer={
        <Button
          large
          label={t("report.submit")}
          busy={request.isBusy || isQueued}
          onPress={() => request.run(submit)}
        />
      }
    >
      <Card gap="sm">
        <Text variant="titleLarge" language="de">
          {withArticle(term)}
        </Text>
        <Text tone="muted" language="de">
          {term.meaningDe}
        </Text>
        <Translations of={term} />
      </Card>
      <Stack gap="xs">
        <Text variant="label">{t("report.field")}</Text>
        <Row role="radiogroup" aria-label={t("report.field")} gap="xs" wrap>
          {REPORT_FIELDS.map((field) => (
            <Chip
              key={field}
              role="radio"
              label={t(`report.fields.${field}`)}
              selected={faulty.value === field}
              onPress={() => faulty.onChange(field)}
            />
          ))}
        </Row>
      </Stack>
      <TextField
        label={t("report.comment")}
        placeholder={t("report.placeholder")}
        multiline
        value={comment.value}
        onChangeText={comment.onChange}
        error={fieldState.error && t("report.commentInvalid", COMMENT_LENGTH)}
        hint={t("common.of", {
          part: countCodePoints(cleanComment(comment.value)),
          total: COMMENT_LENGTH.max,
        })}
      />
      <RequestFailure message={request.failure} />
      <DiscardGuard hasUnsavedText={comment.value.trim() !== "" && !isQueued} />
    </Screen>
  );
}
