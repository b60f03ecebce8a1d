import { useNavigation } from "@react-navigation/native";
import type { AnatomyQuizResult } from "@wortvisite/shared";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import { useFormats } from "../../hooks/useFormats";
import type { Plate } from "../../lib/plates";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Card, Stack, Text, Touchable } from "../ui";

/** Below this, "Verdauungstrakt" would break in half a column. */
const ROOM_FOR_LONG_NAMES = 320;

interface Props {
  plate: Plate;
  lastResult: AnatomyQuizResult | undefined;
}

export function PlateTile({ plate, lastResult }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const isNarrow = useColumnWidth() < ROOM_FOR_LONG_NAMES;
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("Plate", { systemId: plate.id })}
      style={styles.tile}
    >
      <Card padding="sm" gap="sm" style={styles.card}>
        <View aria-hidden style={styles.well}>
          <Image source={plate.thumbnail} resizeMode="contain" style={styles.thumbnail} />
        </View>
        <Stack gap="none" style={styles.caption}>
          <Text variant={isNarrow ? "captionStrong" : "label"}>{formats.name(plate)}</Text>
          {lastResult ? (
            <Text variant="captionStrong" tone="success">
              {t("anatomy.lastQuiz", { score: lastResult.score, total: lastResult.total })}
            </Text>
          ) : (
            <Text variant="caption" tone="subtle">
              {t("counts.labels", { count: plate.labels.length })}
            </Text>
          )}
        </Stack>
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles(({ surfaces }) => ({
  tile: { flexGrow: 1, flexBasis: "40%", maxWidth: "50%" },
  card: { flexGrow: 1 },
  well: { padding: space.sm, borderRadius: radius.well, backgroundColor: surfaces.fill },
  thumbnail: { width: "100%", height: 120 },
  caption: { paddingHorizontal: space.xs, paddingBottom: space.xs },
}));
