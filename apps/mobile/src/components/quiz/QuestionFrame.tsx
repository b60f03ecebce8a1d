import { useEffect, useRef, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ScrollView } from "react-native";
import { useTheme } from "../../theme/theme";
import { StepBar } from "../app/TopBar";
import { Button, Screen } from "../ui";

interface Props {
  index: number;
  total: number;
  /** Absent until the question is answered. It is scrolled into view when it comes. */
  feedback: ReactNode;
  /** Stands above the keyboard until the question is answered. */
  input?: ReactNode;
  timer?: ReactNode;
  onNext: () => void;
  onFinish: () => void;
}

/** One question of a test, a written round or an anatomy quiz. */
export function QuestionFrame({
  index,
  total,
  feedback,
  input,
  timer,
  onNext,
  onFinish,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const { reduceMotion } = useTheme();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [index]);

  const isLast = index === total - 1;
  const onward = (
    <Button
      large
      takesOver
      label={t(isLast ? "quiz.showResult" : "quiz.next")}
      disabled={!feedback}
      onPress={isLast ? onFinish : onNext}
    />
  );
  return (
    <Screen
      scrollRef={scroller}
      header={
        <StepBar position={index + 1} total={total}>
          {timer}
        </StepBar>
      }
      footer={!feedback && input ? input : onward}
    >
      {children}
      {feedback && (
        <View onLayout={() => scroller.current?.scrollToEnd({ animated: !reduceMotion })}>
          {feedback}
        </View>
      )}
    </Screen>
  );
}
