import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useTheme } from "../../theme/theme";
import { motion, TOUCH_TARGET } from "../../theme/tokens";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** It appears under the finger in place of another, so a double tap's second half is not for it. */
  takesOver?: boolean;
}

const DOUBLE_TAP = { ms: 300, px: 20 };

let lastTap = { x: 0, y: 0, at: -Infinity };

/** Tells whether the tap repeats the one before it, whichever control that hit. */
function noteTap({ nativeEvent }: GestureResponderEvent): boolean {
  const { x, y, at } = lastTap;
  lastTap = { x: nativeEvent.pageX, y: nativeEvent.pageY, at: performance.now() };
  return (
    lastTap.at - at < DOUBLE_TAP.ms && Math.hypot(lastTap.x - x, lastTap.y - y) < DOUBLE_TAP.px
  );
}

/** The base of all that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ style, takesOver, onPress, ...rest }: TouchableProps) {
  const { reduceMotion } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={(event) => {
        const isRepeat = noteTap(event);
        if (!isRepeat || !takesOver) onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !reduceMotion && styles.sunk,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.8 },
  sunk: { transform: [{ scale: motion.pressedScale }] },
});
