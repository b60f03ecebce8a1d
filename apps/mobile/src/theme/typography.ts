import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular";
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { StyleSheet, type TextStyle } from "react-native";

export const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
};

type Weight = "regular" | "strong" | "heavy";

const LATIN: Record<Weight, keyof typeof FONTS> = {
  regular: "Inter_400Regular",
  strong: "Inter_600SemiBold",
  heavy: "Inter_800ExtraBold",
};

const ARABIC: Record<Weight, keyof typeof FONTS> = {
  regular: "IBMPlexSansArabic_400Regular",
  strong: "IBMPlexSansArabic_600SemiBold",
  heavy: "IBMPlexSansArabic_600SemiBold",
};

type Face = (size: number, lineHeight: number, weight: Weight, tracking?: number) => TextStyle;

const latin: Face = (fontSize, lineHeight, weight, letterSpacing = 0) => ({
  fontSize,
  lineHeight,
  letterSpacing,
  fontFamily: LATIN[weight],
  writingDirection: "ltr",
});

/** Tracking would break the joins between letters, and their dots need size and taller lines. */
const arabic: Face = (size, lineHeight, weight) => {
  const fontSize = Math.max(size, 13);
  return {
    fontSize,
    lineHeight: Math.max(lineHeight, Math.round(fontSize * 1.5)),
    fontFamily: ARABIC[weight],
    writingDirection: "rtl",
  };
};

const scaleOf = (face: Face) =>
  StyleSheet.create({
    displayLarge: face(36, 44, "heavy", -0.8),
    display: face(28, 36, "heavy", -0.6),
    displaySmall: face(22, 30, "heavy", -0.3),
    titleLarge: face(20, 28, "strong", -0.2),
    title: face(17, 24, "strong"),
    bodyLarge: face(17, 26, "regular"),
    body: face(15, 22, "regular"),
    label: face(15, 22, "strong"),
    caption: face(13, 20, "regular"),
    captionStrong: face(13, 20, "strong"),
    tab: face(11, 14, "strong", -0.2),
    overline: { ...face(11, 14, "strong", 1.1), textTransform: "uppercase" },
  });

export const TYPE = { latin: scaleOf(latin), arabic: scaleOf(arabic) };
export type TextVariant = keyof typeof TYPE.latin;
