import { StyleSheet } from "react-native";
import { useTheme } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import type { Tone } from "../../theme/tones";
import { Icon, type Glyph } from "./Icon";
import { Row, Stack } from "./Layout";
import { useAnnouncement } from "./LiveText";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  icon: Glyph;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Notice({ icon, message, tone = "primary", action }: Props) {
  const { soft, faint } = useTheme().tones[tone];
  const isAlert = tone !== "primary";
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Row
      role={isAlert ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: soft, borderColor: faint }]}
    >
      <Icon icon={icon} tone={tone} />
      <Stack gap="none" fill>
        <Text>{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" tone={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: "flex-start",
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  action: { marginBottom: -space.md },
});
