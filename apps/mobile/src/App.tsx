import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/app/ErrorBoundary";
import { Outage } from "./components/app/Outage";
import { ToastHost } from "./components/app/ToastHost";
import { useChosenTheme } from "./hooks/useChosenTheme";
import { Navigator } from "./navigation/Navigator";
import { launch, useLaunch } from "./stores/launch";
import { ThemeContext } from "./theme/theme";

export function App() {
  const theme = useChosenTheme();
  const canDraw = useLaunch((state) => state.canDraw);
  const hasNoStorage = useLaunch((state) => state.storage === "failed");

  useEffect(() => {
    if (canDraw) hideSplashScreen();
  }, [canDraw]);

  if (!canDraw) return null;
  return (
    <ThemeContext value={theme}>
      {/* The direction is set here too, for hosts where I18nManager has no effect. */}
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics}
        style={{ direction: theme.isRtl ? "rtl" : "ltr" }}
      >
        <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
        <ErrorBoundary>
          {hasNoStorage ? <Outage kind="storage" onRetry={launch} /> : <Navigator />}
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </ThemeContext>
  );
}
