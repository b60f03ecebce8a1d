import { SPECIALTIES } from "@wortvisite/content";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useFormats } from "../../hooks/useFormats";
import { Chip, Row } from "../ui";

interface Props {
  /** Undefined for all. */
  specialtyId: string | undefined;
  onChange: (specialtyId: string | undefined) => void;
}

export const SpecialtyStrip = memo(function SpecialtyStrip({ specialtyId, onChange }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  // The specialty that the screen opens on comes first, where it is in view.
  const [specialties] = useState(() =>
    [...SPECIALTIES].sort((a, b) => Number(b.id === specialtyId) - Number(a.id === specialtyId)),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row role="radiogroup" aria-label={t("filter.specialties")} gap="sm">
        <Chip
          role="radio"
          label={t("filter.allSpecialties")}
          selected={specialtyId === undefined}
          onPress={() => onChange(undefined)}
        />
        {specialties.map((specialty) => (
          <Chip
            key={specialty.id}
            role="radio"
            label={formats.name(specialty)}
            selected={specialty.id === specialtyId}
            onPress={() => onChange(specialty.id)}
          />
        ))}
      </Row>
    </ScrollView>
  );
});
