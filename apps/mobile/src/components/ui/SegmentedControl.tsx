import { themedStyles } from "../../theme/theme";
import { radius, shadow, space } from "../../theme/tokens";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props<Value> {
  label: string;
  segments: readonly { value: Value; label: string; language?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, segments, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" level style={styles.track}>
      {segments.map((segment) => {
        const isActive = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isActive}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isActive && styles.active]}
          >
            <Text
              variant="label"
              tone={isActive ? "plain" : "muted"}
              language={segment.language}
              centered
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ surfaces }) => ({
  track: {
    padding: 3,
    borderRadius: radius.input,
    backgroundColor: surfaces.track,
    flexWrap: "wrap",
  },
  segment: {
    flexGrow: 1,
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    borderRadius: radius.input - 3,
  },
  active: { backgroundColor: surfaces.raised, boxShadow: shadow.card },
}));
