import { sql } from "drizzle-orm";
import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";

import { createEmitter, type Emitter } from "@/lib/emitter";
import type { Database, DatabaseService, Services } from "@/lib/services";

import migrationBundle from "./migrations/bundle.json";

type StorageServices = Pick<Services, "databases" | "createId">;

/** "local" is an edit on this phone; "remote" is a pull or an acknowledgement. */
export type WriteOrigin = "local" | "remote";

/** One account's migrated database. */
export type AccountDatabase = Database & {
  createId(): string;
  /** Emits after each write to a record. */
  writes: Emitter<WriteOrigin>;
};

// Keyed by service, so that the screens and the location task share one connection, while two
// sets of services in one process share nothing.
const connectionsByService = new WeakMap<DatabaseService, Map<string, Promise<AccountDatabase>>>();

function getConnections(databases: DatabaseService): Map<string, Promise<AccountDatabase>> {
  const connections = connectionsByService.get(databases) ?? new Map();
  connectionsByService.set(databases, connections);
  return connections;
}

function getFileName(userId: string): string {
  return `spoorline-${userId}.db`;
}

async function connect(services: StorageServices, userId: string): Promise<AccountDatabase> {
  const database = await services.databases.open(getFileName(userId));
  // This migrator reads a bundle instead of a directory, and works on any synchronous driver.
  await migrate(database as ExpoSQLiteDatabase, migrationBundle);
  return Object.assign(database, {
    createId: () => services.createId(),
    writes: createEmitter<WriteOrigin>(),
  });
}

/** Opens and migrates the database of `userId` once; later calls return the same connection. */
export function openDatabase(services: StorageServices, userId: string): Promise<AccountDatabase> {
  const connections = getConnections(services.databases);
  const connection =
    connections.get(userId) ??
    connect(services, userId).catch((error: unknown) => {
      connections.delete(userId);
      throw error;
    });
  connections.set(userId, connection);
  return connection;
}

export async function removeDatabase(services: StorageServices, userId: string): Promise<void> {
  getConnections(services.databases).delete(userId);
  await services.databases.remove(getFileName(userId));
}

/**
 * Runs `write` atomically. It uses a savepoint, so it can be nested in itself and in
 * `database.transaction`. Listeners of `database.writes` run after the outermost call has ended.
 */
export function runInTransaction<Result>(
  database: AccountDatabase,
  write: () => Result,
  origin: WriteOrigin = "local",
): Result {
  database.run(sql`savepoint write`);
  try {
    const result = write();
    database.run(sql`release write`);
    queueMicrotask(() => database.writes.emit(origin));
    return result;
  } catch (error) {
    database.run(sql`rollback to write`);
    database.run(sql`release write`);
    throw error;
  }
}
