import { useNavigation } from "@react-navigation/native";
import type { TermFilter } from "@wortvisite/shared";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useTranslation } from "react-i18next";
import { useSpecialtyName } from "../../hooks/useSpecialtyName";
import { Pill, Row, Touchable } from "../ui";

/** The active filter, on a hero. It opens the filter sheet. */
export function FilterPills({ filter }: { filter: TermFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const specialtyName = useSpecialtyName();
  const { filterHighYieldOnly, filterSpecialtyIds, filterTypes } = filter;

  const limits = [
    ...(filterHighYieldOnly ? [t("filter.highYieldOnly")] : []),
    ...(filterSpecialtyIds.length > 1
      ? [t("counts.specialties", { count: filterSpecialtyIds.length })]
      : filterSpecialtyIds.map(specialtyName)),
    ...filterTypes.map((type) => t(`filter.types.${type}`)),
  ];
  const labels = limits.length > 0 ? limits : [t("filter.allTerms")];

  return (
    <Touchable
      aria-label={`${t("filter.title")}: ${labels.join(", ")}`}
      onPress={() => navigation.navigate("Filter")}
    >
      <Row gap="sm" wrap>
        <Pill tone="glass" icon={SlidersHorizontal} label={t("filter.title")} />
        {labels.map((label) => (
          <Pill key={label} tone="glass" label={label} />
        ))}
      </Row>
    </Touchable>
  );
}
