import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType } from "react";
import { I18nextProvider } from "react-i18next";
import { App } from "./App";
import type { Services } from "./device/services";
import { i18n } from "./i18n";
import { launch } from "./stores/launch";
import { provideServices } from "./stores/services";

/** Every entry point builds the app here, with the services that it has. */
export function createApp(services: Services): ComponentType {
  preventAutoHideAsync().catch(console.warn);
  provideServices(services);
  launch();
  return function Wortvisite() {
    return (
      <I18nextProvider i18n={i18n}>
        <App />
      </I18nextProvider>
    );
  };
}
