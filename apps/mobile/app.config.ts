import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";

const NAVY = "#0C2D5C";
const APP_ID = "app.wortvisite";

/** The server's address, fixed at build time. Only a development server may use plain HTTP. */
function readApiUrl(): string | undefined {
  const address: unknown = process.env.WORTVISITE_API_URL;
  if (typeof address !== "string" || address === "") return undefined;
  if (new URL(address).protocol !== "https:" && process.env.NODE_ENV !== "development") {
    throw new Error("WORTVISITE_API_URL must be an https:// address in a release");
  }
  return address;
}

/** expo-notifications always asks for push, but the reminder is local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults["aps-environment"];
    return plist;
  });

const config: ExpoConfig = {
  name: "Wortvisite",
  slug: "wortvisite",
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: NAVY,
    },
    // Brought in by Expo's template and by libraries, for features that we do not use.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 200, backgroundColor: NAVY },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: NAVY }],
    // Its own backup rules would leave the database out of Android's backup.
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    // No supportsRTL: on iOS it resets the direction to the phone's language at every launch.
    ["expo-localization", { supportedLocales: ["de", "en", "ar"] }],
  ],
  extra: { apiUrl: readApiUrl() },
};

export default withoutPushEntitlement(config);
