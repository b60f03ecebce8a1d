import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles, useTheme } from "../../theme/theme";
import { column, motion, radius, SCRIM, space } from "../../theme/tokens";

const SNAP_POINTS = ["90%"];
const SLIDE = { duration: motion.slow };

// The library's own handle and background call themselves sliders, in English.
function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

interface Props {
  footer: ReactNode;
  onDismiss: () => void;
}

/** Fills a transparent screen, so that Android's back button closes it like any other. */
export function Sheet({ footer, onDismiss, children }: PropsWithChildren<Props>) {
  const styles = useStyles();
  const { reduceMotion } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={styles.scrim}>
      <View style={styles.stage}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={SNAP_POINTS}
          topInset={top}
          enableDynamicSizing={false}
          enablePanDownToClose
          animateOnMount={!reduceMotion}
          animationConfigs={SLIDE}
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={onDismiss}
        >
          <BottomSheetScrollView>
            <View style={styles.content}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <View style={[styles.footer, { paddingBottom: bottom }]}>
        <View style={styles.content}>{footer}</View>
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(({ surfaces }) => ({
  scrim: { flex: 1, backgroundColor: SCRIM },
  stage: { flex: 1 },
  background: {
    backgroundColor: surfaces.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: space.md,
    borderRadius: radius.pill,
    backgroundColor: surfaces.outline,
  },
  content: { ...column, gap: space.md, paddingVertical: space.md },
  footer: { backgroundColor: surfaces.card, borderTopWidth: 1, borderColor: surfaces.border },
}));
