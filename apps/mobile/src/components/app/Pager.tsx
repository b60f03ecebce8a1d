import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { PropsWithChildren } from "react";
import { IconButton, Row, Stack } from "../ui";

interface Props {
  index: number;
  count: number;
  previousLabel: string;
  nextLabel: string;
  onChange: (index: number) => void;
}

/** Steps through a ring of items, with the current one between the two arrows. */
export function Pager({
  index,
  count,
  previousLabel,
  nextLabel,
  onChange,
  children,
}: PropsWithChildren<Props>) {
  const step = (by: number) => () => onChange((index + by + count) % count);
  return (
    <Row gap="sm">
      <IconButton icon={ChevronLeft} directional label={previousLabel} onPress={step(-1)} />
      <Stack gap="none" fill>
        {children}
      </Stack>
      <IconButton icon={ChevronRight} directional label={nextLabel} onPress={step(1)} />
    </Row>
  );
}
