import type { ComponentProps } from "react";
import { useWindowDimensions } from "react-native";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import { space } from "../../theme/tokens";
import { TYPE } from "../../theme/typography";
import { Text } from "../ui";

const SIZES = ["displayLarge", "display", "displaySmall", "titleLarge", "title", "label"] as const;

/** The width of an average letter of bold Inter, in font sizes. */
const LETTER_WIDTH = 0.6;

interface Props extends ComponentProps<typeof Text> {
  text: string;
  largest: (typeof SIZES)[number];
  /** Room that its neighbours in the card take. */
  reserved?: number;
}

/** German text in the largest size at which its longest word still fits on one line of a card. */
export function FittedGerman({ text, largest, reserved = 0, ...rest }: Props) {
  const room = useColumnWidth() - 2 * space.xl - reserved;
  const { fontScale } = useWindowDimensions();
  const letters = Math.max(...text.split(/[ -]/).map((word) => word.length));
  const fitting = SIZES.slice(SIZES.indexOf(largest)).find(
    (size) => letters * LETTER_WIDTH * fontScale * Number(TYPE.latin[size].fontSize) <= room,
  );
  return (
    <Text variant={fitting ?? "label"} language="de" {...rest}>
      {text}
    </Text>
  );
}
