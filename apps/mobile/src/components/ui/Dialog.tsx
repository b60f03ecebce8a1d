import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../theme/theme";
import { radius, SCRIM, space } from "../../theme/tokens";
import { Card } from "./Card";
import { Text } from "./Text";

interface Props {
  title: string;
  message?: string;
  /** A tap beside the dialog, or Android's back button. */
  onDismiss: () => void;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, message, onDismiss, children }: PropsWithChildren<Props>) {
  const { reduceMotion } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reduceMotion ? "none" : "fade"}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: top, marginBottom: bottom }}
          contentContainerStyle={styles.centered}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onDismiss}
          />
          <Card padding="xl" style={styles.dialog}>
            <Text role="heading" variant="displaySmall">
              {title}
            </Text>
            {message !== undefined && <Text tone="muted">{message}</Text>}
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
  centered: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.lg },
  dialog: { width: "100%", maxWidth: 420, borderRadius: radius.sheet },
});
