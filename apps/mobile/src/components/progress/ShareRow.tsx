import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ComponentProps } from "react";
import { Icon, ProgressBar, Row, Stack, Text, Touchable } from "../ui";

interface Props extends ComponentProps<typeof ProgressBar> {
  label: string;
  value: string;
  detail?: string;
  onPress?: () => void;
}

/** A named bar with its figure. */
export function ShareRow({ label, value, detail, onPress, ...bar }: Props) {
  const row = (
    <Stack gap="xs">
      <Row gap="xs">
        <Stack fill>
          <Text variant="label">{label}</Text>
        </Stack>
        <Text variant="label" tone={bar.tone ?? "primary"}>
          {value}
        </Text>
        {onPress && <Icon icon={ChevronRight} tone="subtle" size={16} directional />}
      </Row>
      <ProgressBar {...bar} />
      {detail !== undefined && (
        <Text variant="caption" tone="subtle">
          {detail}
        </Text>
      )}
    </Stack>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}
