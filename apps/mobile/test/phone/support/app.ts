import AsyncStorage from "@react-native-async-storage/async-storage";
import { render } from "@testing-library/react-native";
import { initialSettings } from "@wortvisite/shared";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { I18nManager } from "react-native";
import { dependencies } from "../../../package.json";
import { writeSettings } from "../../../src/lib/settingsStorage";
import { phone } from "./phone";
import { quitApp, wait } from "./user";

/** Those that the app imports file by file, and the polyfill, which it must load for itself. */
const NOT_SHARED = /^(@expo-google-fonts|@hookform|date-fns|lucide|intl-pluralrules)/;

// A launch runs the app's own modules afresh. Loading the libraries again too would take seconds.
const libraries = Object.keys(dependencies).filter((name) => !NOT_SHARED.test(name));
for (const name of [
  ...libraries,
  "@hookform/resolvers/zod",
  "drizzle-orm/sqlite-core",
  "drizzle-orm/sqlite-proxy",
  "react/jsx-runtime",
]) {
  const library = module.require(name);
  jest.doMock(name, () => library);
}

/** Ends the running app, if any, and runs index.ts. `services` replace some of the phone's own. */
export async function launchApp(services = {}) {
  await quitApp();
  const { allowed, forced, ignored } = phone.rtl;
  I18nManager.isRTL = !ignored && (forced || (allowed && phone.languages[0] === "ar"));

  jest.isolateModules(() => {
    Object.assign(module.require("../../../src/phoneServices").phoneServices, services);
    module.require("../../../index");
  });
  render(createElement(registerRootComponent.mock.lastCall[0]));
  await wait();
}

/** Opens on Today, as for a learner who has been through onboarding. */
export async function launchOnboarded(settings = {}, services = {}) {
  await AsyncStorage.setItem("wortvisite.onboarding", "done");
  await writeSettings({ ...initialSettings("en"), ...settings });
  await launchApp(services);
}
