import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const TESTS = ["**/test/**"];

const NO_STAND_INS = {
  regex: "(^|/)(dev|test)(/|$)",
  message: "dev/ and test/ import src/, never the reverse.",
};

const forbidImports = (files, ...patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns: [NO_STAND_INS, ...patterns] }] },
});

const folders = (names, message) => ({ regex: `^(\\.\\./)+(${names.join("|")})(/|$)`, message });

/** Each layer may import only those after it. */
const oneWay = (root, layers) =>
  layers
    .slice(1)
    .map((layer, index) =>
      forbidImports(
        [`${root}/${layer}/**`],
        folders(layers.slice(0, index + 1), `Imports run one way: ${layers.join(" → ")}.`),
      ),
    );

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "test-results", "apps/mobile/{ios,android}"]),
  { linterOptions: { noInlineConfig: true } },
  { files: ["apps/mobile/**"], extends: [expo], settings: { react: { version: "19.2" } } },
  {
    files: ["**/*.{js,ts,tsx}"],
    ignores: ["apps/mobile/**/*.js"],
    extends: [tseslint.configs.recommended],
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      eqeqeq: "error",
      "no-empty": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },

  forbidImports(["{apps,packages}/*/src/**", "apps/mobile/index.ts"]),
  oneWay("apps/mobile/src", ["screens", "components", "hooks", "stores", "device", "lib"]),
  oneWay("apps/api/src", ["routes", "middleware", "lib"]),
  forbidImports(
    ["apps/mobile/src/{theme,i18n}/**"],
    folders(["screens", "components", "hooks", "stores"], "Theme and text know no feature."),
  ),
  forbidImports(["apps/mobile/src/components/ui/**"], {
    regex: "^(\\.\\./(?!\\.\\./theme/)|@wortvisite/|react-i18next)",
    message: "The kit knows the theme and nothing else.",
  }),
  forbidImports(["packages/{learning,shared}/src/**"], {
    regex: "^(react|expo|drizzle-orm|pg$|axios|hono|node:|@wortvisite/(?!shared))",
    message: "The rules are pure: no React, Expo, SQL or network code.",
  }),
  {
    files: ["packages/{learning,shared}/src/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Math", property: "random", message: "Chance is an argument." },
        { object: "Date", property: "now", message: "Time is an argument." },
      ],
    },
  },
);
