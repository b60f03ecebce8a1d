import { useTranslation } from "react-i18next";
import { PlateTile } from "../components/anatomy/PlateTile";
import { Pending } from "../components/app/Pending";
import { Heading, Row, Screen } from "../components/ui";
import { useStored } from "../hooks/useStored";
import { readLastQuizResults } from "../lib/db/quizResults";
import { PLATES } from "../lib/plates";

export function AnatomyScreen() {
  const { t } = useTranslation();
  const results = useStored(readLastQuizResults);
  return (
    <Screen inTabs>
      <Heading overline={t("anatomy.overline")} title={t("tabs.anatomy")} />
      {results.status === "failed" && <Pending status="failed" />}
      <Row wrap level>
        {PLATES.map((plate) => (
          <PlateTile key={plate.id} plate={plate} lastResult={results.value?.get(plate.id)} />
        ))}
      </Row>
    </Screen>
  );
}
