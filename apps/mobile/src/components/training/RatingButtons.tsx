import {
  ratingOutcomes,
  RELEARN_MINUTES,
  type LoopMode,
  type Schedule,
} from "@wortvisite/learning";
import { RATINGS, type Rating } from "@wortvisite/shared";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useClock } from "../../stores/clock";
import { toastOnFailure } from "../../stores/toast";
import { rateCard, type ShownCard } from "../../stores/training";
import { useTheme } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Row, Text, Touchable } from "../ui";
import { RATING_TONES } from "./ratingTones";

/** Above this text size, four labels no longer fit side by side. */
const ONE_ROW_FONT_SCALE = 1.15;

function rate(rating: Rating): void {
  impactAsync(rating === "again" ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light).catch(
    console.warn,
  );
  toastOnFailure(rateCard(rating));
}

export function RatingButtons({ shown, mode }: { shown: ShownCard; mode: LoopMode }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { now } = useClock();
  const flexBasis = useWindowDimensions().fontScale > ONE_ROW_FONT_SCALE ? "40%" : "20%";

  const outcomes = ratingOutcomes(shown.term.id, shown.state, mode, now);
  const describe = ({ status, intervalDays }: Schedule) =>
    status === "learning"
      ? t("counts.minutesShort", { count: RELEARN_MINUTES })
      : t("counts.days", { count: Math.round(intervalDays) });
  // On a new card every pass means tomorrow, and saying so three times would only puzzle.
  const intervalsDiffer = outcomes.hard?.dueAt !== outcomes.easy?.dueAt;

  return (
    <Row gap="sm" wrap level>
      {RATINGS.map((rating) => {
        const tone = RATING_TONES[rating];
        const outcome = outcomes[rating];
        const { soft, faint } = tones[tone];
        return (
          <Touchable
            key={rating}
            takesOver
            onPress={() => rate(rating)}
            style={[styles.button, { flexBasis, backgroundColor: soft, borderColor: faint }]}
          >
            <Text variant="label" tone={tone} centered>
              {t(`training.ratings.${rating}`)}
            </Text>
            {intervalsDiffer && outcome && (
              <Text variant="caption" tone={tone} centered>
                {describe(outcome)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 56,
    paddingVertical: space.xs,
    borderRadius: radius.input,
    borderWidth: 1,
  },
});
