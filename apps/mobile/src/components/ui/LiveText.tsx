import { useEffect, type ComponentProps } from "react";
import { AccessibilityInfo } from "react-native";
import { Text } from "./Text";

/** Has a screen reader say the text when it comes or changes. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

export function LiveText(props: ComponentProps<typeof Text> & { children: string }) {
  useAnnouncement(props.children);
  return <Text role="status" {...props} />;
}

export function FieldError({ children }: { children: string }) {
  return (
    <LiveText role="alert" variant="captionStrong" tone="danger">
      {children}
    </LiveText>
  );
}
