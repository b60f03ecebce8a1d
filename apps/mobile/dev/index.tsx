import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { createApp } from "../src/createApp";
import { BrowserDateTimeField } from "./BrowserDateTimeField";
import { browserDirection, DirectionFrame } from "./browserDirection";
import { browserReminder } from "./browserReminder";
import { connectBrowserSqlite } from "./browserSqlite";
import { browserTokenVault } from "./browserTokenVault";
import { browserVoice } from "./browserVoice";
import { exposeConsoleTools } from "./consoleTools";
import { whenOnlyTab } from "./whenOnlyTab";

const DEV_API_URL = "http://localhost:8787";

whenOnlyTab(() => {
  const App = createApp({
    runSql: connectBrowserSqlite(),
    newId: randomUUID,
    reminder: browserReminder,
    tokenVault: browserTokenVault,
    direction: browserDirection,
    voice: browserVoice,
    openSystemSettings: () => {
      alert("On a phone, the system settings open. Here, allow notifications for this site.");
      return Promise.resolve();
    },
    setSystemTheme: (theme) => {
      document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
    },
    DateTimeField: BrowserDateTimeField,
    apiUrl: localStorage.getItem("dev.apiUrl") ?? DEV_API_URL,
  });
  exposeConsoleTools();
  registerRootComponent(() => (
    <DirectionFrame>
      <App />
    </DirectionFrame>
  ));
});
