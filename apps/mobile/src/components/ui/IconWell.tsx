import { useTheme } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import type { Tone } from "../../theme/tones";
import { Icon, type Glyph } from "./Icon";
import { Stack } from "./Layout";

const SHAPES = {
  tile: { width: 44, height: 44, borderRadius: radius.well },
  disc: { width: 88, height: 88, borderRadius: radius.pill },
};

interface Props {
  icon: Glyph;
  tone?: Tone;
  shape?: keyof typeof SHAPES;
}

export function IconWell({ icon, tone = "primary", shape = "tile" }: Props) {
  const { soft } = useTheme().tones[tone];
  return (
    <Stack centered style={[SHAPES[shape], { backgroundColor: soft }]}>
      <Icon icon={icon} tone={tone} size={Math.round(SHAPES[shape].width * 0.45)} />
    </Stack>
  );
}
