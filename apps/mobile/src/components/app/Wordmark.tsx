import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { MARK } from "../../theme/mark";
import { useTheme } from "../../theme/theme";
import { Row, Text } from "../ui";

export function Wordmark() {
  const { t } = useTranslation();
  const { main, onMain } = useTheme().tones.primary;
  return (
    <Row gap="sm">
      <View aria-hidden>
        <Svg width={32} height={32} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
          <Path d={MARK.bubble} fill={main} />
          <Path
            d={MARK.pulse}
            fill="none"
            stroke={onMain}
            strokeWidth={MARK.pulseWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="displaySmall" tone="primary" language="de" allowFontScaling={false}>
        {t("common.appName")}
      </Text>
    </Row>
  );
}
