import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "../../theme/theme";
import type { Tone } from "../../theme/tones";
import { Stack } from "./Layout";
import { Text } from "./Text";

const SIZE = 92;
const STROKE = 8;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: "none",
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

interface Props {
  /** From 0 to 1. */
  share: number;
  /** A larger share that includes the first, drawn in a lighter tone. */
  faintShare?: number;
  numeral: string;
  caption?: string;
  /** What a screen reader says for the whole ring. */
  label: string;
  tone?: Tone;
}

function Arc({ share, color }: { share: number; color: string }) {
  if (share <= 0) return null;
  return (
    <Circle
      {...CIRCLE}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
    />
  );
}

export function Ring({ share, faintShare = 0, numeral, caption, label, tone = "primary" }: Props) {
  const { main, faint, soft } = useTheme().tones[tone];
  return (
    <Stack accessible role="img" aria-label={label} gap="none" centered style={styles.ring}>
      <View style={styles.fromTheTop}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={soft} />
          <Arc share={faintShare} color={faint} />
          <Arc share={share} color={main} />
        </Svg>
      </View>
      <Text variant="displaySmall" tone={tone} language="en" centered allowFontScaling={false}>
        {numeral}
      </Text>
      {caption !== undefined && (
        <Text variant="tab" tone={tone} centered allowFontScaling={false}>
          {caption}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE },
  fromTheTop: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
