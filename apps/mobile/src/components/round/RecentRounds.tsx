import { useNavigation } from "@react-navigation/native";
import History from "lucide-react-native/icons/history";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks/useFormats";
import { useStored } from "../../hooks/useStored";
import type { Queries } from "../../lib/db/database";
import { readRecentRounds } from "../../lib/db/rounds";
import { Pending } from "../app/Pending";
import { ListRow, Pill, RowGroup } from "../ui";
import { ROUND_ICONS } from "./roundIcons";

const readLastFive = (db: Queries) => readRecentRounds(db, 5);

export function RecentRounds() {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const rounds = useStored(readLastFive);
  if (rounds.status !== "ready") return <Pending status={rounds.status} />;

  return (
    <RowGroup>
      {rounds.value.length === 0 && (
        <ListRow
          icon={History}
          tone="muted"
          title={t("test.noRounds")}
          detail={t("test.noRoundsDetail")}
        />
      )}
      {rounds.value.map((round) => (
        <ListRow
          key={round.id}
          icon={ROUND_ICONS[round.kind]}
          title={t(`test.kinds.${round.kind}.title`)}
          detail={formats.moment(round.startedAt)}
          trailing={<Pill label={`${round.score}/${round.questionTermIds.length}`} />}
          onPress={() => navigation.navigate("RoundResult", { round })}
        />
      ))}
    </RowGroup>
  );
}
