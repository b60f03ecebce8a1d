import { useTranslation } from "react-i18next";
import { RadioCard, Stack } from "../ui";

interface Props {
  options: string[];
  language: string;
  answer: string;
  /** Undefined until the learner has picked. */
  chosen: string | undefined;
  onChoose: (option: string) => void;
}

export function Options({ options, language, answer, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const verdictOf = (option: string) => {
    if (chosen !== undefined && option === answer) return "success";
    return option === chosen ? "danger" : undefined;
  };
  return (
    <Stack role="radiogroup" aria-label={t("quiz.options")} gap="sm">
      {options.map((option) => (
        <RadioCard
          key={option}
          title={option}
          language={language}
          selected={option === chosen}
          verdict={verdictOf(option)}
          disabled={chosen !== undefined}
          onPress={() => onChoose(option)}
        />
      ))}
    </Stack>
  );
}
