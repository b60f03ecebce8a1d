import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import { themedStyles, useTheme } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Icon, type Glyph } from "./Icon";
import { Stack } from "./Layout";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
  title: string;
  detail?: string;
  /** Of the title, where it is content. */
  language?: string;
  icon?: Glyph;
  selected: boolean;
  /** Marks the card as a right or a wrong answer, by icon as well as colour. */
  verdict?: "success" | "danger";
}

export function RadioCard({ title, detail, language, icon, selected, verdict, ...rest }: Props) {
  const styles = useStyles();
  const { tones } = useTheme();
  const tone = verdict ?? (selected ? "primary" : undefined);
  const mark = tone === "danger" ? CircleX : CircleCheck;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[
        styles.card,
        tone && { borderColor: tones[tone].main, backgroundColor: tones[tone].soft },
      ]}
      {...rest}
    >
      {icon && <Icon icon={icon} tone={tone ?? "muted"} size={24} />}
      <Stack gap="none" fill>
        <Text variant="label" language={language}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </Stack>
      <Icon icon={tone ? mark : Circle} tone={tone ?? "subtle"} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ surfaces }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: surfaces.border,
    backgroundColor: surfaces.card,
  },
}));
