import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import type { Tone } from "../../theme/tones";
import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
  label: string;
  icon?: Glyph;
  tone?: Tone;
  variant?: "solid" | "soft" | "text";
  large?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  icon,
  tone = "primary",
  variant = "solid",
  large,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const shades = useTheme().tones[tone];
  const onSolid = variant === "solid";
  const backgroundColor = { solid: shades.main, soft: shades.soft, text: undefined }[variant];
  return (
    <Touchable
      disabled={disabled === true || busy}
      aria-busy={busy}
      style={[
        styles.button,
        large && styles.large,
        disabled && styles.disabled,
        { backgroundColor },
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={onSolid ? shades.onMain : shades.main} />
      ) : (
        icon && <Icon icon={icon} tone={tone} onSolid={onSolid} />
      )}
      <Text variant={large ? "title" : "label"} tone={tone} onSolid={onSolid} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
  },
  large: { minHeight: 56 },
  disabled: { opacity: 0.45 },
});
