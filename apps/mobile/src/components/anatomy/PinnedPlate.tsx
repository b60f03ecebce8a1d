import type { PinLayout } from "@wortvisite/learning";
import type { AnatomyLabel } from "@wortvisite/shared";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import Svg from "react-native-svg";
import type { Plate } from "../../lib/plates";
import { TOUCH_TARGET } from "../../theme/tokens";
import { Touchable } from "../ui";
import { PinMark } from "./PinMark";
import { placedAt } from "./placement";

interface Props {
  plate: Plate;
  layout: PinLayout<AnatomyLabel>;
  width: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PinnedPlate({ plate, layout, width, selectedIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const { height, image, pins } = layout;
  return (
    <>
      <Image aria-hidden source={plate.full} style={placedAt(image)} />
      <View aria-hidden style={placedAt({ x: 0, y: 0, width, height })}>
        <Svg width={width} height={height}>
          {pins.map(({ number, pin, dot }, index) => (
            <PinMark
              key={number}
              pin={pin}
              dot={dot}
              text={String(number)}
              isActive={index === selectedIndex}
            />
          ))}
        </Svg>
      </View>
      {pins.map(({ number, pin }, index) => (
        <View
          key={number}
          style={placedAt({
            x: pin.x - TOUCH_TARGET / 2,
            y: pin.y - TOUCH_TARGET / 2,
            width: TOUCH_TARGET,
            height: TOUCH_TARGET,
          })}
        >
          <Touchable aria-label={t("anatomy.pin", { number })} onPress={() => onSelect(index)} />
        </View>
      ))}
    </>
  );
}
