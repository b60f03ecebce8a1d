import { useWindowDimensions } from "react-native";
import { column } from "../theme/tokens";

/** The width of a screen's content, known before layout, so drawings need no second pass. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, column.maxWidth) - 2 * column.paddingHorizontal;
}
