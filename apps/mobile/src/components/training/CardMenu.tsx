import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import type { StoredTerm } from "../../lib/db/schema";
import { ListRow, RowGroup } from "../ui";

/** Unfolds in place, because iOS cannot present a screen while a dialog is still closing. */
export function CardMenu({ term, onClose }: { term: StoredTerm; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (screen: "Report" | "Term") => () => {
    onClose();
    navigation.navigate(screen, { term });
  };
  return (
    <RowGroup>
      <ListRow icon={Flag} tone="warning" title={t("report.title")} onPress={open("Report")} />
      <ListRow icon={BookOpen} title={t("training.lookUp")} onPress={open("Term")} />
    </RowGroup>
  );
}
