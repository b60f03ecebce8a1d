import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Pending } from "../components/app/Pending";
import { useChosenLanguage } from "../hooks/useChosenLanguage";
import { AnatomyScreen } from "../screens/AnatomyScreen";
import { ProgressScreen } from "../screens/ProgressScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { TestScreen } from "../screens/TestScreen";
import { TodayScreen } from "../screens/TodayScreen";
import { useLaunch } from "../stores/launch";
import type { TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  useChosenLanguage();
  const isOpen = useLaunch(({ storage }) => storage === "open");
  if (!isOpen) return <Pending status="loading" />;
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Test" getComponent={() => TestScreen} />
      <Tab.Screen name="Anatomy" getComponent={() => AnatomyScreen} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
