const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}"];

const DEV_IMPORTS = {
  group: ["**/dev/**", "**/e2e/**"],
  message: "The phone app imports nothing from dev/ or e2e/.",
};
const PHONE_IMPORTS = {
  group: [
    "@react-native-async-storage/*",
    "@react-native-community/*",
    "react-native-maps",
    "react-native-view-shot",
    "/expo-*",
    "!/expo-blur",
    "!/expo-font",
    "!/expo-image",
    "!/expo-status-bar",
    "@/lib/device/*",
  ],
  message: "Only lib/device imports phone-only modules. Use Services.",
};
const UI_IMPORTS = {
  regex: "^(react|react-native|@/(screens|components|hooks|contexts|stores|navigation)/.*)$",
  allowTypeImports: true,
  message: "lib/ runs with no view mounted, so it imports no UI code.",
};
const SCREEN_IMPORTS = {
  group: ["@/screens/*"],
  message: "Only navigators and other screens import screens.",
};
const STATEFUL_IMPORTS = {
  regex: "^(@/lib/(storage|sync|api|recording|services)|drizzle-orm)",
  message: "lib/analysis holds pure functions only.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  {
    ignores: [
      "**/dist/",
      "**/.expo/",
      "android/",
      "ios/",
      "server/",
      "screenshots/",
      "test-results/",
      "client/lib/api/generated.ts",
      "client/lib/storage/migrations/",
    ],
  },
  expoConfig,
  prettierConfig,
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    files: ["{client,dev}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  restrictImports(["client/**"], [DEV_IMPORTS, PHONE_IMPORTS]),
  restrictImports(
    ["client/{components,contexts,hooks,stores}/**"],
    [DEV_IMPORTS, PHONE_IMPORTS, SCREEN_IMPORTS],
  ),
  restrictImports(["client/lib/**"], [DEV_IMPORTS, PHONE_IMPORTS, UI_IMPORTS]),
  restrictImports(
    ["client/lib/analysis/**"],
    [DEV_IMPORTS, PHONE_IMPORTS, UI_IMPORTS, STATEFUL_IMPORTS],
  ),
  restrictImports(["client/index.ts", "client/lib/device/**"], [DEV_IMPORTS]),
]);
