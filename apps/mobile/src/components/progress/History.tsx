import { accuracyOf, totalOf, type DayTally } from "@wortvisite/learning";
import Flame from "lucide-react-native/icons/flame";
import Layers from "lucide-react-native/icons/layers";
import Target from "lucide-react-native/icons/target";
import { useDeferredValue, useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks/useFormats";
import { useHistory } from "../../hooks/useHistory";
import { Pager } from "../app/Pager";
import { Pending } from "../app/Pending";
import { Card, Figure, LiveText, Row, SegmentedControl } from "../ui";
import { HistoryChart } from "./HistoryChart";

const RANGES = [7, 30, 90];

function Range({ days, streak }: { days: DayTally[]; streak: number | undefined }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [index, setIndex] = useState(days.length - 1);
  const total = totalOf(days);
  const day = days[index];
  return (
    <>
      <Row gap="sm" wrap level>
        <Figure
          icon={Layers}
          tone="primary"
          label={t("progress.reviews")}
          value={formats.number(total.reviews)}
        />
        <Figure
          icon={Target}
          tone="success"
          label={t("progress.accuracy")}
          value={formats.percent(accuracyOf(total))}
        />
        <Figure
          icon={Flame}
          tone="warning"
          label={t("progress.streak")}
          value={streak === undefined ? "–" : formats.number(streak)}
        />
      </Row>
      <Card>
        <HistoryChart days={days} selectedIndex={index} onSelect={setIndex} />
        {day && (
          <Pager
            index={index}
            count={days.length}
            previousLabel={t("progress.previousDay")}
            nextLabel={t("progress.nextDay")}
            onChange={setIndex}
          >
            <LiveText variant="label" centered>
              {formats.day(day.from)}
            </LiveText>
            <LiveText variant="caption" tone="muted" centered>
              {t("progress.dayFigures", {
                count: day.reviews,
                accuracy: formats.percent(accuracyOf(day)),
              })}
            </LiveText>
          </Pager>
        )}
      </Card>
    </>
  );
}

/** `children` stand below the fold, and are drawn only after the chart. */
export function History({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(7);
  const { days, streak } = useHistory(dayCount);
  const isChartDrawn = useDeferredValue(days.status !== "loading");
  return (
    <>
      <SegmentedControl
        label={t("progress.history")}
        segments={RANGES.map((count) => ({ value: count, label: t("counts.days", { count }) }))}
        value={dayCount}
        onChange={setDayCount}
      />
      {days.status === "ready" ? (
        <Range key={days.value.length} days={days.value} streak={streak.value} />
      ) : (
        <Pending status={days.status} />
      )}
      {isChartDrawn && children}
    </>
  );
}
