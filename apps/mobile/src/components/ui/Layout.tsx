import { StyleSheet, View, type ViewProps } from "react-native";
import { space, type Space } from "../../theme/tokens";

interface StackProps extends ViewProps {
  gap?: Space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  centered?: boolean;
}

export function Stack({ gap = "md", fill, centered, style, ...rest }: StackProps) {
  return (
    <View
      style={[{ gap: space[gap] }, fill && styles.fill, centered && styles.centered, style]}
      {...rest}
    />
  );
}

interface RowProps extends StackProps {
  wrap?: boolean;
  spread?: boolean;
  /** Gives all children the height of the tallest. */
  level?: boolean;
}

export function Row({ wrap, spread, level, style, ...rest }: RowProps) {
  return (
    <Stack
      style={[
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        level && styles.level,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  level: { alignItems: "stretch" },
});
