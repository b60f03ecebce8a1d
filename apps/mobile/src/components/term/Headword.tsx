import { useWindowDimensions } from "react-native";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import { space } from "../../theme/tokens";
import { TYPE } from "../../theme/typography";
import { Text } from "../ui";

const SIZES = ["displayLarge", "display", "displaySmall", "title"] as const;

/** The width of an average letter of heavy Inter, in font sizes. */
const LETTER_WIDTH = 0.6;

interface Props {
  text: string;
  /** Room that its neighbours in the card take. */
  reserved?: number;
  largest?: (typeof SIZES)[number];
  centered?: boolean;
}

/** German text in the largest size at which its longest word still fits on one line of a card. */
export function Headword({ text, reserved = 0, largest = "display", centered }: Props) {
  const room = useColumnWidth() - 2 * space.xl - reserved;
  const { fontScale } = useWindowDimensions();
  const letters = Math.max(...text.split(/[ -]/).map((word) => word.length));
  const fitting = SIZES.slice(SIZES.indexOf(largest)).find(
    (size) => letters * LETTER_WIDTH * fontScale * Number(TYPE.latin[size].fontSize) <= room,
  );
  return (
    <Text role="heading" variant={fitting ?? "title"} language="de" centered={centered}>
      {text}
    </Text>
  );
}
