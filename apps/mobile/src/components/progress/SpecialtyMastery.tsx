import { useNavigation } from "@react-navigation/native";
import { SPECIALTIES } from "@wortvisite/content";
import { masteryOf, shareOf, type Standing } from "@wortvisite/learning";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks/useFormats";
import { Card } from "../ui";
import { ShareRow } from "./ShareRow";

export function SpecialtyMastery({ standing }: { standing: Standing }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  return (
    <Card gap="lg">
      {SPECIALTIES.map((specialty) => {
        const { mastered, seen, total } = masteryOf(
          standing,
          (term) => term.specialtyId === specialty.id,
        );
        return (
          <ShareRow
            key={specialty.id}
            label={formats.name(specialty)}
            value={formats.percent(shareOf(mastered, total))}
            detail={t("progress.specialtyDetail", { mastered, seen, total })}
            share={shareOf(mastered, total)}
            faintShare={shareOf(seen, total)}
            onPress={() => navigation.navigate("Dictionary", { specialtyId: specialty.id })}
          />
        );
      })}
    </Card>
  );
}
