import { useState, type ReactNode, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { themedStyles, useTheme } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { TYPE, type TextVariant } from "../../theme/typography";
import { Row, Stack } from "./Layout";
import { FieldError } from "./LiveText";
import { Text } from "./Text";

interface Props extends TextInputProps {
  label: string;
  /** The label is for screen readers only, because the place says what the field is for. */
  hideLabel?: boolean;
  error?: string;
  /** Shown under the field, such as a counter. */
  hint?: string;
  variant?: TextVariant;
  /** Of what is typed, where that differs from the interface's. */
  script?: keyof typeof TYPE;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  variant = "bodyLarge",
  script,
  trailing,
  style,
  onBlur,
  ...input
}: Props) {
  const styles = useStyles();
  const { tones, scheme, isRtl } = useTheme();
  const [isFocused, setFocused] = useState(false);
  // iOS pushes the text of a one-line field off centre if it has a line height.
  const { fontFamily, fontSize, writingDirection } =
    TYPE[script ?? (isRtl ? "arabic" : "latin")][variant];
  return (
    <Stack gap="sm">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <Row
        gap="none"
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={tones.subtle.main}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontFamily, fontSize, writingDirection },
            input.multiline && styles.multiline,
            style,
          ]}
          {...input}
        />
        {trailing}
      </Row>
      {error !== undefined && <FieldError>{error}</FieldError>}
      {hint !== undefined && (
        <Text variant="caption" tone="subtle">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ surfaces, tones }) => ({
  frame: {
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: surfaces.outline,
    backgroundColor: surfaces.card,
  },
  focused: { borderColor: tones.primary.main, boxShadow: `0 0 0 3px ${tones.primary.faint}` },
  invalid: { borderColor: tones.danger.main },
  // The frame shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.lg,
    color: tones.plain.main,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingVertical: space.md, textAlignVertical: "top" },
}));
