import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect, useState } from "react";
import { Animated, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../theme/theme";
import { column, motion, shadow, space } from "../../theme/tokens";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { LiveText } from "./LiveText";

const DROP_HEIGHT = 80;

interface Props {
  message: string;
  tone: "success" | "danger";
}

export function Toast({ message, tone }: Props) {
  const { reduceMotion } = useTheme();
  const { top } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(reduceMotion ? 0 : -DROP_HEIGHT));

  useEffect(() => {
    const drop = Animated.timing(translateY, {
      toValue: 0,
      duration: motion.normal,
      useNativeDriver: false,
    });
    drop.start();
    return () => drop.stop();
  }, [translateY]);

  return (
    <Animated.View style={[styles.place, { top: top + space.sm, transform: [{ translateY }] }]}>
      <Card style={styles.toast}>
        <Row>
          <Icon icon={tone === "success" ? CircleCheck : CircleAlert} tone={tone} />
          <LiveText variant="label">{message}</LiveText>
        </Row>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: { ...column, position: "absolute", pointerEvents: "none" },
  toast: { boxShadow: shadow.floating },
});
