import { MAX_TYPED_LENGTH } from "@wortvisite/learning";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";
import { useTheme } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { Button, Row, Text, TextField, Touchable } from "../ui";

const GERMAN_LETTERS = ["ä", "ö", "ü", "ß"];

export function AnswerInput({ onSubmit }: { onSubmit: (typed: string) => void }) {
  const { t } = useTranslation();
  const { soft } = useTheme().tones.primary;
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState("");
  // Counted from the end of the text, where typing at the caret leaves it unchanged.
  const caret = useRef({ after: 0, selected: 0 });
  const [forcedSelection, setForcedSelection] = useState<{ start: number; end: number }>();

  const insert = (letter: string) => {
    const end = Math.max(0, typed.length - caret.current.after);
    const start = Math.max(0, end - caret.current.selected);
    caret.current.selected = 0;
    setTyped(typed.slice(0, start) + letter + typed.slice(end));
    setForcedSelection({ start: start + 1, end: start + 1 });
    field.current?.focus();
  };
  const answer = typed.trim();

  return (
    <>
      <TextField
        ref={field}
        label={t("written.field")}
        script="latin"
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="none"
        spellCheck={false}
        enterKeyHint="done"
        maxLength={MAX_TYPED_LENGTH}
        value={typed}
        selection={forcedSelection}
        onChangeText={(text) => {
          caret.current.selected = 0;
          setForcedSelection(undefined);
          setTyped(text);
        }}
        onSelectionChange={({ nativeEvent: { selection } }) => {
          caret.current = {
            after: Math.max(0, typed.length - selection.end),
            selected: selection.end - selection.start,
          };
          setForcedSelection(undefined);
        }}
        onSubmitEditing={() => {
          if (answer) onSubmit(answer);
        }}
      />
      <Row gap="sm">
        {GERMAN_LETTERS.map((letter) => (
          <Touchable
            key={letter}
            onPress={() => insert(letter)}
            style={[styles.key, { backgroundColor: soft }]}
          >
            <Text variant="titleLarge" tone="primary" language="de" centered>
              {letter}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row gap="sm" level>
        <Button
          takesOver
          variant="soft"
          label={t("written.skip")}
          onPress={() => onSubmit("")}
          style={styles.action}
        />
        <Button
          label={t("written.check")}
          disabled={!answer}
          onPress={() => onSubmit(answer)}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, borderRadius: radius.well },
  action: { flexGrow: 1, flexShrink: 1 },
});
