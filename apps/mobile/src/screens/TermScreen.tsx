import { parseISO } from "date-fns/parseISO";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Flag from "lucide-react-native/icons/flag";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { TopBar } from "../components/app/TopBar";
import { Examples } from "../components/term/Examples";
import { Field } from "../components/term/Field";
import { TermAnswer } from "../components/term/TermAnswer";
import { TermBadges } from "../components/term/TermBadges";
import { TermStanding } from "../components/term/TermStanding";
import { Card, ListRow, RowGroup, Screen } from "../components/ui";
import { useFormats } from "../hooks/useFormats";
import type { ScreenProps } from "../navigation/routes";

export function TermScreen({ route, navigation }: ScreenProps<"Term">) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { term } = route.params;
  return (
    <Screen header={<TopBar title={t(`term.types.${term.type}`)} />}>
      <Card padding="xl" gap="lg">
        <TermBadges term={term} />
        <TermAnswer term={term} />
        <Field label={t("term.wordClass")} value={t(`term.wordClasses.${term.wordClass}`)} />
        <Field label={t("term.synonyms")} value={term.synonyms?.join(" · ")} language="de" />
        <Examples examples={term.examples} />
      </Card>
      <TermStanding termId={term.id} />
      <RowGroup>
        {term.reviewedAt ? (
          <ListRow
            icon={BadgeCheck}
            tone="success"
            title={t("term.reviewed")}
            detail={t("term.reviewedOn", { date: formats.date(parseISO(term.reviewedAt)) })}
          />
        ) : (
          <ListRow
            icon={Info}
            tone="muted"
            title={t("term.unreviewed")}
            detail={t("term.unreviewedDetail")}
          />
        )}
        <ListRow
          icon={Flag}
          tone="warning"
          title={t("report.title")}
          onPress={() => navigation.navigate("Report", { term })}
        />
      </RowGroup>
    </Screen>
  );
}
