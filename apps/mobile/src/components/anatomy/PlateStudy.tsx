import { layOutPins } from "@wortvisite/learning";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useCallback, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type ScrollView } from "react-native";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import { useFormats } from "../../hooks/useFormats";
import { germanNameOf, type Plate } from "../../lib/plates";
import { space } from "../../theme/tokens";
import { Pager } from "../app/Pager";
import { TopBar } from "../app/TopBar";
import { SpeakButton } from "../term/SpeakButton";
import { Card, IconButton, LiveText, Row, Screen, Section, Stack, Text } from "../ui";
import { LabelList } from "./LabelList";
import { PinnedPlate } from "./PinnedPlate";
import { Zoomable } from "./Zoomable";

export function PlateStudy({ plate, modeSwitch }: { plate: Plate; modeSwitch: ReactNode }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const width = useColumnWidth();
  const scroller = useRef<ScrollView>(null);
  const [index, setIndex] = useState(0);
  const [isZoomed, setZoomed] = useState(false);
  const layout = useMemo(() => layOutPins(plate.labels, plate.aspectRatio, width), [plate, width]);
  const showOnPlate = useCallback((chosen: number) => {
    setIndex(chosen);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, []);

  const selected = layout.pins[index];
  if (!selected) return null;
  const { label, number, dot } = selected;

  const tools = (
    <Row gap="sm">
      <Stack fill>{modeSwitch}</Stack>
      <IconButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={t(isZoomed ? "anatomy.zoomOut" : "anatomy.zoomIn")}
        onPress={() => setZoomed(!isZoomed)}
      />
      <SpeakButton text={germanNameOf(label)} />
    </Row>
  );
  const footer = (
    <Card padding="sm">
      <Pager
        index={index}
        count={layout.pins.length}
        previousLabel={t("anatomy.previousPin")}
        nextLabel={t("anatomy.nextPin")}
        onChange={setIndex}
      >
        <LiveText
          role="heading"
          variant="title"
          tone="primary"
          language="de"
          centered
        >{`${number} · ${germanNameOf(label)}`}</LiveText>
        <Text variant="caption" tone="muted" language="en" centered>
          {label.la ? `${label.la} · ${label.en}` : label.en}
        </Text>
        <Text language="ar" centered>
          {label.ar}
        </Text>
      </Pager>
    </Card>
  );

  return (
    <Screen scrollRef={scroller} header={<TopBar title={formats.name(plate)} />} footer={footer}>
      {tools}
      <Card padding="none" centered style={styles.plate}>
        <Zoomable
          width={width}
          height={layout.height}
          isZoomed={isZoomed}
          onZoomChange={setZoomed}
          focus={dot}
        >
          <PinnedPlate
            plate={plate}
            layout={layout}
            width={width}
            selectedIndex={index}
            onSelect={setIndex}
          />
        </Zoomable>
      </Card>
      <Section title={t("counts.labels", { count: layout.pins.length })}>
        <LabelList pins={layout.pins} onSelect={showOnPlate} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ plate: { overflow: "hidden", paddingVertical: space.sm } });
