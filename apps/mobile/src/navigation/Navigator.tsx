import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Platform } from "react-native";
import { useBackgroundWork } from "../hooks/useBackgroundWork";
import { DictionaryScreen } from "../screens/DictionaryScreen";
import { FilterScreen } from "../screens/FilterScreen";
import { LinkAccountScreen } from "../screens/LinkAccountScreen";
import { OnboardingScreen } from "../screens/OnboardingScreen";
import { PinQuizScreen } from "../screens/PinQuizScreen";
import { PlateScreen } from "../screens/PlateScreen";
import { ReportScreen } from "../screens/ReportScreen";
import { RoundResultScreen } from "../screens/RoundResultScreen";
import { RoundScreen } from "../screens/RoundScreen";
import { TermScreen } from "../screens/TermScreen";
import { TrainingScreen } from "../screens/TrainingScreen";
import { useOnboarding } from "../stores/onboarding";
import { useTheme } from "../theme/theme";
import type { StackRoutes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

type RootStack = typeof Stack;

// Types every useNavigation() with our routes.
declare module "@react-navigation/core" {
  interface RootNavigator extends RootStack {}
}

/**
 * A transparent modal leaves the screen below laid out; hidden, its FlashList would mount every row.
 * iOS needs no such help, and has the back swipe only on cards.
 */
const OVER_A_LIST = Platform.OS === "ios" ? "card" : "containedTransparentModal";

export function Navigator() {
  useBackgroundWork();
  const { scheme, surfaces, isRtl } = useTheme();
  const isOnboarded = useOnboarding(({ place }) => place === "done");
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;

  // With getComponent, a screen's code runs only when it is first opened.
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: surfaces.page } }}
      direction={isRtl ? "rtl" : "ltr"}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <Stack.Screen name="Tabs" getComponent={() => Tabs} />
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
        <Stack.Screen name="Training" getComponent={() => TrainingScreen} />
        <Stack.Screen name="Round" getComponent={() => RoundScreen} />
        <Stack.Screen name="RoundResult" getComponent={() => RoundResultScreen} />
        <Stack.Screen name="Plate" getComponent={() => PlateScreen} />
        <Stack.Screen name="PinQuiz" getComponent={() => PinQuizScreen} />
        <Stack.Screen name="Dictionary" getComponent={() => DictionaryScreen} />
        <Stack.Screen
          name="LinkAccount"

          getComponent={() => LinkAccountScreen}
        />
        <Stack.Group screenOptions={{ presentation: OVER_A_LIST }}>
          <Stack.Screen name="Term" getComponent={() => TermScreen} />
          <Stack.Screen name="Report" getComponent={() => ReportScreen} />
        </Stack.Group>
        <Stack.Screen
          name="Filter"
          getComponent={() => FilterScreen}
          options={{ presentation: "containedTransparentModal", animation: "fade" }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
