import { StyleSheet } from "react-native";
import { useTheme } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import type { Tone } from "../../theme/tones";
import { Icon, type Glyph } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

interface Props {
  label: string;
  icon?: Glyph;
  tone?: Tone;
}

export function Pill({ label, icon, tone = "primary" }: Props) {
  const { soft } = useTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: soft }]}>
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
});
