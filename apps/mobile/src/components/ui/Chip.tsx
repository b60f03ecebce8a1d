import Check from "lucide-react-native/icons/check";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  role: "checkbox" | "radio";
  selected: boolean;
  onPress: () => void;
}

export function Chip({ label, role, selected, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={selected} onPress={onPress} style={styles.target}>
      <Row gap="xs" centered style={[styles.chip, selected && styles.selected]}>
        {selected && role === "checkbox" && <Icon icon={Check} tone="primary" size={14} onSolid />}
        <Text variant="captionStrong" tone={selected ? "primary" : "muted"} onSolid={selected}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles(({ surfaces, tones }) => ({
  target: { maxWidth: "100%" },
  chip: {
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: surfaces.border,
    backgroundColor: surfaces.fill,
  },
  selected: { backgroundColor: tones.primary.main, borderColor: tones.primary.main },
}));
