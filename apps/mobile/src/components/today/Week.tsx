import Check from "lucide-react-native/icons/check";
import Flame from "lucide-react-native/icons/flame";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks/useFormats";
import { useHistory } from "../../hooks/useHistory";
import { themedStyles } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { Pending } from "../app/Pending";
import { Card, Icon, Row, Stack, Text } from "../ui";

export function Week() {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const history = useHistory(7);
  if (history.days.status !== "ready") return <Pending status={history.days.status} />;
  if (history.streak.status !== "ready") return <Pending status={history.streak.status} />;
  const days = history.days.value;
  const streak = history.streak.value;

  return (
    <Card>
      <Row gap="none" spread>
        {days.map((day) => {
          const isToday = day === days.at(-1);
          return (
            <Stack
              key={day.from}
              accessible
              role="img"
              aria-label={`${formats.day(day.from)}: ${t("counts.reviews", { count: day.reviews })}`}
              gap="xs"
              centered
            >
              <Stack
                centered
                style={[styles.disc, isToday && styles.today, day.reviews > 0 && styles.studied]}
              >
                {day.reviews > 0 && <Icon icon={Check} tone="primary" size={16} onSolid />}
              </Stack>
              <Text variant="tab" tone={isToday ? "primary" : "subtle"} maxFontSizeMultiplier={1.3}>
                {formats.weekday(day.from)}
              </Text>
            </Stack>
          );
        })}
      </Row>
      <Row gap="sm">
        <Icon icon={Flame} tone={streak > 0 ? "warning" : "subtle"} size={18} />
        <Text variant="caption" tone="muted">
          {streak > 0 ? t("today.streak", { count: streak }) : t("today.noStreak")}
        </Text>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ surfaces, tones }) => ({
  disc: {
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: surfaces.border,
    backgroundColor: surfaces.fill,
  },
  today: { borderColor: tones.primary.main },
  studied: { borderColor: tones.primary.main, backgroundColor: tones.primary.main },
}));
