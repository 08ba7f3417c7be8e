/** Exports the Android and iOS bundles, and fails if one holds development code. */
import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist/phone";
const PLATFORMS = ["android", "ios"];
const ENTRY_SOURCE = "/client/index.ts";
const DEVELOPMENT_SOURCE = /^\/(dev|e2e)\/|^\/client\/.*\.test\.|^\/node_modules\/sql\.js\//;

// Hermes publishes no compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );
}

const flags = [
  ...PLATFORMS.map((platform) => `--platform ${platform}`),
  `--output-dir ${OUTPUT_DIRECTORY}`,
  "--source-maps",
  ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
];
execSync(`expo export ${flags.join(" ")}`, {
  stdio: "inherit",
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
