import type { Term } from "@wortvisite/shared";
import { useTranslation } from "react-i18next";
import { themedStyles } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { Row, Stack, Text } from "../ui";
import { SpeakButton } from "./SpeakButton";

const KINDS = ["patient", "report"] as const;

export function Examples({ examples }: Pick<Term, "examples">) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!examples) return null;
  return (
    <Stack style={styles.examples}>
      {KINDS.map((kind) => (
        <Row key={kind}>
          <Stack gap="xs" fill>
            <Text variant="overline" tone="subtle">
              {t(`term.examples.${kind}`)}
            </Text>
            <Text tone="muted" language="de">
              {examples[kind]}
            </Text>
          </Stack>
          <SpeakButton text={examples[kind]} />
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ surfaces }) => ({
  examples: { paddingTop: space.lg, borderTopWidth: 1, borderColor: surfaces.border },
}));
