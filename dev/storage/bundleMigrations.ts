// Collects drizzle-kit's SQL files into one JSON module. Metro, Jest and Node can all import that
// without a loader, and their caches notice when it changes.
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const MIGRATIONS_DIRECTORY = "client/lib/storage/migrations";

function readMigrationFile(name: string): string {
  return readFileSync(join(MIGRATIONS_DIRECTORY, name), "utf8");
}

const journal: { entries: { idx: number; tag: string }[] } = JSON.parse(
  readMigrationFile("meta/_journal.json"),
);
const migrations = Object.fromEntries(
  journal.entries.map(({ idx, tag }) => [
    `m${String(idx).padStart(4, "0")}`,
    readMigrationFile(`${tag}.sql`),
  ]),
);
writeFileSync(
  join(MIGRATIONS_DIRECTORY, "bundle.json"),
  `${JSON.stringify({ journal, migrations }, null, 2)}\n`,
);
