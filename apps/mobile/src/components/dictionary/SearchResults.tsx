import SearchX from "lucide-react-native/icons/search-x";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import type { Collection } from "../../stores/collection";
import { column, space } from "../../theme/tokens";
import { Button, EmptyState, LiveText, Stack } from "../ui";
import { TermList } from "./TermList";

interface Props {
  collection: Collection;
  query: string;
  specialtyId: string | undefined;
  onSearchEverywhere: () => void;
}

export function SearchResults({ collection, query, specialtyId, onSearchEverywhere }: Props) {
  const { t } = useTranslation();

  // The index is built once the list is drawn, and so before the first key.
  const buildIndex = () => requestAnimationFrame(() => setTimeout(collection.searcher));

  const terms = useMemo(() => {
    const found = query.trim() ? collection.searcher()(query) : collection.terms;
    return specialtyId ? found.filter((term) => term.specialtyId === specialtyId) : found;
  }, [collection, query, specialtyId]);

  if (terms.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyState
          icon={SearchX}
          title={t("dictionary.noneTitle")}
          message={t("dictionary.noneMessage")}
        >
          {specialtyId && (
            <Button label={t("dictionary.searchEverywhere")} onPress={onSearchEverywhere} />
          )}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <Stack gap="sm" fill style={styles.results}>
      <LiveText variant="overline" tone="subtle">
        {t("counts.terms", { count: terms.length })}
      </LiveText>
      <TermList terms={terms} onFirstDrawn={buildIndex} />
    </Stack>
  );
}

const styles = StyleSheet.create({ results: { ...column, paddingBottom: space.sm } });
