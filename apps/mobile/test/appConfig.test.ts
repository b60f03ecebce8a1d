import { execFile } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { promisify } from "node:util";
import { describe, expect, test } from "vitest";

const RELEASE = { NODE_ENV: "production", WORTVISITE_API_URL: "https://api.example.org" };
const PLAIN_HTTP = "http://api.example.org";

/** Gradle fetches these from Maven, so their manifests are not in node_modules. */
const MAVEN_PERMISSIONS = {
  "androidx.biometric:biometric": [
    "android.permission.USE_BIOMETRIC",
    "android.permission.USE_FINGERPRINT",
  ],
  "com.android.installreferrer:installreferrer": [
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  ],
  "com.google.firebase:firebase-messaging": [
    "android.permission.WAKE_LOCK",
    "com.google.android.c2dm.permission.RECEIVE",
  ],
  // Two of many: it has some for each maker's launcher.
  "me.leolin:ShortcutBadger": [
    "android.permission.READ_APP_BADGE",
    "com.sec.android.provider.badge.permission.WRITE",
  ],
};

async function runExpo(tool: "cli" | "autolinking", command: string, settings = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [createRequire(import.meta.url).resolve(`expo/bin/${tool}`), ...command.split(" "), "--json"],
    {
      cwd: join(import.meta.dirname, ".."),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...RELEASE, ...settings },
    },
  );
  return JSON.parse(stdout);
}

const [release, expoModules, otherModules] = await Promise.all([
  runExpo("cli", "config --type introspect"),
  runExpo("autolinking", "resolve --platform android"),
  runExpo("autolinking", "react-native-config --platform android"),
]);
const { infoPlist, entitlements } = release._internal.modResults.ios;
const { manifest } = release._internal.modResults.android.manifest;
const application = manifest.application[0].$;

function permissionsOfLibrary({ sourceDir }): string[] {
  const sources = ["src/main/AndroidManifest.xml", "build.gradle", "build.gradle.kts"]
    .map((file) => join(sourceDir, file))
    .filter(existsSync)
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");
  const declared = [...sources.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)];
  const inherited = Object.entries(MAVEN_PERMISSIONS).filter(([name]) => sources.includes(name));
  return [...declared, ...inherited].flatMap(([, permissions]) => permissions);
}

describe("permissions", () => {
  test("Android asks only for those that the app uses, with its libraries merged in", () => {
    const libraries = [
      ...expoModules.modules.flatMap(({ projects }) => projects),
      ...Object.values(otherModules.dependencies).map(({ platforms }) => platforms.android),
    ];
    const merged = new Set(libraries.flatMap(permissionsOfLibrary));
    for (const { $: permission } of manifest["uses-permission"]) {
      if (permission["tools:node"] === "remove") merged.delete(permission["android:name"]);
      else merged.add(permission["android:name"]);
    }

    expect([...merged].sort()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
    ]);
  });

  test("iOS has no entitlement, usage description or background mode", () => {
    expect(entitlements).toEqual({});
    expect(Object.keys(infoPlist).join()).not.toMatch(/UsageDescription|UIBackgroundModes/);
  });
});

describe.concurrent("the server's address", () => {
  test("reaches the app from WORTVISITE_API_URL", () => {
    expect(release.extra.apiUrl).toBe(RELEASE.WORTVISITE_API_URL);
  });

  test("is refused in a release if it is plain HTTP", async () => {
    await expect(runExpo("cli", "config", { WORTVISITE_API_URL: PLAIN_HTTP })).rejects.toThrow(
      "must be an https:// address",
    );
  });

  test("may be plain HTTP in development", async () => {
    const development = { NODE_ENV: "development", WORTVISITE_API_URL: PLAIN_HTTP };
    expect((await runExpo("cli", "config", development)).extra.apiUrl).toBe(PLAIN_HTTP);
  });
});

test("neither system lets a release send plain HTTP to the internet", () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(Object.keys(application).join()).not.toMatch(/usesCleartextTraffic|networkSecurityConfig/);
});

test("both systems back up the database and the settings", () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(application["android:allowBackup"]).toBe("true");
  expect(Object.keys(application).join()).not.toMatch(/fullBackupContent|dataExtractionRules/);
});

test("both systems leave the layout direction to the app", () => {
  expect(application["android:supportsRtl"]).toBe("true");
  expect(JSON.stringify(release._internal.modResults)).not.toMatch(/ExpoLocalization_\w+RTL/);
});
