import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../theme/tokens";
import type { Tone } from "../../theme/tones";
import { Icon, type Glyph } from "./Icon";
import { IconWell } from "./IconWell";
import { Row, Stack } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowProps {
  title: string;
  detail?: string;
  /** Of title and detail, where they are content. */
  language?: string;
  icon?: Glyph;
  tone?: Tone;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, detail, language, icon, tone, trailing, onPress }: ListRowProps) {
  const row = (
    <Row style={styles.row}>
      {icon && <IconWell icon={icon} tone={tone} />}
      <Stack gap="none" fill>
        <Text variant="label" language={language} tone={tone === "danger" ? tone : "plain"}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted" language={language}>
            {detail}
          </Text>
        )}
      </Stack>
      {trailing}
      {onPress && <Icon icon={ChevronRight} tone="subtle" size={18} directional />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: space.lg, paddingVertical: space.md },
});
