import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";

const NAVY = "#0C2D5C";
const APP_ID = "app.wortvisite";
/** Both stores want a higher one with every upload. */
const BUILD_NUMBER = 1;

/** What Gradle would merge into the manifest for features that we do not use. */
const UNUSED_PERMISSIONS = [
  // Expo's template and expo-file-system
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // NetInfo, for the name of the Wi-Fi
  "android.permission.ACCESS_WIFI_STATE",
  // expo-secure-store, for secrets behind a fingerprint
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // The rest comes with expo-notifications: push, the install referrer and launcher badges.
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "com.vivo.notification.permission.BADGE_ICON",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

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
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The local network is for Metro and the development server.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Otherwise a new iPhone would get the progress back, but not the settings.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: NAVY,
    },
    blockedPermissions: UNUSED_PERMISSIONS,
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
