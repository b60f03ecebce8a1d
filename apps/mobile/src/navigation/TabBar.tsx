import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import ChartColumn from "lucide-react-native/icons/chart-column";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Layers from "lucide-react-native/icons/layers";
import ListChecks from "lucide-react-native/icons/list-checks";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Row, Stack, Text, Touchable } from "../components/ui";
import { themedStyles } from "../theme/theme";
import { column, radius, space } from "../theme/tokens";

const TABS = [
  { name: "Today", label: "tabs.today", icon: Layers },
  { name: "Test", label: "tabs.test", icon: ListChecks },
  { name: "Anatomy", label: "tabs.anatomy", icon: HeartPulse },
  { name: "Progress", label: "tabs.progress", icon: ChartColumn },
  { name: "Settings", label: "tabs.settings", icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row role="tablist" gap="none" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const isActive = state.routes[state.index]?.name === name;
          const tone = isActive ? "primary" : "subtle";
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Stack centered style={[styles.pill, isActive && styles.activePill]}>
                <Icon icon={icon} tone={tone} size={22} />
              </Stack>
              <Text variant="tab" tone={tone} centered allowFontScaling={false}>
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ surfaces, tones }) => ({
  bar: { backgroundColor: surfaces.card, borderTopWidth: 1, borderColor: surfaces.border },
  tabs: { ...column, paddingHorizontal: space.xs },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: "center", gap: 2, paddingVertical: space.sm },
  pill: { width: 56, height: 32, borderRadius: radius.pill, overflow: "hidden" },
  activePill: { backgroundColor: tones.primary.soft },
}));
