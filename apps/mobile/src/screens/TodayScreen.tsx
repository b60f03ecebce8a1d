import { useTranslation } from "react-i18next";
import { Wordmark } from "../components/app/Wordmark";
import { QueueNotices } from "../components/today/QueueNotices";
import { RestoreNotice } from "../components/today/RestoreNotice";
import { SearchEntry } from "../components/today/SearchEntry";
import { TodayHero } from "../components/today/TodayHero";
import { UpNext } from "../components/today/UpNext";
import { Week } from "../components/today/Week";
import { Screen, Section } from "../components/ui";
import { useDailyQueue } from "../hooks/useDailyQueue";

export function TodayScreen() {
  const { t } = useTranslation();
  const day = useDailyQueue();
  return (
    <Screen inTabs>
      <Wordmark />
      <SearchEntry />
      <RestoreNotice />
      <TodayHero {...day} />
      <QueueNotices {...day.queue} />
      <Section title={t("today.week")}>
        <Week />
      </Section>
      <Section title={t("today.upNext")}>
        <UpNext {...day} />
      </Section>
    </Screen>
  );
}
