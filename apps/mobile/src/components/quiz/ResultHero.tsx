import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks/useFormats";
import { Hero, Ring, Row, Stack, Text } from "../ui";

const GOOD_SHARE = 0.7;

interface Props {
  overline: string;
  title: string;
  detail: string;
  share: number;
  faintShare?: number;
}

export function ResultHero({ overline, title, detail, share, faintShare }: Props) {
  const percent = useFormats().percent(share);
  return (
    <Hero>
      <Row>
        <Stack gap="xs" fill>
          <Text variant="overline" tone="glassMuted">
            {overline}
          </Text>
          <Text role="heading" variant="display" tone="glass">
            {title}
          </Text>
          <Text variant="caption" tone="glassMuted">
            {detail}
          </Text>
        </Stack>
        <Ring
          tone="glass"
          share={share}
          faintShare={faintShare}
          numeral={percent}
          label={percent}
        />
      </Row>
    </Hero>
  );
}

export function ScoreHero({
  overline,
  score,
  total,
}: {
  overline: string;
  score: number;
  total: number;
}) {
  const { t } = useTranslation();
  const share = score / total;
  const imperfect = share >= GOOD_SHARE ? "good" : "weak";
  return (
    <ResultHero
      overline={overline}
      title={`${score}/${total}`}
      detail={t(`quiz.remarks.${share === 1 ? "perfect" : imperfect}`)}
      share={share}
    />
  );
}
