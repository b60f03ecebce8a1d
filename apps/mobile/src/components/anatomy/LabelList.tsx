import type { PlacedPin } from "@wortvisite/learning";
import type { AnatomyLabel } from "@wortvisite/shared";
import { memo } from "react";
import { germanNameOf } from "../../lib/plates";
import { ListRow, RowGroup } from "../ui";

interface Props {
  pins: PlacedPin<AnatomyLabel>[];
  onSelect: (index: number) => void;
}

export const LabelList = memo(function LabelList({ pins, onSelect }: Props) {
  return (
    <RowGroup>
      {pins.map(({ number, label }, index) => (
        <ListRow
          key={label.id}
          title={`${number} · ${germanNameOf(label)}`}
          detail={label.la ?? undefined}
          language="de"
          onPress={() => onSelect(index)}
        />
      ))}
    </RowGroup>
  );
});
