import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../theme/tokens";
import { Stack } from "./Layout";
import { Text } from "./Text";

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Stack>
      <Text role="heading" variant="overline" tone="subtle" style={styles.title}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

interface HeadingProps {
  overline?: string;
  title: string;
  detail?: string;
}

/** Opens a screen: small spaced capitals above a heavy title. */
export function Heading({ overline, title, detail }: HeadingProps) {
  return (
    <Stack gap="xs">
      {overline !== undefined && (
        <Text variant="overline" tone="primary">
          {overline}
        </Text>
      )}
      <Text role="heading" variant="display">
        {title}
      </Text>
      {detail !== undefined && <Text tone="muted">{detail}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.sm, marginHorizontal: space.xs } });
