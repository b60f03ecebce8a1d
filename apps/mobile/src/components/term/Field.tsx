import { StyleSheet } from "react-native";
import { Row, Stack, Text } from "../ui";

interface Props {
  label: string;
  /** Nothing is shown without a value. */
  value: string | null | undefined;
  language?: string;
}

/** A label at one end of a line and its value at the other, or below it if it is long. */
export function Field({ label, value, language }: Props) {
  if (!value) return null;
  return (
    <Row gap="sm" wrap spread style={styles.field}>
      <Text variant="overline" tone="subtle">
        {label}
      </Text>
      <Stack style={styles.value}>
        <Text variant={language ? "bodyLarge" : "body"} language={language}>
          {value}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ field: { rowGap: 0 }, value: { maxWidth: "100%" } });
