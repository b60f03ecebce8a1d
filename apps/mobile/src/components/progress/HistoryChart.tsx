import { accuracyOf, type DayTally } from "@wortvisite/learning";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Line, Path, Polyline, Rect } from "react-native-svg";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import { useFormats } from "../../hooks/useFormats";
import { clamp } from "../../lib/clamp";
import { useTheme } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { Row, Stack, Text } from "../ui";

const ACCURACY_HEIGHT = 56;
const BARS_HEIGHT = 104;
/** Room for a dot at 0 or 100%. */
const DOT_MARGIN = 5;
const WEEK = 7;

interface Props {
  days: DayTally[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function Legend({
  label,
  scale,
  tone,
}: {
  label: string;
  scale: string;
  tone: "success" | "primary";
}) {
  return (
    <Row spread>
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
      <Text variant="caption" tone="subtle">
        {scale}
      </Text>
    </Row>
  );
}

function DayAxis({ days }: Pick<Props, "days">) {
  const formats = useFormats();
  const isWeek = days.length <= WEEK;
  const marked = [0, Math.floor(days.length / 2), days.length - 1];
  return (
    <Row gap="none" spread>
      {days
        .filter((_, index) => isWeek || marked.includes(index))
        .map(({ from }) => (
          <Stack key={from} fill={isWeek}>
            <Text variant="tab" tone="subtle" centered maxFontSizeMultiplier={1.3}>
              {isWeek ? formats.weekday(from) : formats.shortDay(from)}
            </Text>
          </Stack>
        ))}
    </Row>
  );
}

/** Accuracy as a line above reviews as bars. Time runs in the reading direction. */
export function HistoryChart({ days, selectedIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { tones, surfaces, isRtl } = useTheme();
  const width = useColumnWidth() - 2 * (space.lg + 1);
  const slot = width / days.length;
  const barWidth = Math.min(24, slot * 0.7);
  const mostReviews = Math.max(1, ...days.map(({ reviews }) => reviews));

  const fromStart = (x: number) => (isRtl ? width - x : x);
  const centerOf = (index: number) => fromStart((index + 0.5) * slot);
  const select = ({ nativeEvent }: GestureResponderEvent) =>
    onSelect(clamp(Math.floor(fromStart(nativeEvent.locationX) / slot), 0, days.length - 1));

  const studied = days
    .map((day, index) => ({ ...day, x: centerOf(index) }))
    .filter(({ reviews }) => reviews > 0);
  const points = studied.map(
    (day) => `${day.x},${DOT_MARGIN + (1 - accuracyOf(day)) * (ACCURACY_HEIGHT - 2 * DOT_MARGIN)}`,
  );
  const spoken = studied.map(
    (day) =>
      `${formats.day(day.from)}: ${t("progress.dayFigures", { count: day.reviews, accuracy: formats.percent(accuracyOf(day)) })}`,
  );

  const backdrop = (height: number) => (
    <>
      <Rect
        transform={`translate(${centerOf(selectedIndex) - slot / 2} 0)`}
        width={slot}
        height={height}
        rx={Math.min(8, slot / 2)}
        fill={tones.primary.soft}
      />
      <Line x2={width} y1={height - 1} y2={height - 1} stroke={surfaces.track} strokeWidth={2} />
    </>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={[t("progress.chart"), ...spoken].join(" ")}
      onStartShouldSetResponder={() => true}
      onResponderRelease={select}
    >
      <Stack gap="xs" style={styles.untouchable}>
        <Legend
          label={t("progress.accuracy")}
          scale={t("progress.scale", { max: formats.percent(1) })}
          tone="success"
        />
        <Svg width={width} height={ACCURACY_HEIGHT}>
          {backdrop(ACCURACY_HEIGHT)}
          {points.length > 0 && (
            <>
              <Polyline
                points={points.join(" ")}
                fill="none"
                stroke={tones.success.faint}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              <Path
                d={points.map((point) => `M${point}h0.01`).join("")}
                stroke={tones.success.main}
                strokeWidth={Math.min(8, slot * 0.8)}
                strokeLinecap="round"
              />
            </>
          )}
        </Svg>
        <Legend
          label={t("progress.reviews")}
          scale={t("progress.scale", { max: formats.number(mostReviews) })}
          tone="primary"
        />
        <Svg width={width} height={BARS_HEIGHT}>
          {backdrop(BARS_HEIGHT)}
          {studied.map(({ from, reviews, x }) => {
            const height = Math.max(4, (reviews / mostReviews) * BARS_HEIGHT);
            return (
              <Rect
                key={from}
                testID="day-bar"
                transform={`translate(${x - barWidth / 2} ${BARS_HEIGHT - height})`}
                width={barWidth}
                height={height}
                rx={barWidth / 4}
                fill={tones.primary.main}
              />
            );
          })}
        </Svg>
        <DayAxis days={days} />
      </Stack>
    </View>
  );
}

// A touch reports its place within the view it hits, so only the frame may be hit.
const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });
