import { SPECIALTIES } from "@wortvisite/content";
import { applyFilter } from "@wortvisite/learning";
import { NO_FILTER, TERM_TYPES } from "@wortvisite/shared";
import { useTranslation } from "react-i18next";
import { Button, Chip, LiveText, Row, Section, SegmentedControl, Text } from "../components/ui";
import { Sheet } from "../components/ui/Sheet";
import { useFormats } from "../hooks/useFormats";
import type { ScreenProps } from "../navigation/routes";
import { useProgress } from "../stores/progress";
import { changeSettings, useSettings } from "../stores/settings";

function toggled<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function FilterScreen({ navigation }: ScreenProps<"Filter">) {
  const { t } = useTranslation();
  const formats = useFormats();
  const settings = useSettings();
  const { filterHighYieldOnly, filterSpecialtyIds, filterTypes } = settings;
  const count = useProgress(({ terms }) => applyFilter(terms, settings).length);
  const close = () => navigation.popTo("Tabs");

  const footer = (
    <>
      <LiveText variant="label" tone={count === 0 ? "danger" : "muted"} centered>
        {count === 0 ? t("filter.noMatch") : t("filter.matches", { count })}
      </LiveText>
      <Button large label={t("common.done")} onPress={close} />
    </>
  );

  return (
    <Sheet footer={footer} onDismiss={close}>
      <Row spread wrap>
        <Text role="heading" variant="displaySmall">
          {t("filter.title")}
        </Text>
        <Button
          variant="soft"
          label={t("filter.reset")}
          onPress={() => changeSettings(NO_FILTER)}
        />
      </Row>
      <Section title={t("filter.relevance")}>
        <SegmentedControl
          label={t("filter.relevance")}
          segments={[
            { value: false, label: t("filter.allTerms") },
            { value: true, label: t("filter.highYieldOnly") },
          ]}
          value={filterHighYieldOnly}
          onChange={(only) => changeSettings({ filterHighYieldOnly: only })}
        />
      </Section>
      <Section title={t("filter.type")}>
        <Row gap="xs" wrap>
          {TERM_TYPES.map((type) => (
            <Chip
              key={type}
              role="checkbox"
              label={t(`filter.types.${type}`)}
              selected={filterTypes.includes(type)}
              onPress={() => changeSettings({ filterTypes: toggled(filterTypes, type) })}
            />
          ))}
        </Row>
      </Section>
      <Section title={t("filter.specialties")}>
        <Row gap="xs" wrap>
          <Chip
            role="checkbox"
            label={t("filter.allSpecialties")}
            selected={filterSpecialtyIds.length === 0}
            onPress={() => changeSettings({ filterSpecialtyIds: [] })}
          />
          {SPECIALTIES.map((specialty) => (
            <Chip
              key={specialty.id}
              role="checkbox"
              label={formats.name(specialty)}
              selected={filterSpecialtyIds.includes(specialty.id)}
              onPress={() =>
                changeSettings({ filterSpecialtyIds: toggled(filterSpecialtyIds, specialty.id) })
              }
            />
          ))}
        </Row>
      </Section>
    </Sheet>
  );
}
