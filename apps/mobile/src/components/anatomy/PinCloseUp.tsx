import type { AnatomyLabel } from "@wortvisite/shared";
import { useTranslation } from "react-i18next";
import { Image, useWindowDimensions, View } from "react-native";
import Svg from "react-native-svg";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import { clamp } from "../../lib/clamp";
import type { Plate } from "../../lib/plates";
import { Card } from "../ui";
import { PinMark } from "./PinMark";
import { NEVER_MIRRORED, placedAt } from "./placement";

/** The bars, the question and four options leave the rest of the screen to the picture. */
const OTHER_CONTENT_HEIGHT = 470;
const HEIGHT = { min: 200, max: 380 };
const MARGIN = 16;
const LEADER = { x: 56, y: 40 };

/** Where the art starts along one axis, with the spot as near the middle as its edges allow. */
function offsetTowards(spot: number, artLength: number, frameLength: number): number {
  const slack = frameLength - artLength;
  if (slack >= 2 * MARGIN) return slack / 2;
  return clamp(frameLength / 2 - spot * artLength, slack - MARGIN, MARGIN);
}

/** The plate, zoomed towards one pin that has no number. */
export function PinCloseUp({ plate, label }: { plate: Plate; label: AnatomyLabel }) {
  const { t } = useTranslation();
  const width = useColumnWidth();
  const height = clamp(useWindowDimensions().height - OTHER_CONTENT_HEIGHT, HEIGHT.min, HEIGHT.max);
  const artWidth = Math.min(width, 2 * height * plate.aspectRatio);
  const artHeight = artWidth / plate.aspectRatio;
  const x = offsetTowards(label.x, artWidth, width);
  const y = offsetTowards(label.y, artHeight, height);
  const dot = { x: x + label.x * artWidth, y: y + label.y * artHeight };
  const pin = {
    x: dot.x + (dot.x > width / 2 ? -LEADER.x : LEADER.x),
    y: dot.y + (dot.y > height / 3 ? -LEADER.y : LEADER.y),
  };

  return (
    <Card
      accessible
      role="img"
      aria-label={t("anatomy.closeUp")}
      testID={`pin-on-${label.id}`}
      padding="none"
      style={{ ...NEVER_MIRRORED, height, overflow: "hidden" }}
    >
      <Image
        aria-hidden
        source={plate.full}
        style={placedAt({ x, y, width: artWidth, height: artHeight })}
      />
      <View aria-hidden>
        <Svg width={width} height={height}>
          <PinMark pin={pin} dot={dot} text="?" isActive />
        </Svg>
      </View>
    </Card>
  );
}
