import { useNavigation } from "@react-navigation/native";
import { withArticle } from "@wortvisite/learning";
import Star from "lucide-react-native/icons/star";
import { memo } from "react";
import { Keyboard } from "react-native";
import type { StoredTerm } from "../../lib/db/schema";
import { Icon, ListRow } from "../ui";

export const TermRow = memo(function TermRow({ term }: { term: StoredTerm }) {
  const navigation = useNavigation();
  const open = () => {
    Keyboard.dismiss();
    navigation.navigate("Term", { term });
  };
  return (
    <ListRow
      title={withArticle(term)}
      detail={term.meaningDe}
      language="de"
      trailing={term.highYield && <Icon icon={Star} tone="warning" size={16} />}
      onPress={open}
    />
  );
});
