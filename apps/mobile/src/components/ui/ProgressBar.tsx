import { StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import type { Tone } from "../../theme/tones";

interface Props {
  /** From 0 to 1. */
  share: number;
  /** A larger share that includes the first, drawn in a lighter tone. */
  faintShare?: number;
  tone?: Tone;
  /** Without a label the bar only illustrates the text beside it. */
  label?: string;
}

export function ProgressBar({ share, faintShare = share, tone = "primary", label }: Props) {
  const { surfaces, tones } = useTheme();
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={[styles.track, { backgroundColor: surfaces.track }]}
    >
      <View style={{ width: `${share * 100}%`, backgroundColor: tones[tone].main }} />
      <View
        style={{ width: `${(faintShare - share) * 100}%`, backgroundColor: tones[tone].faint }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", height: 8, borderRadius: radius.pill, overflow: "hidden" },
});
