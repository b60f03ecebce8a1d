import { Children, type PropsWithChildren } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { Card } from "./Card";

/** A card of rows with a line between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card padding="none" gap="none" style={styles.group}>
      {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
    </Card>
  );
}

const useStyles = themedStyles(({ surfaces }) => ({
  group: { overflow: "hidden" },
  // The first row's line slips under the card's own border.
  row: { borderTopWidth: 1, borderColor: surfaces.border, marginTop: -1 },
}));
