import { useNavigation } from "@react-navigation/native";
import FunnelX from "lucide-react-native/icons/funnel-x";
import { useTranslation } from "react-i18next";
import { Notice } from "../ui";

/** Says what the filter keeps from the learner, with the way to widen it. */
export function FilterNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon={FunnelX}
      tone="warning"
      message={message}
      action={{ label: t("filter.change"), onPress: () => navigation.navigate("Filter") }}
    />
  );
}
