import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { Card, Icon, Row, Stack, Text } from "../ui";

const LOOKS = {
  right: { icon: CircleCheck, tone: "success" },
  near: { icon: CircleAlert, tone: "warning" },
  wrong: { icon: CircleX, tone: "danger" },
} as const;

interface Props {
  verdict: keyof typeof LOOKS;
  actions?: ReactNode;
}

export function Feedback({ verdict, actions, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const { icon, tone } = LOOKS[verdict];
  const title = t(`quiz.verdicts.${verdict}`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Card gap="sm">
      <Row gap="sm">
        <Icon icon={icon} tone={tone} size={24} />
        <Stack fill>
          <Text role="status" variant="title" tone={tone}>
            {title}
          </Text>
        </Stack>
        {actions}
      </Row>
      {children}
    </Card>
  );
}
