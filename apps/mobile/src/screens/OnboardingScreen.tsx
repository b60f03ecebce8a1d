import { useIsFocused } from "@react-navigation/native";
import { UI_LANGUAGES } from "@wortvisite/shared";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Wordmark } from "../components/app/Wordmark";
import { GoalPicker } from "../components/settings/GoalPicker";
import { ReminderSettings } from "../components/settings/ReminderSettings";
import {
  Button,
  Card,
  Heading,
  Hero,
  ProgressBar,
  RadioCard,
  Row,
  Screen,
  Stack,
  Text,
} from "../components/ui";
import { useAndroidBack } from "../hooks/useAndroidBack";
import { useChosenLanguage } from "../hooks/useChosenLanguage";
import { useGoalDraft } from "../hooks/useGoalDraft";
import { LANGUAGE_NAMES } from "../i18n";
import type { ScreenProps } from "../navigation/routes";
import { useAccount } from "../stores/account";
import { moveOnboardingTo, ONBOARDING_STEPS, useOnboarding } from "../stores/onboarding";
import { changeSettings, useSettings } from "../stores/settings";

/** On a shorter screen the welcome would push the languages out of view. */
const ROOM_FOR_WELCOME = 720;

export function OnboardingScreen({ navigation }: ScreenProps<"Onboarding">) {
  useChosenLanguage();
  const { t } = useTranslation();
  const { place } = useOnboarding();
  const { uiLanguage } = useSettings();
  const { height, fontScale } = useWindowDimensions();
  const goalDraft = useGoalDraft();
  const index = ONBOARDING_STEPS.findIndex((step) => step === place);
  const previous = ONBOARDING_STEPS[index - 1];
  const advance = () => moveOnboardingTo(ONBOARDING_STEPS[index + 1] ?? "done");

  const goBack = previous && (() => moveOnboardingTo(previous));
  useAndroidBack(goBack);

  // A restore has brought its own goal and language, which these steps must not replace.
  const isFocused = useIsFocused();
  const isLinked = useAccount(({ linkId }) => linkId !== null);
  useEffect(() => {
    if (isFocused && isLinked) moveOnboardingTo("done");
  }, [isFocused, isLinked]);

  if (place === "done") return null;

  const footer = (
    <>
      <Button
        large
        label={t(place === "reminder" ? "onboarding.finish" : "common.continue")}
        disabled={place === "goal" && goalDraft.goal === undefined}
        onPress={place === "goal" ? goalDraft.saveThen(advance) : advance}
      />
      {goBack ? (
        <Button variant="text" label={t("common.back")} onPress={goBack} />
      ) : (
        <Button
          variant="text"
          label={t("onboarding.restore")}
          onPress={() => navigation.navigate("LinkAccount")}
        />
      )}
    </>
  );

  return (
    <Screen key={place} footer={footer}>
      <Wordmark />
      <Row gap="sm">
        {ONBOARDING_STEPS.map((step, position) => (
          <Stack key={step} fill>
            <ProgressBar share={Number(position <= index)} />
          </Stack>
        ))}
      </Row>
      {place === "language" && height >= ROOM_FOR_WELCOME * fontScale && (
        <Hero>
          <Text variant="displaySmall" tone="glass">
            {t("onboarding.promise")}
          </Text>
          <Text variant="caption" tone="glassMuted">
            {t("onboarding.promiseDetail")}
          </Text>
        </Hero>
      )}
      <Heading
        overline={t("onboarding.step", { position: index + 1, total: ONBOARDING_STEPS.length })}
        title={t(`onboarding.${place}.title`)}
        detail={t(`onboarding.${place}.detail`)}
      />
      {place === "language" && (
        <Stack role="radiogroup" aria-label={t("settings.language")} gap="sm">
          {UI_LANGUAGES.map((language) => (
            <RadioCard
              key={language}
              title={LANGUAGE_NAMES[language]}
              language={language}
              selected={language === uiLanguage}
              onPress={() => changeSettings({ uiLanguage: language })}
            />
          ))}
        </Stack>
      )}
      {place === "goal" && (
        <Card padding="xl">
          <GoalPicker {...goalDraft} />
        </Card>
      )}
      {place === "reminder" && <ReminderSettings />}
    </Screen>
  );
}
