import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { useTheme } from "../../theme/theme";
import type { Tone } from "../../theme/tones";
import { TYPE, type TextVariant } from "../../theme/typography";

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** The text stands on a solid fill of its tone. */
  onSolid?: boolean;
  centered?: boolean;
  /** For content, which keeps its own script and direction in every interface language. */
  language?: string;
}

export function Text({
  variant = "body",
  tone = "plain",
  onSolid,
  centered,
  language,
  style,
  ...rest
}: Props) {
  const { tones, isRtl } = useTheme();
  const isArabic = language ? language === "ar" : isRtl;
  return (
    <NativeText
      accessibilityLanguage={language}
      style={[
        TYPE[isArabic ? "arabic" : "latin"][variant],
        styles.wrapping,
        centered ? styles.centered : isArabic !== isRtl && styles.againstTheFlow,
        { color: onSolid ? tones[tone].onMain : tones[tone].main },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1, maxWidth: "100%" },
  centered: { textAlign: "center" },
  // Systems disagree on where such text aligns, so its box hugs the layout's start instead.
  againstTheFlow: { alignSelf: "flex-start" },
});
