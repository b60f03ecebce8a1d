import { useNavigation } from "@react-navigation/native";
import {
  applyFilter,
  MIN_POOL_SIZE,
  ROUND_LENGTH,
  WRITTEN_ROUND_MINUTES,
} from "@wortvisite/learning";
import type { TestRound } from "@wortvisite/shared";
import Timer from "lucide-react-native/icons/timer";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks/useFormats";
import { useWhileFocused } from "../../hooks/useWhileFocused";
import { useProgress } from "../../stores/progress";
import { startRound } from "../../stores/round";
import { useSettings } from "../../stores/settings";
import { toastOnFailure } from "../../stores/toast";
import { FilterNotice } from "../filter/FilterNotice";
import { FilterPills } from "../filter/FilterPills";
import { Button, Hero, HeroPanel, RadioCard, RowGroup, Stack, ToggleRow } from "../ui";
import { ROUND_ICONS } from "./roundIcons";

const KINDS = ["choice", "written"] as const;

export function RoundSetup() {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const settings = useWhileFocused(useSettings);
  const terms = useProgress((progress) => progress.terms);
  const [kind, setKind] = useState<TestRound["kind"]>("choice");
  const [isTimed, setTimed] = useState(false);

  const poolSize = applyFilter(terms, settings).length;
  const start = async () => {
    await startRound(kind, kind === "written" && isTimed);
    navigation.navigate("Round");
  };

  return (
    <>
      <Stack role="radiogroup" aria-label={t("test.kind")} gap="sm">
        {KINDS.map((option) => (
          <RadioCard
            key={option}
            icon={ROUND_ICONS[option]}
            title={t(`test.kinds.${option}.title`)}
            detail={t(`test.kinds.${option}.detail`)}
            selected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </Stack>
      {kind === "written" && (
        <RowGroup>
          <ToggleRow
            icon={Timer}
            title={t("written.timer", { minutes: WRITTEN_ROUND_MINUTES })}
            value={isTimed}
            onChange={setTimed}
          />
        </RowGroup>
      )}
      <Hero>
        <HeroPanel
          figures={[
            { label: t("test.pool"), value: formats.number(poolSize) },
            { label: t("test.questions"), value: formats.number(ROUND_LENGTH) },
          ]}
        />
        <FilterPills filter={settings} />
        <Button
          large
          tone="glass"
          label={t("common.start")}
          disabled={poolSize < MIN_POOL_SIZE}
          onPress={() => toastOnFailure(start(), "errors.load")}
        />
      </Hero>
      {poolSize < MIN_POOL_SIZE && (
        <FilterNotice message={t("test.poolTooSmall", { min: MIN_POOL_SIZE, found: poolSize })} />
      )}
    </>
  );
}
