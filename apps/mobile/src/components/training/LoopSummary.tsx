import { shareOf, type CardLoop } from "@wortvisite/learning";
import { RATINGS, type Rating } from "@wortvisite/shared";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks/useFormats";
import { ResultHero } from "../quiz/ResultHero";
import { ShareRow } from "../progress/ShareRow";
import { Card } from "../ui";
import { RATING_TONES } from "./ratingTones";
import { WaitingNotice } from "./WaitingNotice";

export function LoopSummary({ ratings, waiting }: CardLoop) {
  const { t } = useTranslation();
  const formats = useFormats();
  const countOf = (rating: Rating) => ratings.filter((given) => given === rating).length;
  const known = shareOf(ratings.length - countOf("again"), ratings.length);
  return (
    <>
      <ResultHero
        overline={t("training.summary")}
        title={t("counts.cards", { count: ratings.length })}
        detail={t("training.known", { percent: formats.percent(known) })}
        share={known}
      />
      <Card gap="lg">
        {RATINGS.map((rating) => (
          <ShareRow
            key={rating}
            label={t(`training.ratings.${rating}`)}
            value={formats.number(countOf(rating))}
            share={shareOf(countOf(rating), ratings.length)}
            tone={RATING_TONES[rating]}
          />
        ))}
      </Card>
      <WaitingNotice waiting={waiting} />
    </>
  );
}
