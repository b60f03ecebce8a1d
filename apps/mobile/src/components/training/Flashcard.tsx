import { withArticle } from "@wortvisite/learning";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { revealCard, type ShownCard } from "../../stores/training";
import { useTheme } from "../../theme/theme";
import { motion, space } from "../../theme/tokens";
import { Examples } from "../term/Examples";
import { FittedGerman } from "../term/FittedGerman";
import { SpeakButton } from "../term/SpeakButton";
import { TermAnswer } from "../term/TermAnswer";
import { TermBadges } from "../term/TermBadges";
import { Card, Stack, Text } from "../ui";

const EDGE_ON_DEGREES = -90;

/** Only the face on show exists, so nothing can read the answer early. */
export function Flashcard({ term, isRevealed }: ShownCard) {
  const { t } = useTranslation();
  const { reduceMotion } = useTheme();
  const turn = useSharedValue(0);
  const turning = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${turn.get()}deg` }],
  }));

  useLayoutEffect(() => {
    const flips = isRevealed && !reduceMotion;
    turn.set(flips ? EDGE_ON_DEGREES : 0);
    if (flips) turn.set(withTiming(0, { duration: motion.normal }));
  }, [isRevealed, reduceMotion, turn]);

  return (
    <Animated.View style={[styles.tall, turning]}>
      <Card padding="xl" gap="lg" style={styles.tall}>
        <TermBadges term={term} isQuestion />
        {isRevealed ? (
          <>
            <TermAnswer term={term} />
            <Examples examples={term.examples} />
          </>
        ) : (
          <>
            <Pressable accessible={false} tabIndex={-1} onPress={revealCard} style={styles.front}>
              <FittedGerman
                role="heading"
                text={withArticle(term)}
                largest="displayLarge"
                centered
              />
              <Text tone="subtle" centered>
                {t(`training.prompt.${term.type}`)}
              </Text>
            </Pressable>
            <Stack centered>
              <SpeakButton text={withArticle(term)} />
            </Stack>
          </>
        )}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tall: { flexGrow: 1 },
  front: { flexGrow: 1, justifyContent: "center", gap: space.md },
});
