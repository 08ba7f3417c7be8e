/** Packages that ship only ES modules, which Jest has to transform. */
const ESM_PACKAGES = "cheap-ruler|d3-|flatbush|flatqueue|internmap|uuid";
const REACT_NATIVE_PACKAGES =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gluestack-ui|@gorhom";

const sharedConfig = {
  roots: ["<rootDir>/client", "<rootDir>/dev"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/client/$1" },
};

const nativeConfig = {
  ...sharedConfig,
  moduleNameMapper: {
    ...sharedConfig.moduleNameMapper,
    // The entry that Metro uses. Worklets in the CommonJS build capture all of React Native.
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
  },
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES}|${REACT_NATIVE_PACKAGES})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // *.test.ts runs on plain Node, which starts several times faster than React Native.
      ...sharedConfig,
      displayName: "node",
      testMatch: ["**/*.test.ts"],
      transform: {
        "\\.m?[jt]sx?$": [
          "babel-jest",
          { caller: { name: "metro", bundler: "metro", platform: "web", isServer: true } },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
    },
    { ...nativeConfig, displayName: "ios", preset: "jest-expo", testMatch: ["**/*.test.tsx"] },
    {
      ...nativeConfig,
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: ["**/App.test.tsx"],
    },
  ],
};
