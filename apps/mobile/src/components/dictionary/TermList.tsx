import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { Keyboard, View } from "react-native";
import type { StoredTerm } from "../../lib/db/schema";
import { themedStyles } from "../../theme/theme";
import { TermRow } from "../term/TermRow";
import { Card } from "../ui";

/** New results start at the top, whatever was in view before. */
const NO_ANCHORING = { disabled: true };

/** Each key redraws every mounted row, so few are kept out of view. */
const DRAWN_AHEAD = 100;

const renderTerm = ({ item }: { item: StoredTerm }) => <TermRow term={item} />;

function Divider() {
  return <View style={useStyles().divider} />;
}

interface Props {
  terms: StoredTerm[];
  onFirstDrawn: () => void;
}

export function TermList({ terms, onFirstDrawn }: Props) {
  const styles = useStyles();
  const list = useRef<FlashListRef<StoredTerm>>(null);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [terms]);

  return (
    <Card padding="none" fill style={styles.card}>
      <FlashList
        ref={list}
        data={terms}
        drawDistance={DRAWN_AHEAD}
        onLoad={onFirstDrawn}
        renderItem={renderTerm}
        ItemSeparatorComponent={Divider}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ surfaces }) => ({
  card: { overflow: "hidden" },
  divider: { height: 1, backgroundColor: surfaces.border },
}));
