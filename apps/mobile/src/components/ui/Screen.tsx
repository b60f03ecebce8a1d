import type { PropsWithChildren, ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../theme/theme";
import { column, space } from "../../theme/tokens";

interface Props {
  /** Stays in place above the content. */
  header?: ReactNode;
  /** Stays within thumb reach, above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  /** The content is a list that scrolls by itself. */
  ownScrolling?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  header,
  footer,
  inTabs,
  ownScrolling,
  scrollRef,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingBottom: inTabs ? 0 : bottom,
    paddingHorizontal: Math.max(left, right),
  };
  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so both systems pad.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, safeArea]}>
        {header && <View style={styles.bar}>{header}</View>}
        {ownScrolling ? (
          children
        ) : (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !header && styles.roomAbove]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.bar}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ surfaces }) => ({
  page: { flex: 1, backgroundColor: surfaces.page },
  fill: { flex: 1 },
  bar: { ...column, gap: space.sm, paddingVertical: space.md },
  content: { ...column, flexGrow: 1, gap: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  roomAbove: { paddingTop: space.xl },
}));
