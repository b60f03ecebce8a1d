import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/theme";
import type { Tone } from "../../theme/tones";

export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  tone?: Tone;
  size?: number;
  onSolid?: boolean;
  /** Points along the reading direction, so it is mirrored in Arabic. */
  directional?: boolean;
}

// An SVG is costly to render again, and an icon's props seldom change.
export const Icon = memo(function Icon({
  icon: Drawing,
  tone = "plain",
  size = 20,
  onSolid,
  directional,
}: Props) {
  const { tones, isRtl } = useTheme();
  return (
    <View aria-hidden style={directional && isRtl && styles.mirrored}>
      <Drawing size={size} color={onSolid ? tones[tone].onMain : tones[tone].main} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
