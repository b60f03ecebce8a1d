import { useTranslation } from "react-i18next";
import { RecentRounds } from "../components/round/RecentRounds";
import { RetrainList } from "../components/round/RetrainList";
import { RoundSetup } from "../components/round/RoundSetup";
import { Heading, Screen, Section } from "../components/ui";
import { useStored } from "../hooks/useStored";
import { loadCollection } from "../stores/collection";

export function TestScreen() {
  const { t } = useTranslation();
  // Read ahead, so that Start does not wait for it.
  useStored(loadCollection);
  return (
    <Screen inTabs>
      <Heading overline={t("test.overline")} title={t("tabs.test")} />
      <RoundSetup />
      <Section title={t("test.retrainList")}>
        <RetrainList />
      </Section>
      <Section title={t("test.recent")}>
        <RecentRounds />
      </Section>
    </Screen>
  );
}
