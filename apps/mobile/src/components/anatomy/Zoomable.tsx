import { useEffect, type PropsWithChildren } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { motion } from "../../theme/tokens";
import { NEVER_MIRRORED } from "./placement";

const MAX_SCALE = 3;
const BUTTON_SCALE = 2;
/** A pinch that ends below this snaps back to the whole plate. */
const LEAST_ZOOM = 1.1;
const GLIDE = { duration: motion.normal };

interface Props {
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** Kept in view while zoomed. */
  focus: { x: number; y: number };
}

export function Zoomable({
  width,
  height,
  isZoomed,
  onZoomChange,
  focus,
  children,
}: PropsWithChildren<Props>) {
  const scale = useSharedValue(1);
  // The point of the content at the middle of the frame, measured from the content's middle.
  const centerX = useSharedValue(0);
  const centerY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1, GLIDE));
    else if (scale.get() < LEAST_ZOOM) scale.set(withTiming(BUTTON_SCALE, GLIDE));
  }, [isZoomed, scale]);

  useEffect(() => {
    centerX.set(withTiming(focus.x - width / 2, GLIDE));
    centerY.set(withTiming(focus.y - height / 2, GLIDE));
  }, [focus, width, height, centerX, centerY]);

  const withinEdges = (center: number, length: number) => {
    "worklet";
    const reach = (length / 2) * (1 - 1 / scale.get());
    return clamp(center, -reach, reach);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const next = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      // The point between the fingers stays under them.
      const drift = 1 / scale.get() - 1 / next;
      centerX.set(withinEdges(centerX.get(), width) + (focalX - width / 2) * drift);
      centerY.set(withinEdges(centerY.get(), height) + (focalY - height / 2) * drift);
      scale.set(next);
    })
    .onEnd(() => {
      const staysZoomed = scale.get() >= LEAST_ZOOM;
      if (!staysZoomed) scale.set(withTiming(1, GLIDE));
      scheduleOnRN(onZoomChange, staysZoomed);
    });

  // Until the plate is zoomed, a drag scrolls the screen.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      centerX.set(withinEdges(centerX.get(), width) - changeX / scale.get());
      centerY.set(withinEdges(centerY.get(), height) - changeY / scale.get());
    });

  const view = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: -withinEdges(centerX.get(), width) },
      { translateY: -withinEdges(centerY.get(), height) },
    ],
  }));

  return (
    <GestureHandlerRootView style={{ width, height }}>
      <GestureDetector
        gesture={Gesture.Simultaneous(pinch, pan)}
        touchAction={isZoomed ? "none" : "pan-y"}
      >
        <View collapsable={false} style={{ ...NEVER_MIRRORED, overflow: "hidden" }}>
          <Animated.View style={[{ width, height }, view]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
