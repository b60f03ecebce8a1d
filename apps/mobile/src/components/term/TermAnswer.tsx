import { withArticle } from "@wortvisite/learning";
import type { Term } from "@wortvisite/shared";
import { useTranslation } from "react-i18next";
import { themedStyles } from "../../theme/theme";
import { radius, space, TOUCH_TARGET } from "../../theme/tokens";
import { Row, Stack, Text } from "../ui";
import { FittedGerman } from "./FittedGerman";
import { SpeakButton } from "./SpeakButton";
import { Translations } from "./Translations";

/** The headword with its four answers. */
export function TermAnswer({ term }: { term: Term }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack>
      <Row gap="sm">
        <Stack gap="none" fill>
          <FittedGerman
            role="heading"
            text={withArticle(term)}
            largest="display"
            reserved={TOUCH_TARGET + space.sm}
          />
          {term.plural && (
            <Text variant="caption" tone="subtle">
              {t("term.plural", { plural: term.plural })}
            </Text>
          )}
          {term.pluralOnly && (
            <Text variant="caption" tone="subtle">
              {t("term.pluralOnly")}
            </Text>
          )}
        </Stack>
        <SpeakButton text={withArticle(term)} />
      </Row>
      <Stack gap="xs" style={styles.meaning}>
        <Text variant="overline" tone="primary">
          {t(`term.meaning.${term.type}`)}
        </Text>
        <FittedGerman text={term.meaningDe} largest="titleLarge" reserved={2 * space.md} />
        {term.otherMeanings && (
          <Text variant="caption" tone="muted" language="de">
            {term.otherMeanings.join(" · ")}
          </Text>
        )}
      </Stack>
      <Translations of={term} />
    </Stack>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  meaning: { padding: space.md, borderRadius: radius.input, backgroundColor: tones.primary.soft },
}));
