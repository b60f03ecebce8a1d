import type { ViewStyle } from "react-native";

/** Without this, Arabic would start a plate's children from the right. */
export const NEVER_MIRRORED = { direction: "ltr" } satisfies ViewStyle;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Places by translation, because right-to-left layout swaps `left` and `right`. */
export function placedAt({ x, y, width, height }: Box) {
  return {
    position: "absolute",
    width,
    height,
    transform: [{ translateX: x }, { translateY: y }],
  } satisfies ViewStyle;
}
