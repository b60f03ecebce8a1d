import { THEME_CHOICES, UI_LANGUAGES } from "@wortvisite/shared";
import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES } from "../../i18n";
import { changeSettings, useSettings } from "../../stores/settings";
import { Card, SegmentedControl, Text } from "../ui";

const LANGUAGE_SEGMENTS = UI_LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
  language,
}));

export function AppearanceSettings() {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <Card>
      <Text variant="label">{t("settings.language")}</Text>
      <SegmentedControl
        label={t("settings.language")}
        segments={LANGUAGE_SEGMENTS}
        value={settings.uiLanguage}
        onChange={(uiLanguage) => changeSettings({ uiLanguage })}
      />
      <Text variant="label">{t("settings.theme")}</Text>
      <SegmentedControl
        label={t("settings.theme")}
        segments={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => changeSettings({ theme })}
      />
    </Card>
  );
}
