import { LinearGradient } from "expo-linear-gradient";
import { useId, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { themedStyles } from "../../theme/theme";
import { HERO, radius, space } from "../../theme/tokens";
import { Row, Stack } from "./Layout";
import { Text } from "./Text";

export function Hero({ children }: PropsWithChildren) {
  const styles = useStyles();
  // In a browser, ids are shared with the heroes of hidden screens.
  const glowId = useId();
  return (
    <LinearGradient
      colors={HERO.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0} stopColor={HERO.glow} stopOpacity={HERO.glowOpacity} />
              <Stop offset={1} stopColor={HERO.glow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx="100%" cy={0} r={190} fill={`url(#${glowId})`} />
          <Circle cx={0} cy="100%" r={150} fill={`url(#${glowId})`} />
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

/** A glass panel of figures, side by side. */
export function HeroPanel({ figures }: { figures: { label: string; value: string }[] }) {
  const styles = useStyles();
  return (
    <Row gap="none" level style={styles.panel}>
      {figures.map(({ label, value }, index) => (
        <Stack
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          gap="none"
          fill
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <Text variant="display" tone="glass" language="en" centered>
            {value}
          </Text>
          <Text variant="captionStrong" tone="glassMuted" centered>
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  hero: { gap: space.md, padding: space.xl, borderRadius: radius.hero, overflow: "hidden" },
  panel: {
    paddingVertical: space.md,
    borderRadius: radius.glass,
    borderWidth: 1,
    borderColor: HERO.glassBorder,
    backgroundColor: tones.glass.soft,
  },
  figure: { paddingHorizontal: space.xs },
  divided: { borderStartWidth: 1, borderColor: HERO.glassBorder },
}));
