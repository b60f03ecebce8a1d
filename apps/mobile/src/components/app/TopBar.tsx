import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, ProgressBar, Row, Stack, Text } from "../ui";

export function TopBar({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        directional
        label={t("common.back")}
        onPress={() => navigation.goBack()}
      />
      <Stack fill>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

interface StepBarProps {
  /** Counted from 1. */
  position: number;
  total: number;
}

/** Heads a run of cards or questions, which can be left at any point. */
export function StepBar({ position, total, children }: PropsWithChildren<StepBarProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton icon={X} label={t("common.close")} onPress={() => navigation.goBack()} />
      <Stack gap="xs" fill>
        <Text variant="captionStrong" tone="muted">
          {t("common.of", { part: position, total })}
        </Text>
        <ProgressBar share={(position - 1) / total} faintShare={position / total} />
      </Stack>
      {children}
    </Row>
  );
}
