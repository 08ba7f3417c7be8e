import { drizzle } from "drizzle-orm/expo-sqlite";
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { DatabaseService } from "@/lib/services";

import { createFinalizingClient } from "./finalizingClient";

const connections = new Map<string, SQLiteDatabase>();

export const databases: DatabaseService = {
  async open(name) {
    const connection = connections.get(name) ?? (await openDatabaseAsync(name));
    connections.set(name, connection);
    // expo-sqlite sets neither. WAL makes the write of each fix one append.
    await connection.execAsync("PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL;");
    return drizzle(createFinalizingClient(connection));
  },

  async remove(name) {
    // Only the main file is deleted, and only once closed; closing removes the WAL file.
    const connection = connections.get(name) ?? (await openDatabaseAsync(name));
    connections.delete(name);
    await connection.closeAsync();
    await deleteDatabaseAsync(name);
  },
};
