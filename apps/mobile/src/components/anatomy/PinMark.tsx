import { Circle, G, Line, Text as SvgText } from "react-native-svg";
import { useTheme } from "../../theme/theme";
import { TYPE } from "../../theme/typography";

const DISC_RADIUS = 14;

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

/** A disc at the margin with a leader to its dot on the art. */
export function PinMark({ pin, dot, text, isActive }: Props) {
  const { tones, surfaces } = useTheme();
  const { fontFamily, fontSize } = TYPE.latin.captionStrong;
  const color = tones[isActive ? "primary" : "muted"].main;
  const leader = { x1: pin.x, y1: pin.y, x2: dot.x, y2: dot.y };
  return (
    <G>
      {/* A casing in the card's colour keeps the leader visible on any tissue. */}
      <Line
        {...leader}
        stroke={surfaces.card}
        strokeWidth={isActive ? 4.5 : 2}
        strokeOpacity={isActive ? 0.9 : 0.6}
      />
      <Line {...leader} stroke={color} strokeWidth={isActive ? 2.5 : 0.8} />
      <Circle
        cx={dot.x}
        cy={dot.y}
        r={isActive ? 5 : 2.5}
        fill={color}
        stroke={surfaces.card}
        strokeWidth={isActive ? 2 : 1}
      />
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
    </G>
  );
}
