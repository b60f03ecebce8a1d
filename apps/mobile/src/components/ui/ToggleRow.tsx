import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { ListRow, type ListRowProps } from "./ListRow";
import { Touchable } from "./Touchable";

interface Props extends Pick<ListRowProps, "title" | "detail" | "icon" | "tone"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it has one large target and one label. */
export function ToggleRow({ value, onChange, ...row }: Props) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow {...row} trailing={toggle} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ surfaces, tones }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: surfaces.outline },
  trackOn: { backgroundColor: tones.primary.main, alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: surfaces.card },
}));
