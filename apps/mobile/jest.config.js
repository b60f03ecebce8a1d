// Workers inherit the zone, which the tests of midnight and of the reminder's time count on.
process.env.TZ = "Europe/Berlin";

/** Published as ES modules, TypeScript or Flow. */
const UNCOMPILED = [
  "@?expo",
  "@?react-native",
  "@gorhom",
  "@react-navigation",
  "@shopify/flash-list",
  "lucide-react-native",
  "standard-navigation",
];

function projectFor(platform) {
  const babel = [
    "babel-jest",
    {
      presets: ["babel-preset-expo"],
      plugins: ["@babel/plugin-transform-dynamic-import"],
      caller: { name: "metro", bundler: "jest", platform },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/phone"],
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.[jt]sx?$": babel, "\\.mjs$": babel },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join("|")})`],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/phone/support/setup.ts"],
  };
}

module.exports = { projects: ["ios", "android"].map(projectFor), testTimeout: 120_000 };
