import { StyleSheet } from "react-native";
import type { Tone } from "../../theme/tones";
import { Card } from "./Card";
import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  value: string;
  icon: Glyph;
  tone: Tone;
}

/** A small card for one number. Several share a wrapping row. */
export function Figure({ label, value, icon, tone }: Props) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      padding="md"
      gap="xs"
      style={styles.card}
    >
      <Icon icon={icon} tone={tone} />
      <Text variant="displaySmall" language="en">
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: "30%", maxWidth: "100%", alignItems: "flex-start" },
});
