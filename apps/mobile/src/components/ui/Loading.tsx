import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "../../theme/theme";
import { space } from "../../theme/tokens";

export function Loading({ label }: { label: string }) {
  const { tones } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={tones.primary.main}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.section } });
