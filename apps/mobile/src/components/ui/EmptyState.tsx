import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../theme/tokens";
import type { Tone } from "../../theme/tones";
import type { Glyph } from "./Icon";
import { IconWell } from "./IconWell";
import { Stack } from "./Layout";
import { Text } from "./Text";

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  message: string;
}

export function EmptyState({ icon, tone, title, message, children }: PropsWithChildren<Props>) {
  return (
    <Stack centered style={styles.state}>
      <IconWell icon={icon} tone={tone} shape="disc" />
      <Text role="heading" variant="displaySmall" centered>
        {title}
      </Text>
      <Text tone="muted" centered>
        {message}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1, padding: space.lg } });
