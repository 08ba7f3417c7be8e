// Usage: npm run analyze -- CASE.json...
// Prints one JSON line per case: its metrics, as the app's own recorder produces them.
import { readFileSync } from "node:fs";

import { parseCase } from "./recording/recordingCase";
import { replayCase } from "./recording/replayCase";

async function analyzeCases(casePaths: string[]): Promise<void> {
  if (casePaths.length === 0) throw new Error("Usage: npm run analyze -- CASE.json...");
  for (const casePath of casePaths) {
    try {
      const recordingCase = parseCase(readFileSync(casePath, "utf8"));
      console.log(JSON.stringify(await replayCase(recordingCase)));
    } catch (error) {
      throw new Error(`${casePath}: ${(error as Error).message}`, { cause: error });
    }
  }
}

analyzeCases(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
