import { useNavigation } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import { useTranslation } from "react-i18next";
import { Card, Icon, Row, Text, Touchable } from "../ui";

export function SearchEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate("Dictionary", {})}>
      <Card padding="md">
        <Row>
          <Icon icon={Search} tone="subtle" />
          <Text tone="subtle">{t("dictionary.search")}</Text>
        </Row>
      </Card>
    </Touchable>
  );
}
