import { closeSync, fstatSync, openSync, readSync } from "node:fs";
import { basename } from "node:path";

import { readGpx } from "@/lib/files/gpx/readGpx";
import type { FileReader } from "@/lib/services/files";

function openFile(path: string): FileReader {
  const descriptor = openSync(path, "r");
  return {
    name: basename(path),
    sizeBytes: fstatSync(descriptor).size,
    read: (maxBytes) => {
      const buffer = new Uint8Array(maxBytes);
      return buffer.subarray(0, readSync(descriptor, buffer));
    },
    close: () => closeSync(descriptor),
  };
}

/** Prints one JSON line for each of `paths`: its counts, or the error that the user would see. */
async function inspectFiles(paths: string[]): Promise<void> {
  for (const path of paths) {
    try {
      const { lines, waypoints } = await readGpx(openFile(path));
      const pointCounts = lines.map((line) => line.points.length);
      console.log(JSON.stringify({ pointCounts, waypointCount: waypoints.length }));
    } catch (error) {
      if (!(error instanceof Error)) throw error;
      console.log(JSON.stringify({ error: error.message }));
      process.exitCode = 1;
    }
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error("Usage: npm run inspect-gpx -- FILE...");
  process.exitCode = 2;
} else {
  void inspectFiles(paths);
}
