import { memo } from "react";
import { Circle, Line, Text as SvgText } from "react-native-svg";
import { useTheme } from "../../theme/theme";
import { TYPE } from "../../theme/typography";

const DISC_RADIUS = 14;
const DOT_RADIUS = 2.5;
/** The active pin ends in an open ring, which leaves a small structure visible. */
const RING_RADIUS = 7;

interface Point {
  x: number;
  y: number;
}

interface Props {
  pin: Point;
  dot: Point;
  text: string;
  isActive: boolean;
}

/** A disc at the margin with a leader to its spot on the art. */
export const PinMark = memo(function PinMark({ pin, dot, text, isActive }: Props) {
  const { tones, surfaces } = useTheme();
  const { fontFamily, fontSize } = TYPE.latin.captionStrong;
  const color = tones[isActive ? "primary" : "muted"].main;
  const spot = { cx: dot.x, cy: dot.y, r: isActive ? RING_RADIUS : DOT_RADIUS };
  const reach = 1 - spot.r / Math.hypot(dot.x - pin.x, dot.y - pin.y);
  const leader = {
    x1: pin.x,
    y1: pin.y,
    x2: pin.x + (dot.x - pin.x) * reach,
    y2: pin.y + (dot.y - pin.y) * reach,
  };
  const stroke = { stroke: color, strokeWidth: isActive ? 2.2 : 0.8 };
  // A casing in the card's colour keeps the lines visible on any tissue.
  const casing = {
    stroke: surfaces.card,
    strokeWidth: isActive ? 5.5 : 2.2,
    strokeOpacity: isActive ? 1 : 0.7,
  };

  return (
    <>
      <Line {...leader} {...casing} />
      <Circle {...spot} {...casing} fill="none" />
      <Line {...leader} {...stroke} />
      <Circle {...spot} {...stroke} fill={isActive ? "none" : color} />
      <Circle
        cx={pin.x}
        cy={pin.y}
        r={DISC_RADIUS}
        fill={isActive ? color : surfaces.card}
        stroke={color}
        strokeWidth={1.2}
      />
      <SvgText
        transform={`translate(${pin.x} ${pin.y + 4.5})`}
        textAnchor="middle"
        fontFamily={fontFamily}
        fontSize={fontSize}
        fill={isActive ? tones.primary.onMain : tones.plain.main}
      >
        {text}
      </SvgText>
    </>
  );
});
