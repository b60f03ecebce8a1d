import { DAILY_GOAL } from "@wortvisite/shared";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { useGoalDraft } from "../../hooks/useGoalDraft";
import { clamp } from "../../lib/clamp";
import { Chip, FieldError, IconButton, Row, Stack, Text, TextField } from "../ui";

const STEP = 5;
const PRESETS = [10, 20, 30, 50, 100];

export function GoalPicker({ typed, setTyped, goal }: ReturnType<typeof useGoalDraft>) {
  const { t } = useTranslation();
  const { min, max, initial } = DAILY_GOAL;
  const step = (by: number) => () => setTyped(String(clamp((goal ?? initial) + by, min, max)));
  return (
    <Stack>
      <Row>
        <IconButton
          icon={Minus}
          tone="primary"
          label={t("goal.lower")}
          disabled={goal === min}
          onPress={step(-STEP)}
        />
        <Stack fill>
          <TextField
            label={t("goal.title")}
            hideLabel
            variant="displayLarge"
            script="latin"
            inputMode="numeric"
            selectTextOnFocus
            value={typed}
            onChangeText={setTyped}
            style={styles.number}
          />
        </Stack>
        <IconButton
          icon={Plus}
          tone="primary"
          label={t("goal.higher")}
          disabled={goal === max}
          onPress={step(STEP)}
        />
      </Row>
      {goal === undefined && <FieldError>{t("goal.invalid", { min, max })}</FieldError>}
      <Row role="radiogroup" aria-label={t("goal.presets")} gap="xs" wrap centered>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={String(preset)}
            selected={goal === preset}
            onPress={() => setTyped(String(preset))}
          />
        ))}
      </Row>
      <Text variant="caption" tone="muted" centered>
        {t("goal.countsReviews")}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ number: { minHeight: 68, textAlign: "center" } });
