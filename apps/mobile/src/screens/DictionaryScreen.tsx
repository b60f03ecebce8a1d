import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pending } from "../components/app/Pending";
import { TopBar } from "../components/app/TopBar";
import { SearchResults } from "../components/dictionary/SearchResults";
import { SpecialtyStrip } from "../components/dictionary/SpecialtyStrip";
import { Icon, Screen, Stack, TextField, Touchable } from "../components/ui";
import { useStored } from "../hooks/useStored";
import type { ScreenProps } from "../navigation/routes";
import { loadCollection } from "../stores/collection";

export function DictionaryScreen({ route }: ScreenProps<"Dictionary">) {
  const { t } = useTranslation();
  const collection = useStored(loadCollection);
  const [query, setQuery] = useState("");
  const [specialtyId, setSpecialtyId] = useState(route.params.specialtyId);

  const clearButton = (
    <Touchable aria-label={t("dictionary.clear")} onPress={() => setQuery("")}>
      <Stack centered>
        <Icon icon={X} tone="muted" />
      </Stack>
    </Touchable>
  );
  const header = (
    <>
      <TopBar title={t("dictionary.title")} />
      <TextField
        label={t("dictionary.search")}
        hideLabel
        placeholder={t("dictionary.placeholder")}
        value={query}
        onChangeText={setQuery}
        autoFocus={route.params.specialtyId === undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={query !== "" && clearButton}
      />
      <SpecialtyStrip specialtyId={specialtyId} onChange={setSpecialtyId} />
    </>
  );

  return (
    <Screen header={header} ownScrolling>
      {collection.status === "ready" ? (
        <SearchResults
          collection={collection.value}
          query={query}
          specialtyId={specialtyId}
          onSearchEverywhere={() => setSpecialtyId(undefined)}
        />
      ) : (
        <Pending status={collection.status} />
      )}
    </Screen>
  );
}
