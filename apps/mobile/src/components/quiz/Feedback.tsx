import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Icon, LiveText, Row, Stack } from "../ui";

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
  return (
    <Card gap="sm">
      <Row gap="sm">
        <Icon icon={icon} tone={tone} size={24} />
        <Stack fill>
          <LiveText variant="title" tone={tone}>
            {t(`quiz.verdicts.${verdict}`)}
          </LiveText>
        </Stack>
        {actions}
      </Row>
      {children}
    </Card>
  );
}
