import { StyleSheet } from "react-native";
import { useTheme } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import type { Tone } from "../../theme/tones";
import { Icon, type Glyph } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  /** Without a tone it looks like a small round card. */
  tone?: Tone;
  directional?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, directional, disabled }: Props) {
  const { surfaces, tones } = useTheme();
  const fill = tone
    ? { backgroundColor: tones[tone].soft }
    : { backgroundColor: surfaces.card, borderColor: surfaces.border, borderWidth: 1 };
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, fill, disabled && styles.disabled]}
    >
      <Icon icon={icon} tone={tone} directional={directional} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: radius.pill },
  disabled: { opacity: 0.4 },
});
