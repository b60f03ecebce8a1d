import { useTranslation } from "react-i18next";
import { AccountSettings } from "../components/account/AccountSettings";
import { AppearanceSettings } from "../components/settings/AppearanceSettings";
import { ContentInfo } from "../components/settings/ContentInfo";
import { ReminderSettings } from "../components/settings/ReminderSettings";
import { StudySettings } from "../components/settings/StudySettings";
import { Heading, Screen, Section } from "../components/ui";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen inTabs>
      <Heading overline={t("settings.overline")} title={t("tabs.settings")} />
      <Section title={t("settings.study")}>
        <StudySettings />
        <ReminderSettings />
      </Section>
      <Section title={t("settings.appearance")}>
        <AppearanceSettings />
      </Section>
      <Section title={t("account.title")}>
        <AccountSettings />
      </Section>
      <Section title={t("settings.content")}>
        <ContentInfo />
      </Section>
    </Screen>
  );
}
