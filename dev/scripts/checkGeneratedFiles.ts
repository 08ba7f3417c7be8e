/** Runs every generator, and fails if that changes a generated file. */
import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";

const FILES_BY_SCRIPT = {
  "generate:api": ["server/openapi.json", "client/lib/api/generated.ts"],
  "generate:migrations": ["client/lib/storage/migrations/bundle.json"],
};

for (const [script, paths] of Object.entries(FILES_BY_SCRIPT)) {
  const previousContents = paths.map((path) => readFileSync(path, "utf8"));
  execSync(`npm run --silent ${script}`, { stdio: ["ignore", "ignore", "inherit"] });
  for (const [index, path] of paths.entries()) {
    if (readFileSync(path, "utf8") === previousContents[index]) continue;
    console.error(`${path} was out of date; \`npm run ${script}\` has rewritten it.`);
    process.exitCode = 1;
  }
}
